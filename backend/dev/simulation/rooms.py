import asyncio
import random
from itertools import cycle
from uuid import uuid4

from dev.simulation.client import SimulatedClient, sleep_between

GREETINGS = ["Evening, {name}!", "Pull up a chair, {name}.", "Good to see you, {name}.", "Welcome in, {name}."]
REPLIES = ["Well said, {name}.", "Ha! I like that, {name}.", "Tell us more, {name}.", "Same here, {name}."]


async def chat_in_room(client: SimulatedClient) -> None:
    """Stay in the persona's room, and talk only while a real member is there."""
    rooms = (await client.http.get("/chatrooms")).raise_for_status().json()["items"]
    room_id = next((room["id"] for room in rooms if room["banner"] == client.persona.room), None)
    if room_id is None:
        return
    events = client.subscribe("room.joined", "room.member_joined", "room.member_left", "room.message")
    member_ids: set[str] = set()

    async def send_message(body: str) -> None:
        await client.send("room.send", clientId=str(uuid4()), roomId=room_id, body=body)

    async def respond(templates: list[str], profile: dict[str, str]) -> None:
        # Exactly one of the room's personas responds.
        responder_id = min(member_ids & client.simulated_ids, default=None)
        if client.is_real_member(profile["userId"]) and responder_id == client.user_id:
            await sleep_between(1.5, 4)
            await send_message(random.choice(templates).format(name=profile["displayName"]))

    async def send_lines() -> None:
        for line in cycle(client.persona.room_lines):
            await sleep_between(20, 70)
            if member_ids - client.simulated_ids:
                await send_message(line)

    await client.send("room.join", roomId=room_id)
    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(send_lines())
        while True:
            match await events.get():
                case {"type": "room.joined", "members": members}:
                    member_ids.update(profile["userId"] for profile in members)
                case {"type": "room.member_joined", "profile": profile}:
                    member_ids.add(profile["userId"])
                    await respond(GREETINGS, profile)
                case {"type": "room.member_left", "userId": user_id}:
                    member_ids.discard(user_id)
                case {"type": "room.message", "message": message}:
                    await respond(REPLIES, message["profile"])
