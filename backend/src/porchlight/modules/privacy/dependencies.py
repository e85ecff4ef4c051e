from typing import Annotated

from fastapi import Depends

from porchlight.core.errors import ApiError, ErrorCode
from porchlight.modules.members.account import Member
from porchlight.modules.sessions.dependencies import CurrentMember
from porchlight.policies.privacy import is_browsing_locked


async def get_browsing_member(member: CurrentMember) -> Member:
    profile = member.profile
    if is_browsing_locked(
        is_upgraded=member.is_upgraded, hide_visits=profile.hide_visits, hide_profile=profile.hide_profile
    ):
        message = "browsing with hideVisits or hideProfile requires an upgraded member"
        raise ApiError(403, ErrorCode.BROWSING_LOCKED, message)
    return member


# The caller of a route that browses other members' profiles.
BrowsingMember = Annotated[Member, Depends(get_browsing_member)]
