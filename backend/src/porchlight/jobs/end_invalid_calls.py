from datetime import timedelta

from porchlight.core.context import Context
from porchlight.modules.calls.termination import end_invalid_calls

INTERVAL = timedelta(seconds=1)


async def run_job(context: Context) -> None:
    await end_invalid_calls(context)
