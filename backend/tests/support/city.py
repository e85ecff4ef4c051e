import asyncio
from uuid import uuid4

from tests.support.sockets import RECEIVE_TIMEOUT_SECONDS


async def join_city(member, location="toy_forest", **position):
    """Join `location`, at `x` and `z` if they are given, and return the member's socket."""
    socket = await member.get_socket()
    await socket.send("city.join", location=location, position=position or None)
    await socket.receive("city.joined")
    return socket


async def wait_for_members(socket, *expected_members):
    """Return the `members` of the first `city.members` event that lists exactly `expected_members`."""
    expected_ids = {member.user_id for member in expected_members}
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
        while True:
            members = (await socket.receive("city.members"))["members"]
            if {member["userId"] for member in members} == expected_ids:
                return members


async def receive_changed_positions(socket, previous_positions):
    """Return the `positions` of the first snapshot that differs from `previous_positions`."""
    while (positions := (await socket.receive("city.snapshot"))["positions"]) == previous_positions:
        pass
    return positions


async def send_bubble(socket, body="Howdy"):
    """Send a bubble and return its acknowledgement, or the `error` event."""
    await socket.send("city.say", clientId=str(uuid4()), body=body)
    return (await socket.drain("error") or await socket.drain("city.bubble"))[-1]


async def get_member_counts(member):
    items = (await member.client.get("/city/locations")).raise_for_status().json()["items"]
    return {item["location"]: item["memberCount"] for item in items}
