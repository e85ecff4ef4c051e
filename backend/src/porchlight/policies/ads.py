from enum import StrEnum, auto

# Every `AD_CELL_INTERVAL`th cell of a free member's Discover grid is an ad.
AD_CELL_INTERVAL = 8

# Each text takes one line of a grid cell.
MAX_AD_TITLE_LENGTH = 20
MAX_AD_SUBTITLE_LENGTH = 24


class AdDestination(StrEnum):
    """What a tap on the ad opens: a screen of the app, or the ad's `link_url`."""

    UPGRADE = auto()
    COMMUNITY = auto()
    LINK = auto()
