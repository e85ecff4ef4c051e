"""Runs the jobs. Every other file of this package is one: it defines `INTERVAL` and an idempotent `run_job`."""

import asyncio
import importlib
import pkgutil
from collections.abc import Awaitable, Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from porchlight import jobs
from porchlight.core.context import Context
from porchlight.core.locks import try_acquire_lock

# A running job holds one pooled connection for its lock and needs a second for its work.
MAX_CONCURRENT_JOB_COUNT = 3
STOP_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Job:
    name: str
    interval: timedelta
    run: Callable[[Context], Awaitable[None]]


def list_jobs() -> list[Job]:
    names = [info.name for info in pkgutil.iter_modules(jobs.__path__, f"{jobs.__name__}.") if info.name != __name__]
    modules = [importlib.import_module(name) for name in names]
    return [Job(module.__name__, module.INTERVAL, module.run_job) for module in modules]


def create_job_slots() -> asyncio.Semaphore:
    return asyncio.Semaphore(MAX_CONCURRENT_JOB_COUNT)


async def run_exclusively(context: Context, job: Job) -> None:
    """Run `job` unless another worker is running it."""
    async with context.get_worker_state(create_job_slots), context.database.begin() as session:
        if await try_acquire_lock(session, job.name):
            await job.run(context)


def create_scheduler(context: Context) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for job in list_jobs():
        seconds = job.interval.total_seconds()
        scheduler.add_job(run_exclusively, "interval", args=[context, job], name=job.name, seconds=seconds)
    return scheduler


async def stop_scheduler(context: Context, scheduler: AsyncIOScheduler) -> None:
    """Let the running jobs finish, so that none is cancelled between its commit and its events."""
    scheduler.pause()
    with suppress(TimeoutError):
        async with asyncio.timeout(STOP_TIMEOUT_SECONDS):
            for _ in range(MAX_CONCURRENT_JOB_COUNT):
                await context.get_worker_state(create_job_slots).acquire()
    scheduler.shutdown()
