from enum import StrEnum, auto

from porchlight.policies.quotas import DAY, Quota

MAX_PUSH_TOKEN_LENGTH = 1024
# For each pair of members, so that withdrawing and repeating a like cannot flood its recipient.
LIKE_NOTIFICATION_QUOTA = Quota(count=1, window=DAY)


class NotificationKind(StrEnum):
    MESSAGE = auto()
    MATCH = auto()
    LIKE = auto()
    GIFT = auto()
    INCOMING_CALL = auto()
    MISSED_CALL = auto()


# A push passes through a vendor and shows on a locked screen, so its text is the same for every member.
PUSH_TEXTS = {
    NotificationKind.MESSAGE: "You have a new message.",
    NotificationKind.MATCH: "You have a new match.",
    NotificationKind.LIKE: "Someone likes you.",
    NotificationKind.GIFT: "You have a new gift.",
    NotificationKind.INCOMING_CALL: "Someone is calling you.",
    NotificationKind.MISSED_CALL: "You missed a call.",
}

_CONVERSATION_KINDS = {
    NotificationKind.MESSAGE,
    NotificationKind.GIFT,
    NotificationKind.INCOMING_CALL,
    NotificationKind.MISSED_CALL,
}


def should_notify(
    kind: NotificationKind,
    *,
    disabled_kinds: list[NotificationKind],
    is_conversation_muted: bool,
    is_actor_under_review: bool,
) -> bool:
    """A member under review keeps their conversations, but is absent from the lists of likes and matches."""
    if kind in disabled_kinds:
        return False
    return not is_conversation_muted if kind in _CONVERSATION_KINDS else not is_actor_under_review


def is_actor_disclosed(kind: NotificationKind) -> bool:
    """Who likes a member is an upgrade, and shows only in the list of likes."""
    return kind is not NotificationKind.LIKE
