def is_browsing_locked(*, is_upgraded: bool, hide_visits: bool, hide_profile: bool) -> bool:
    """Return whether a member still has a privacy flag on after their subscription has lapsed."""
    return not is_upgraded and (hide_visits or hide_profile)
