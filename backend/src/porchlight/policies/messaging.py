import re
from datetime import datetime
from enum import StrEnum, auto

from porchlight.policies.quotas import DAY, WEEK, Quota

MAX_MESSAGE_LENGTH = 2000
FREE_MESSAGE_QUOTA = Quota(count=300, window=DAY)
NEW_ACCOUNT_CONTACT_QUOTA = Quota(count=20, window=DAY)
NEW_ACCOUNT_DURATION = WEEK

_PAYMENT_METHODS = (
    r"gift\s*cards?|(?:itunes|steam|google\s*play|prepaid)\s*cards?|bitcoin|btc|ethereum|usdt|crypto(?:currency)?"
    r"|western\s*union|money\s*gram|cash\s*app|venmo|zelle|paypal|wire\s+transfer|routing\s+number"
    r"|bank\s+(?:account|details|transfer)"
)
_REQUEST_VERBS = r"send|wire|transfer|lend|loan|borrow|need|spare|give\s+me|help\s+(?:me\s+)?(?:out\s+)?with"
_AMOUNTS = r"[$€£]\s?\d|\b(?:money|cash|funds|dollars|bucks)\b"
_PAYMENT_REQUEST_PATTERN = re.compile(
    rf"\b(?:(?:{_PAYMENT_METHODS})\b|(?:{_REQUEST_VERBS})\b[^.!?]{{0,30}}(?:{_AMOUNTS}))"
)


class MessageKind(StrEnum):
    TEXT = auto()
    STICKER = auto()
    GIF = auto()
    IMAGE = auto()
    GIFT = auto()
    CALL = auto()


def is_new_account(created_at: datetime, now: datetime) -> bool:
    return created_at + NEW_ACCOUNT_DURATION > now


def is_payment_request(body: str) -> bool:
    """Return whether `body` appears to ask for money, gift cards or crypto."""
    return _PAYMENT_REQUEST_PATTERN.search(body.lower()) is not None
