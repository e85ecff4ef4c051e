"""Two server processes that share a database of their own and Redis."""

import os
from uuid import uuid4

import pytest

from dev.database import create_database, drop_database, replace_database_name
from dev.settings import DevSettings
from tests.support.members import MemberClient, create_client
from tests.support.processes import create_dev_worker


@pytest.fixture(scope="module")
def redis_url_setting():
    if "REDIS_URL" not in os.environ:
        pytest.skip("REDIS_URL is not set")
    return os.environ["REDIS_URL"]


@pytest.fixture(scope="module")
def redis_url(redis_url_setting):
    return redis_url_setting


@pytest.fixture(scope="module")
async def cluster_settings():
    database_url = replace_database_name(DevSettings().database_url, f"porchlight_test_{uuid4().hex[:12]}")
    settings = DevSettings(database_url=database_url)
    await create_database(settings)
    yield settings
    await drop_database(settings)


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
async def create_member_on():
    """A function that creates a member whose client and sockets use `worker`."""
    members = []

    async def create(worker, **fields):
        async with create_client(worker.url) as client:
            credentials = (await client.post("/dev/members", json=fields)).raise_for_status().json()
        token = credentials["token"]
        members.append(MemberClient(credentials["userId"], token, worker.url, create_client(worker.url, token)))
        return members[-1]

    yield create
    for member in members:
        await member.close()


@pytest.fixture
async def first_member(workers, create_member_on):
    member = await create_member_on(workers[0], is_upgraded=True)
    await member.connect()
    return member


@pytest.fixture
async def second_member(workers, create_member_on):
    member = await create_member_on(workers[1], is_upgraded=True)
    await member.connect()
    return member
