from typing import Annotated
from uuid import UUID

from pydantic import Field

from porchlight.core.schemas import ApiModel, Text
from porchlight.policies.moderation import MAX_REPORT_NOTE_LENGTH, ReportReason, ReportStatus, ReportTargetType


class ReportCreate(ApiModel):
    target_type: ReportTargetType
    target_id: UUID = Field(description="The user id of a profile, the key of a photo or the id of a message.")
    reason: ReportReason
    note: Annotated[Text, Field(max_length=MAX_REPORT_NOTE_LENGTH)] = ""


class ReportReceipt(ApiModel):
    id: UUID
    status: ReportStatus
