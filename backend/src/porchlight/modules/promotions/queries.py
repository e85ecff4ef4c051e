from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from porchlight.models.profiles import Profile
from porchlight.models.promotions import Promotion
from porchlight.policies.promotions import (
    NO_PROMOTION_TIER,
    PROMOTION_DURATIONS,
    PROMOTION_TIERS,
    WEEKLY_PROMOTION_QUOTA,
    PromotionKind,
)


async def list_recent_promotions(session: AsyncSession, user_id: UUID, now: datetime) -> Sequence[Promotion]:
    """Return the promotions that are running or can count against an allowance."""
    is_recent = Promotion.starts_at > now - WEEKLY_PROMOTION_QUOTA.window
    return (await session.scalars(select(Promotion).where(Promotion.user_id == user_id, is_recent))).all()


async def add_promotion(session: AsyncSession, user_id: UUID, kind: PromotionKind, now: datetime) -> None:
    """Start a promotion at `now`. The caller holds the member's lock."""
    session.add(Promotion(user_id=user_id, kind=kind, starts_at=now, ends_at=now + PROMOTION_DURATIONS[kind]))
    await update_promotion_tier(session, user_id, now)


async def update_promotion_tier(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Copy the highest running promotion to the profile. The caller holds the member's lock."""
    promotions = await list_recent_promotions(session, user_id, now)
    tier, ends_at = max(
        ((PROMOTION_TIERS[promotion.kind], promotion.ends_at) for promotion in promotions if promotion.ends_at > now),
        default=(NO_PROMOTION_TIER, None),
    )
    statement = update(Profile).where(Profile.user_id == user_id)
    await session.execute(statement.values(promotion_tier=tier, promotion_ends_at=ends_at))
