"""Simulated members, so that one person can try the app alone. They are clients of the real socket and routes."""

import asyncio
from uuid import UUID

import httpx2
from sqlalchemy import select
from websockets.exceptions import WebSocketException

from dev.members import sign_in
from dev.simulation import city, conversations, likes, rooms
from dev.simulation.client import SimulatedClient, connect_client
from dev.simulation.personas import PERSONAS, Persona
from porchlight.core.context import Context
from porchlight.models.users import User, UserStatus

RECONNECT_DELAY_SECONDS = 2
BEHAVIORS = [conversations.answer_messages, likes.return_likes, rooms.chat_in_room, city.visit_city]


async def run_simulation(context: Context, server_url: str) -> None:
    """Run every persona that the seed has created, until cancelled."""
    user_ids = [await find_active_user_id(context, persona) for persona in PERSONAS]
    simulated_ids = {str(user_id) for user_id in user_ids if user_id is not None}
    async with asyncio.TaskGroup() as tasks:
        for persona in PERSONAS:
            tasks.create_task(run_persona(context, server_url, persona, simulated_ids))


async def find_active_user_id(context: Context, persona: Persona) -> UUID | None:
    statement = select(User.id).where(User.auth_subject == f"email:{persona.email}", User.status == UserStatus.ACTIVE)
    async with context.database.read() as session:
        return await session.scalar(statement)


async def run_persona(context: Context, server_url: str, persona: Persona, simulated_ids: set[str]) -> None:
    """Sign in again after every disconnection, since advancing the dev clock can expire the session."""
    while user_id := await find_active_user_id(context, persona):
        credentials = await sign_in(context, user_id)
        try:
            async with connect_client(server_url, credentials, persona, simulated_ids) as client:
                await run_behaviors(client)
        except* (OSError, WebSocketException, httpx2.HTTPError):
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def run_behaviors(client: SimulatedClient) -> None:
    async with asyncio.TaskGroup() as tasks:
        for run_behavior in BEHAVIORS:
            tasks.create_task(run_behavior(client))
        tasks.create_task(client.send_heartbeats())
        tasks.create_task(client.receive_events())
