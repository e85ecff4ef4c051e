"""What a moderator submits."""

from datetime import date
from typing import Annotated

from pydantic import BaseModel, Field

from porchlight.core.schemas import Text
from porchlight.policies.age import MIN_BIRTH_DATE
from porchlight.policies.moderation import MAX_DECISION_REASON_LENGTH, SuspensionReason


class Decision(BaseModel):
    """`reason` goes to the audit log and never to a member."""

    reason: Annotated[Text, Field(min_length=1, max_length=MAX_DECISION_REASON_LENGTH)]


class SuspensionDecision(Decision):
    suspension_reason: SuspensionReason
    closes_all_reports: bool = False
    hides_room_messages: bool = False


class BirthDateCorrection(Decision):
    birth_date: Annotated[date, Field(ge=MIN_BIRTH_DATE)]
