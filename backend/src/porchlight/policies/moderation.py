from collections.abc import Set
from datetime import timedelta
from enum import StrEnum, auto
from uuid import UUID

from porchlight.policies.quotas import DAY, Quota

MAX_REPORT_NOTE_LENGTH = 500
MAX_DECISION_REASON_LENGTH = 500
# The longest e-mail address.
MAX_MEMBER_QUERY_LENGTH = 254
REPORT_QUOTA = Quota(count=20, window=DAY)
AUTO_HIDE_REPORTER_COUNT = 3
# A snapshot holds this many messages on each side of the reported one.
NEIGHBOR_MESSAGE_COUNT = 3
SNAPSHOT_RETENTION = timedelta(days=90)
RECENT_SENDER_WINDOW = timedelta(days=30)


class ReportTargetType(StrEnum):
    PROFILE = "profile"
    MESSAGE = "message"
    ROOM_MESSAGE = "roomMessage"
    PHOTO = "photo"
    CITY_BUBBLE = "cityBubble"


class ReportReason(StrEnum):
    SPAM_SCAM = auto()
    HARASSMENT = auto()
    NUDITY = auto()
    FAKE_PROFILE = auto()
    UNDERAGE = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    ACTIONED = auto()
    DISMISSED = auto()


class SuspensionReason(StrEnum):
    SCAM = auto()
    SPAM = auto()
    HARASSMENT = auto()
    NUDITY = auto()
    FAKE_PROFILE = auto()
    UNDERAGE = auto()
    OTHER = auto()


def should_auto_hide(
    target_type: ReportTargetType, open_reporter_ids: Set[UUID], dismissed_reporter_ids: Set[UUID]
) -> bool:
    """Return whether a target's reports hide it. A reporter with a dismissed report on the target does not count."""
    if target_type not in (ReportTargetType.PROFILE, ReportTargetType.PHOTO):
        return False
    return len(open_reporter_ids - dismissed_reporter_ids) >= AUTO_HIDE_REPORTER_COUNT
