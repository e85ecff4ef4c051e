"""Each test gets its own context and stand-ins, on a real HTTP server and a database built by the migrations."""

from datetime import timedelta
from functools import partial
from urllib.parse import urlsplit
from uuid import UUID, uuid4

import pytest
from sqlalchemy import event, update

from dev.app import create_dev_app
from dev.database import create_database, drop_database, replace_database_name
from dev.settings import DevSettings
from dev.snapshot import restore_snapshot, take_snapshot
from dev.stand_ins import StandIns
from porchlight.adapters.factory import create_adapters
from porchlight.core.context import Context
from porchlight.jobs.scheduler import list_jobs
from porchlight.models.blocks import Block
from porchlight.models.profiles import Profile
from porchlight.models.users import User, UserStatus
from porchlight.policies.moderation import SuspensionReason
from tests.support.backoffice import ModeratorClient
from tests.support.members import MemberClient, create_client
from tests.support.server import SharedServer
from tests.support.sign_in import SignInAttempt


@pytest.fixture(scope="session")
async def database_url():
    database_url = replace_database_name(DevSettings().database_url, f"porchlight_test_{uuid4().hex[:12]}")
    settings = DevSettings(database_url=database_url)
    await create_database(settings)
    yield database_url
    await drop_database(settings)


@pytest.fixture(scope="session")
async def shared_server(database_url):
    async with SharedServer(
        create_dev_app(DevSettings(database_url=database_url, redis_url=None), StandIns())
    ).run() as server:
        yield server


@pytest.fixture(scope="session")
async def database(shared_server):
    """One pool for all tests, which keeps its connections and compiled statements."""
    database = shared_server.app.state.context.database
    yield database
    await database.engine.dispose()


@pytest.fixture(scope="session")
async def migrated_rows(database):
    return await take_snapshot(database)


@pytest.fixture
def settings(database_url, shared_server):
    """Override this fixture in a test file to change a setting."""
    return DevSettings(database_url=database_url, redis_url=None, port=urlsplit(shared_server.url).port)


@pytest.fixture
def stand_ins():
    return StandIns()


@pytest.fixture
async def app(settings, stand_ins, shared_server, database, migrated_rows):
    await restore_snapshot(database, migrated_rows)
    state = shared_server.app.state
    state.stand_ins = stand_ins
    state.context = Context(settings, stand_ins.replace_adapters(create_adapters(settings)))
    state.context.database = database
    yield shared_server.app
    await shared_server.wait_until_idle()


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def server_url(app, shared_server):
    return shared_server.url


@pytest.fixture
async def anonymous_client(server_url):
    async with create_client(server_url) as client:
        yield client


@pytest.fixture
async def create_member(server_url, anonymous_client):
    """A function that takes the fields of `dev.members.MemberTemplate` and returns a `MemberClient`."""
    members = []

    async def create(**fields):
        credentials = (await anonymous_client.post("/dev/members", json=fields)).raise_for_status().json()
        token = credentials["token"]
        member = MemberClient(credentials["userId"], token, server_url, create_client(server_url, token))
        members.append(member)
        return member

    yield create
    for member in members:
        await member.close()


@pytest.fixture
def create_attempt(anonymous_client, stand_ins):
    return partial(SignInAttempt, anonymous_client, stand_ins)


@pytest.fixture
def attempt(create_attempt):
    return create_attempt()


@pytest.fixture
async def sign_in(server_url, create_attempt):
    """A function that completes a real sign-in with a provider and an address, and returns a `MemberClient`."""
    members = []

    async def complete(provider, address):
        token = (await create_attempt().sign_in(provider, address))["token"]
        client = create_client(server_url, token)
        member = MemberClient((await client.get("/me")).json()["userId"], token, server_url, client)
        members.append(member)
        return member

    yield complete
    for member in members:
        await member.close()


@pytest.fixture
async def create_moderator(server_url, create_member):
    """A function like `create_member` that returns a `ModeratorClient`, signed in to the back office."""
    browsers = []

    async def create(**fields):
        member = await create_member(is_moderator=True, **fields)
        browser = create_client(server_url)
        browsers.append(browser)
        await browser.get("/dev/backoffice", params={"user_id": member.user_id})
        return ModeratorClient(member, browser)

    yield create
    for browser in browsers:
        await browser.aclose()


@pytest.fixture
async def moderator(create_moderator):
    return await create_moderator(email="margaret@example.com")


@pytest.fixture
def advance_clock(stand_ins):
    """A function that takes the arguments of `timedelta`. It runs no job."""
    return lambda **duration: stand_ins.clock.advance(timedelta(**duration))


@pytest.fixture
def run_jobs(context):
    async def run():
        for job in list_jobs():
            await job.run(context)

    return run


@pytest.fixture
def insert_rows(context):
    async def add_rows(*rows):
        async with context.database.begin() as session:
            session.add_all(rows)

    return add_rows


@pytest.fixture
def create_block(context, insert_rows):
    async def create(blocker, blocked):
        blocker_id, blocked_id = UUID(blocker.user_id), UUID(blocked.user_id)
        await insert_rows(Block(blocker_id=blocker_id, blocked_id=blocked_id, created_at=context.now()))

    return create


@pytest.fixture
def executed_statements(context):
    """The SQL that the app has run. Clear the list before the request that the test measures."""
    statements = []

    @event.listens_for(context.database.engine.sync_engine, "before_cursor_execute")
    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    yield statements
    event.remove(context.database.engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
def execute_statement(context):
    async def execute(statement):
        async with context.database.begin() as session:
            await session.execute(statement)

    return execute


@pytest.fixture
def update_profile(execute_statement):
    """A function that writes columns of a member's profile row."""

    async def write_columns(member, **values):
        await execute_statement(update(Profile).where(Profile.user_id == UUID(member.user_id)).values(**values))

    return write_columns


@pytest.fixture
def mark_suspended(execute_statement):
    """A function that suspends a member in the database and leaves their sessions valid."""

    async def write_suspension(member):
        values = {"status": UserStatus.SUSPENDED, "suspension_reason": SuspensionReason.SCAM}
        await execute_statement(update(User).where(User.id == UUID(member.user_id)).values(values))

    return write_suspension
