import asyncio
import cmath
import random
from uuid import uuid4

from dev.simulation.client import SimulatedClient, sleep_between

# Every location has open ground within this distance of its origin, so a walk needs no collision test.
WALK_RADIUS_METERS = 4.6
STEP_METERS = 0.3
STEP_INTERVAL_SECONDS = 0.2
LINES = [
    "Beautiful evening for a walk.",
    "Anyone up for horseshoes?",
    "I could stay here all night.",
    "First time here? You’ll love it.",
    "My Busy Road record is in danger.",
]
REPLIES = ["Hello there!", "Ha, I was thinking the same.", "Come on over!"]


async def visit_city(client: SimulatedClient) -> None:
    """Stay in the persona's location, and walk and talk only while a real member is there."""
    if client.persona.location is None:
        return
    joined_events = client.subscribe("city.joined")
    events = client.subscribe("city.members", "city.bubble")
    real_member_event = asyncio.Event()
    await client.send("city.join", location=client.persona.location)
    position = (await joined_events.get())["position"]

    async with asyncio.TaskGroup() as tasks:
        tasks.create_task(walk_randomly(client, complex(position["x"], position["z"]), real_member_event))
        tasks.create_task(send_bubbles(client, real_member_event))
        while True:
            match await events.get():
                case {"members": members} if any(client.is_real_member(member["userId"]) for member in members):
                    real_member_event.set()
                case {"members": _}:
                    real_member_event.clear()
                case {"senderId": sender_id} if client.is_real_member(sender_id):
                    await sleep_between(1, 5)
                    await client.send("city.say", clientId=str(uuid4()), body=random.choice(REPLIES))


async def walk_randomly(client: SimulatedClient, position: complex, real_member_event: asyncio.Event) -> None:
    """Walk from waypoint to waypoint. A position is x + z * 1j."""
    while await real_member_event.wait():
        waypoint = cmath.rect(random.uniform(1.5, WALK_RADIUS_METERS), random.uniform(0, cmath.tau))
        while (distance := abs(waypoint - position)) > STEP_METERS:
            position += (waypoint - position) / distance * STEP_METERS
            await client.send("city.move", x=position.real, y=0, z=position.imag)
            await asyncio.sleep(STEP_INTERVAL_SECONDS)
        await sleep_between(2, 7)


async def send_bubbles(client: SimulatedClient, real_member_event: asyncio.Event) -> None:
    while await real_member_event.wait():
        await sleep_between(4, 30)
        await client.send("city.say", clientId=str(uuid4()), body=random.choice(LINES))
