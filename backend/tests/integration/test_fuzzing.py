"""Generated input, with fixed seeds, never causes a server error."""

import asyncio
import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from websockets.sync.client import connect

from tests.support.openapi import CLIENT_EVENT_SCHEMAS, OPENAPI, OPERATIONS, resolve_reference
from tests.support.sockets import get_socket_url

FUZZ_SETTINGS = settings(max_examples=15, phases=[Phase.generate], suppress_health_check=list(HealthCheck))

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(st.characters(), max_size=20),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(st.text(max_size=5), children, max_size=3),
    max_leaves=4,
)


@pytest.fixture(scope="module")
def api_schema():
    return schemathesis.openapi.from_dict(OPENAPI)


@pytest.fixture
async def member(create_member):
    return await create_member(is_upgraded=True, geohash5="dn6m9")


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
async def test_route_never_fails_on_generated_requests(api_schema, member, server_url, method, path):
    operation = api_schema[path][method]

    @settings(FUZZ_SETTINGS)
    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode))
    def send_request(case):
        headers = {"Authorization": f"Bearer {member.token}"}
        response = case.call(base_url=server_url, headers=headers, allow_redirects=False)
        case.validate_response(response, checks=[not_a_server_error])

    await asyncio.to_thread(send_request)


def create_field_strategy(field_schema, user_id):
    """Mix arbitrary JSON with values of the right type, so that some frames pass validation and reach a service."""
    if "$ref" in field_schema:
        field_schema = resolve_reference(field_schema["$ref"])
    if "enum" in field_schema:
        typed_values = st.sampled_from(field_schema["enum"])
    elif field_schema.get("format") == "uuid":
        typed_values = st.just(user_id) | st.uuids().map(str)
    else:
        typed_values = {"string": st.text(st.characters()), "number": st.floats()}.get(
            field_schema.get("type"), st.none()
        )
    return st.integers(0, 4).flatmap(lambda choice: JSON_VALUES if choice == 4 else typed_values)


@pytest.mark.parametrize("event_type", CLIENT_EVENT_SCHEMAS)
async def test_socket_never_fails_on_generated_frames(member, other_member, server_url, event_type):
    schema = CLIENT_EVENT_SCHEMAS[event_type]
    fields = {name: create_field_strategy(field, other_member.user_id) for name, field in schema["properties"].items()}
    required_fields = {name: fields.pop(name) for name in schema["required"]}
    error_statuses = []

    @settings(FUZZ_SETTINGS, max_examples=40)
    @given(st.fixed_dictionaries({**required_fields, "type": st.just(event_type)}, optional=fields))
    def send_frame(socket, event):
        socket.send(json.dumps(event))
        socket.send(json.dumps({"type": "ping"}))
        while (response := json.loads(socket.recv(timeout=10)))["type"] != "pong":
            error_statuses.append(response.get("status", 200))

    def send_frames():
        with connect(get_socket_url(server_url), proxy=None) as socket:
            socket.send(json.dumps({"type": "auth", "token": member.token}))
            socket.recv(timeout=10)
            send_frame(socket)

    await asyncio.to_thread(send_frames)

    assert [status for status in error_statuses if status >= 500] == []
