from datetime import timedelta
from enum import StrEnum, auto

from porchlight.policies.quotas import MINUTE, Quota

MAX_ROOM_NAME_LENGTH = 24
MAX_ROOM_TOPIC_LENGTH = 40
MAX_ROOM_SORT_INDEX = 999
ROOM_MESSAGE_QUOTA = Quota(count=20, window=MINUTE)

# A worker renews the presence rows of its sockets. The rows of a worker that has died expire.
PRESENCE_RENEWAL_INTERVAL = timedelta(seconds=25)
PRESENCE_LIFETIME = timedelta(seconds=75)


class RoomBanner(StrEnum):
    """The illustrations that ship with the app."""

    FRONT_PORCH = auto()
    GREAT_OUTDOORS = auto()
    FAITH_AND_FAMILY = auto()
    LIBERTY_HALL = auto()
    SUPPER_CLUB = auto()
    GAME_DAY = auto()
    BOOK_CLUB = auto()
    OVER_FIFTY = auto()
