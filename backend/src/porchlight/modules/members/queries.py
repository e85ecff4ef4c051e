from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.core.errors import NotFoundError
from porchlight.models.profiles import Profile
from porchlight.models.subscriptions import Subscription
from porchlight.models.users import User
from porchlight.modules.members.account import Account, Member, build_account, require_member
from porchlight.modules.visibility.queries import VIEWER_ID, is_reachable, is_visible

SELECT_ACCOUNTS = (
    select(User, Profile, Subscription)
    .outerjoin(Profile, Profile.user_id == User.id)
    .outerjoin(Subscription, Subscription.user_id == User.id)
)

_LOCK_USERS = (
    select(User.id).where(User.id.in_(bindparam("user_ids"))).order_by(User.id).with_for_update(key_share=True)
)
_SELECT_ACCOUNT = SELECT_ACCOUNTS.where(User.id == bindparam("user_id"))
_IS_ACTOR = User.id == VIEWER_ID
_SELECT_PAIR = SELECT_ACCOUNTS.where(
    User.id.in_([VIEWER_ID, bindparam("target_id", type_=User.id.type)]), _IS_ACTOR | Profile.user_id.is_not(None)
)
_SELECT_VISIBLE_PAIR = _SELECT_PAIR.where(_IS_ACTOR | is_visible(VIEWER_ID))
_SELECT_REACHABLE_PAIR = _SELECT_PAIR.where(_IS_ACTOR | is_reachable(VIEWER_ID))


async def lock_users(session: AsyncSession, *user_ids: UUID) -> None:
    """Serialize the writes that involve these users until the transaction ends. The id order prevents deadlocks."""
    await session.execute(_LOCK_USERS, {"user_ids": user_ids})


async def get_account(session: AsyncSession, user_id: UUID, now: datetime) -> Account:
    row = (await session.execute(_SELECT_ACCOUNT, {"user_id": user_id})).one_or_none()
    if row is None:
        raise NotFoundError("member")
    user, profile, subscription = row
    return build_account(user, profile, subscription, now)


async def lock_account(session: AsyncSession, user_id: UUID, now: datetime) -> Account:
    """Lock `user_id` and return the account as it is under the lock, with rows that `session` can change."""
    await lock_users(session, user_id)
    return await get_account(session, user_id, now)


async def lock_pair(
    session: AsyncSession, actor_id: UUID, target_id: UUID, now: datetime, *, requires_visibility: bool = True
) -> tuple[Member, Member]:
    """Lock two members for a write by the actor, and return the actor and the target as they are under the lock.

    Raises `NotFoundError` if the target is the actor, or is not visible (without `requires_visibility`: not reachable).
    """
    await lock_users(session, actor_id, target_id)
    statement = _SELECT_VISIBLE_PAIR if requires_visibility else _SELECT_REACHABLE_PAIR
    rows = await session.execute(statement, {"viewer_id": actor_id, "target_id": target_id})
    accounts = {user.id: build_account(user, profile, subscription, now) for user, profile, subscription in rows}
    actor = require_member(accounts.pop(actor_id))
    if target_id not in accounts:
        raise NotFoundError("member")
    return actor, require_member(accounts[target_id])
