from datetime import datetime, timedelta

from fastapi import APIRouter
from pydantic import Field

from dev.stand_ins import AppStandIns
from porchlight.core.context import AppContext
from porchlight.core.schemas import ApiModel
from porchlight.jobs.scheduler import list_jobs

router = APIRouter()


class ClockAdvance(ApiModel):
    seconds: float = Field(ge=0, le=timedelta(days=400).total_seconds())


class ClockState(ApiModel):
    now: datetime


@router.post("/clock")
async def advance_clock(context: AppContext, stand_ins: AppStandIns, body: ClockAdvance) -> ClockState:
    """Advance the clock, then run every job, as the scheduler would have done in that time."""
    stand_ins.clock.advance(timedelta(seconds=body.seconds))
    for job in list_jobs():
        await job.run(context)
    return ClockState(now=context.now())
