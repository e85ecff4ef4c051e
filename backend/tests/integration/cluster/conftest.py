"""Two server processes that share a database of their own and Redis."""

import os
from contextlib import AsyncExitStack

import pytest

from tests.support.databases import create_temporary_database
from tests.support.members import open_new_member
from tests.support.processes import create_dev_worker


@pytest.fixture(scope="module")
def redis_url_setting():
    if "REDIS_URL" not in os.environ:
        pytest.skip("REDIS_URL is not set")
    return os.environ["REDIS_URL"]


@pytest.fixture(scope="module")
def redis_url(redis_url_setting):
    """Override this fixture in a test file to use another Redis."""
    return redis_url_setting


@pytest.fixture(scope="module")
async def cluster_settings():
    async with create_temporary_database() as settings:
        yield settings


@pytest.fixture(scope="module")
async def worker_processes(redis_url, cluster_settings):
    processes = [create_dev_worker(cluster_settings.database_url, redis_url) for _ in range(2)]
    yield processes
    for process in processes:
        await process.kill()


@pytest.fixture
async def workers(worker_processes):
    """Both workers, running: one that an earlier test killed is started again."""
    for process in worker_processes:
        await process.start()
    return worker_processes


@pytest.fixture
async def connect_new_member(workers):
    """A function that creates an upgraded member whose client and socket use the worker at `worker_index`."""
    async with AsyncExitStack() as exit_stack:

        async def connect_member(worker_index):
            member = await open_new_member(exit_stack, workers[worker_index].url, is_upgraded=True)
            await member.connect()
            return member

        yield connect_member


@pytest.fixture
async def first_member(connect_new_member):
    return await connect_new_member(worker_index=0)


@pytest.fixture
async def second_member(connect_new_member):
    return await connect_new_member(worker_index=1)
