from dataclasses import dataclass, field, replace
from typing import Annotated

from fastapi import Depends, Request

from dev.call_transport import DirectTransport
from dev.clock import AdjustableClock
from porchlight.core.adapters import Adapters


@dataclass
class StandIns:
    """The adapters that replace the production ones, with the controls that dev routes and tests use."""

    clock: AdjustableClock = field(default_factory=AdjustableClock)

    def reset(self) -> None:
        self.clock.reset()

    def replace_adapters(self, adapters: Adapters) -> Adapters:
        return replace(
            adapters,
            clock=self.clock,
            call_transport=adapters.call_transport or DirectTransport(),
        )


async def get_stand_ins(request: Request) -> StandIns:
    stand_ins: StandIns = request.app.state.stand_ins
    return stand_ins


AppStandIns = Annotated[StandIns, Depends(get_stand_ins)]
