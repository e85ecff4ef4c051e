"""The inverse of `queries.py`: the viewers of one member, for events about that member."""

from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.blocks import Block
from porchlight.models.conversations import Participant
from porchlight.models.likes import Like, Verdict
from porchlight.models.visits import Visit


async def list_blocked_pair_ids(session: AsyncSession, member_id: UUID) -> set[UUID]:
    """Return the members who have blocked `member_id` or whom `member_id` has blocked."""
    statement = union(
        select(Block.blocked_id).where(Block.blocker_id == member_id),
        select(Block.blocker_id).where(Block.blocked_id == member_id),
    )
    return set(await session.scalars(statement))


async def list_hidden_profile_viewer_ids(session: AsyncSession, member_id: UUID) -> set[UUID]:
    """Return the members to whom `member_id` stays visible with `hide_profile`, blocks aside."""
    statement = union(
        select(Like.to_id).where(Like.from_id == member_id, Like.verdict == Verdict.HOT),
        select(Visit.visited_id).where(Visit.visitor_id == member_id),
        select(Participant.other_id).where(Participant.user_id == member_id),
    )
    return set(await session.scalars(statement))
