"""The wheel, installed outside the checkout, with production adapters."""

import asyncio
import json
import os
import subprocess
import sys
import zipfile
from uuid import uuid4

import pytest

from tests.support.databases import create_temporary_database
from tests.support.members import create_client
from tests.support.processes import BACKEND_DIRECTORY, ServerProcess, find_free_port
from tests.support.sockets import Socket

COMMAND = [sys.executable, "-c", "from porchlight.main import main; main()"]


@pytest.fixture(scope="module")
def process_options(tmp_path_factory):
    """Options under which Python imports the server from the unpacked wheel, which precedes the checkout."""
    directory = tmp_path_factory.mktemp("installation")
    subprocess.run(["poetry", "build", "--format=wheel", f"--output={directory}"], cwd=BACKEND_DIRECTORY, check=True)
    with zipfile.ZipFile(next(directory.glob("*.whl"))) as wheel:
        wheel.extractall(directory)
    return {"cwd": directory, "env": {"PATH": os.environ["PATH"], "PYTHONPATH": str(directory)}}


@pytest.fixture(scope="module")
async def empty_database_url():
    async with create_temporary_database(is_migrated=False) as settings:
        yield settings.database_url


@pytest.fixture(scope="module")
async def production_server(process_options, empty_database_url):
    port = find_free_port()
    environment = process_options["env"] | {
        "DATABASE_URL": str(empty_database_url),
        "PORT": str(port),
        "SECRET_KEY": uuid4().hex,
        "SUPPORT_EMAIL": "support@example.com",
        "MAIL_FROM": "no-reply@example.com",
        "SMTP_HOST": "127.0.0.1",
    }
    options = process_options | {"env": environment}
    await asyncio.to_thread(subprocess.run, [*COMMAND, "migrate"], check=True, **options)
    with (options["cwd"] / "server.log").open("w") as log_file:
        server = ServerProcess([*COMMAND, "serve"], port, stderr=log_file, **options)
        yield server
        await server.kill()


@pytest.fixture
async def client(production_server):
    await production_server.start()
    async with create_client(production_server.url) as client:
        yield client


def test_wheel_holds_no_dev_code(process_options):
    assert {path.name for path in process_options["cwd"].glob("*/") if path.is_dir()} == {
        "migrations",
        "porchlight",
        "porchlight-1.0.0.dist-info",
    }


def test_each_missing_setting_is_named(process_options):
    result = subprocess.run([*COMMAND, "serve"], capture_output=True, text=True, check=False, **process_options)

    named_settings = [line.partition(":")[0] for line in result.stderr.splitlines()]
    assert named_settings == ["DATABASE_URL", "SECRET_KEY", "SUPPORT_EMAIL", "MAIL_FROM", "SMTP_HOST"]


async def test_sign_in_page_is_served_from_migrated_database(client):
    response = await client.get("/backoffice/sign-in/email", follow_redirects=True)

    assert response.status_code == 200
    assert 'type="email"' in response.text


async def test_dev_routes_are_absent(client):
    assert (await client.post("/dev/members", json={})).status_code == 404


async def test_request_log_has_request_id_and_no_member_id(client, process_options):
    user_id = str(uuid4())

    response = await client.get(f"/profiles/{user_id}")

    log_text = (process_options["cwd"] / "server.log").read_text()
    [record] = [json.loads(line) for line in log_text.splitlines() if response.headers["X-Request-Id"] in line]
    assert record["route"] == "/profiles/{userId}"
    assert user_id not in log_text


@pytest.mark.usefixtures("client")
async def test_shutdown_closes_sockets_with_the_restart_code(production_server):
    socket = await Socket.open(production_server.url)

    production_server.process.terminate()

    assert await socket.wait_for_close_code() == 1012
    await production_server.process.wait()
