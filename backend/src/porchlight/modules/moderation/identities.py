"""Carries open reports and suspensions across deleting an account and joining again."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.config import Settings
from porchlight.core.keys import compute_keyed_hash
from porchlight.models.moderation import AuditAction, AuditEntry, RetainedIdentity
from porchlight.models.reports import Report
from porchlight.models.users import User, UserStatus
from porchlight.modules.members.queries import lock_users
from porchlight.policies.moderation import ReportStatus, ReportTargetType


def hash_identities(settings: Settings, identities: Iterable[str]) -> set[bytes]:
    return {compute_keyed_hash(settings, "retained_identity", identity) for identity in identities}


def is_under_moderation(user_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    return or_(
        exists().where(User.id == user_id, User.suspension_reason.is_not(None)),
        exists().where(Report.reported_id == user_id, Report.status == ReportStatus.OPEN),
    )


async def retain_identities(session: AsyncSession, settings: Settings, user: User, identities: Iterable[str]) -> None:
    """Call during the deletion of `user`. It stores nothing unless a report is open or a suspension stands."""
    if not await session.scalar(select(is_under_moderation(user.id))):
        return
    for identity_hash in hash_identities(settings, identities):
        statement = insert(RetainedIdentity).values(identity_hash=identity_hash, user_id=user.id)
        await session.execute(statement.on_conflict_do_nothing())


async def inherit_moderation(session: AsyncSession, settings: Settings, user: User, identities: Iterable[str]) -> None:
    """Call for a new `user`. It takes over the open reports and suspension of a deleted user with the same identity."""
    has_same_identity = RetainedIdentity.identity_hash.in_(hash_identities(settings, identities))
    previous_ids = set(await session.scalars(select(RetainedIdentity.user_id).where(has_same_identity)))
    for previous_id in previous_ids:
        await lock_users(session, previous_id)
        if await session.scalar(select(is_under_moderation(previous_id))):
            await _transfer_moderation(session, await session.get_one(User, previous_id), user)
        else:
            await session.execute(delete(RetainedIdentity).where(RetainedIdentity.user_id == previous_id))


async def _transfer_moderation(session: AsyncSession, previous_user: User, user: User) -> None:
    is_open_report = (Report.reported_id == previous_user.id) & (Report.status == ReportStatus.OPEN)
    await session.execute(update(Report).where(is_open_report).values(reported_id=user.id))
    # The hashes move too, so that the deleted user's other identities lead to the same case.
    await session.execute(
        update(RetainedIdentity).where(RetainedIdentity.user_id == previous_user.id).values(user_id=user.id)
    )
    if previous_user.suspension_reason is not None:
        user.status = UserStatus.SUSPENDED
        user.suspension_reason = previous_user.suspension_reason
    session.add(
        AuditEntry(
            action=AuditAction.REJOIN,
            member_id=user.id,
            reason=f"Joined with a sign-in identity of the deleted account {previous_user.id}",
            created_at=user.created_at,
        )
    )


async def has_inherited_auto_hide(session: AsyncSession, user_id: UUID) -> bool:
    """For a user without a profile: whether their inherited open reports had hidden the deleted account's profile."""
    is_auto_hidden = exists().where(
        Report.reported_id == user_id,
        Report.status == ReportStatus.OPEN,
        Report.target_type == ReportTargetType.PROFILE,
        Report.has_auto_hidden_target,
    )
    return bool(await session.scalar(select(is_auto_hidden)))
