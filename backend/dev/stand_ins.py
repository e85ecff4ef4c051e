from dataclasses import dataclass, field, replace
from typing import Annotated

from fastapi import Depends, Request

from dev.call_transport import DirectTransport
from dev.clock import AdjustableClock
from dev.fake_store import FakeStore
from dev.mail_inbox import MailInbox
from dev.openid_provider import LocalOpenIdProvider
from dev.recording_push_sender import RecordingPushSender
from porchlight.core.adapters import Adapters


@dataclass
class StandIns:
    """The adapters that replace the production ones, with the controls that dev routes and tests use."""

    clock: AdjustableClock = field(default_factory=AdjustableClock)
    mail_inbox: MailInbox = field(default_factory=MailInbox)
    openid_provider: LocalOpenIdProvider = field(default_factory=LocalOpenIdProvider)
    push_sender: RecordingPushSender = field(default_factory=RecordingPushSender)
    store: FakeStore = field(init=False)

    def __post_init__(self) -> None:
        self.store = FakeStore(self.clock)

    def reset(self) -> None:
        self.clock.reset()
        self.mail_inbox.reset()
        self.openid_provider.reset()
        self.push_sender.reset()
        self.store.reset()

    def replace_adapters(self, adapters: Adapters) -> Adapters:
        return replace(
            adapters,
            clock=self.clock,
            mail_sender=self.mail_inbox,
            push_sender=self.push_sender,
            receipt_verifier=self.store,
            call_transport=adapters.call_transport or DirectTransport(),
        )


async def get_stand_ins(request: Request) -> StandIns:
    stand_ins: StandIns = request.app.state.stand_ins
    return stand_ins


AppStandIns = Annotated[StandIns, Depends(get_stand_ins)]
