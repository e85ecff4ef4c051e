import asyncio
from datetime import timedelta

from sqlalchemy import select

from porchlight.jobs.scheduler import Job, create_scheduler, list_jobs, run_exclusively


async def test_job_that_one_worker_runs_is_skipped_by_another(context):
    has_started, finish_event = asyncio.Event(), asyncio.Event()
    run_count = 0

    async def run_job(_context):
        nonlocal run_count
        run_count += 1
        has_started.set()
        await finish_event.wait()

    job = Job("example", timedelta(seconds=1), run_job)
    first_run = asyncio.create_task(run_exclusively(context, job))
    await has_started.wait()

    await run_exclusively(context, job)

    finish_event.set()
    await first_run
    assert run_count == 1


async def test_concurrent_jobs_can_outnumber_the_connections(context):
    results = []

    async def run_job(_context):
        async with context.database.read() as session:
            results.append(await session.scalar(select(1)))

    jobs = [Job(f"job_{index}", timedelta(seconds=1), run_job) for index in range(40)]
    await asyncio.gather(*(run_exclusively(context, job) for job in jobs))

    assert results == [1] * 40


async def test_every_job_is_scheduled(context):
    assert {job.name for job in create_scheduler(context).get_jobs()} == {job.name for job in list_jobs()}
