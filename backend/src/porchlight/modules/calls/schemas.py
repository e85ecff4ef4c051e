from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from porchlight.core.call_transport import IceConfiguration
from porchlight.core.schemas import ApiModel
from porchlight.modules.members.schemas import ProfileCard
from porchlight.policies.calls import (
    MAX_CANDIDATE_LENGTH,
    MAX_SDP_LENGTH,
    MAX_SDP_LINE_INDEX,
    MAX_SDP_MID_LENGTH,
    CallMode,
    CallState,
    EndReason,
)


class CallPreferences(ApiModel):
    is_contacts_only: bool = Field(description="Ring only for members to whom the viewer has written.")


class DescriptionSignal(ApiModel):
    kind: Literal["offer", "answer"]
    sdp: str = Field(max_length=MAX_SDP_LENGTH)


class CandidateSignal(ApiModel):
    kind: Literal["candidate"]
    candidate: str = Field(max_length=MAX_CANDIDATE_LENGTH)
    sdp_mid: str | None = Field(max_length=MAX_SDP_MID_LENGTH)
    sdp_m_line_index: int | None = Field(ge=0, le=MAX_SDP_LINE_INDEX)


class MediaSignal(ApiModel):
    """What the sending device is transmitting."""

    kind: Literal["media"]
    is_muted: bool
    is_camera_on: bool
    is_in_background: bool


Signal = Annotated[DescriptionSignal | CandidateSignal | MediaSignal, Field(discriminator="kind")]


class CallInviteEvent(ApiModel):
    type: Literal["call.invite"]
    client_id: UUID = Field(description="Becomes the id of the call.")
    callee_id: UUID
    mode: CallMode


class CallAcceptEvent(ApiModel):
    type: Literal["call.accept"]
    call_id: UUID


class CallDeclineEvent(ApiModel):
    """Has no effect once the call is accepted, on whichever device."""

    type: Literal["call.decline"]
    call_id: UUID


class CallEndEvent(ApiModel):
    type: Literal["call.end"]
    call_id: UUID
    is_connection_lost: bool = False


class CallKeepAliveEvent(ApiModel):
    """Sent every few seconds, and after a reconnection, by the device that placed or accepted the call."""

    type: Literal["call.keep_alive"]
    call_id: UUID


class CallSyncEvent(ApiModel):
    """Asks for `call.updated` about recent calls to the member, which may have begun or ended while offline."""

    type: Literal["call.sync"]


class CallSignalSendEvent(ApiModel):
    type: Literal["call.signal"]
    call_id: UUID
    signal: Signal


class CallSummary(ApiModel):
    id: UUID
    mode: CallMode
    state: CallState
    is_incoming: bool
    end_reason: EndReason | None
    seconds: int
    profile: ProfileCard | None = Field(description="The other member, while the call is active.")


class CallUpdatedEvent(ApiModel):
    type: Literal["call.updated"] = "call.updated"
    call: CallSummary


class CallStartedEvent(ApiModel):
    """Tells the call's two devices to connect: after the accept, and again when either has a new socket."""

    type: Literal["call.started"] = "call.started"
    call_id: UUID
    ice_configuration: IceConfiguration


class CallSignalEvent(ApiModel):
    type: Literal["call.signal"] = "call.signal"
    call_id: UUID
    signal: Signal


CallClientEvent = (
    CallInviteEvent
    | CallAcceptEvent
    | CallDeclineEvent
    | CallEndEvent
    | CallKeepAliveEvent
    | CallSyncEvent
    | CallSignalSendEvent
)
CallServerEvent = CallUpdatedEvent | CallStartedEvent | CallSignalEvent
