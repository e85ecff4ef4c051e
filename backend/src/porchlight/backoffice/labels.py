"""The words that moderators read for stored values."""

from datetime import datetime, timedelta

from porchlight.core.errors import ErrorCode

# Any other value is shown capitalized, with spaces for its underscores.
LABELS = {
    "spam_scam": "Spam or scam",
    "roomMessage": "Room message",
    "cityBubble": "City bubble",
    "gif": "GIF",
    "latter_day_saint": "Latter-day Saint",
    "undisclosed": "Not disclosed",
    "dismiss": "Dismissed",
    "hide": "Hid",
    "restore": "Restored",
    "suspend": "Suspended",
    "reinstate": "Reinstated",
    "auto_hide": "Auto-hid",
    "rejoin": "Rejoined",
    "correct_birth_date": "Corrected birth date",
    "save_ad": "Saved ad",
    "save_chatroom": "Saved chatroom",
    "grant_role": "Granted moderator role",
    "revoke_role": "Revoked moderator role",
}

NOTICES = {
    "dismiss": "Report dismissed.",
    "hide": "Content hidden.",
    "restore": "Content restored.",
    "suspend": "Account suspended.",
    "reinstate": "Account reinstated.",
    "correct_birth_date": "Birth date corrected.",
    "save_ad": "Ad saved.",
    "save_chatroom": "Chatroom saved.",
}

FALLBACK_ERROR_TEXT = "Something went wrong on our end. Please try again."
ERROR_TEXTS = {
    ErrorCode.MODERATOR_REQUIRED: "This account doesn’t have the moderator role.",
    ErrorCode.NOT_FOUND: "This page doesn’t exist, or it’s about your own account, which another moderator handles.",
    ErrorCode.CONFLICT: "Someone else changed this a moment ago, so your decision wasn’t applied.",
    ErrorCode.INVALID_REQUEST: "That request wasn’t valid. Go back, reload the page and try again.",
    ErrorCode.PAYLOAD_TOO_LARGE: "That upload is too large. Go back and choose an image under 10 MB.",
    ErrorCode.UNDERAGE: "That date makes the member under 18. Suspend the account as underage instead.",
}

_AGE_UNITS = [("day", timedelta(days=1)), ("hour", timedelta(hours=1)), ("minute", timedelta(minutes=1))]


def get_label(value: str) -> str:
    return LABELS.get(value, value.replace("_", " ").capitalize())


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_time(time: datetime) -> str:
    return f"{time:%b} {time.day}, {time:%Y, %H:%M} UTC"


def format_elapsed_time(time: datetime, now: datetime) -> str:
    for unit, duration in _AGE_UNITS:
        if (count := (now - time) // duration) > 0:
            return f"{format_count(count, unit)} ago"
    return "just now"
