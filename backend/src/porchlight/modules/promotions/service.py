from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import bindparam

from porchlight.core.context import Context
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.core.quotas import QuotaQuery
from porchlight.models.promotions import Promotion
from porchlight.modules.members.account import Member, require_member, require_not_under_review
from porchlight.modules.members.queries import lock_account
from porchlight.modules.promotions.queries import add_promotion, list_recent_promotions
from porchlight.modules.promotions.schemas import PromotionOverview, PromotionStatus
from porchlight.policies.promotions import PROMOTION_DURATIONS, PromotionKind, get_promotion_quota
from porchlight.policies.quotas import MINUTE, get_next_available_at

_STARTED_PROMOTIONS = QuotaQuery(
    ErrorCode.PROMOTION_LIMIT_REACHED,
    Promotion.starts_at,
    Promotion.user_id == bindparam("user_id"),
    Promotion.kind == bindparam("kind"),
)


def _build_status(
    kind: PromotionKind, promotions: Sequence[Promotion], viewer: Member, now: datetime
) -> PromotionStatus:
    quota = get_promotion_quota(kind, viewer.is_upgraded)
    promotions_of_kind = [promotion for promotion in promotions if promotion.kind is kind]
    return PromotionStatus(
        ends_at=max((promotion.ends_at for promotion in promotions_of_kind if promotion.ends_at > now), default=None),
        available_at=get_next_available_at(quota, (promotion.starts_at for promotion in promotions_of_kind), now),
        duration_minutes=PROMOTION_DURATIONS[kind] // MINUTE,
        interval_days=quota.window.days,
    )


async def get_overview(context: Context, viewer: Member) -> PromotionOverview:
    now = context.now()
    async with context.database.read() as session:
        promotions = await list_recent_promotions(session, viewer.id, now)
    return PromotionOverview(
        boost=_build_status(PromotionKind.BOOST, promotions, viewer, now),
        spotlight=_build_status(PromotionKind.SPOTLIGHT, promotions, viewer, now),
    )


async def start_promotion(context: Context, viewer: Member, kind: PromotionKind) -> PromotionOverview:
    now = context.now()
    async with context.database.begin() as session:
        member = require_member(await lock_account(session, viewer.id, now))
        if member.profile.hide_profile:
            raise ApiError(409, ErrorCode.PROFILE_HIDDEN, "a profile with hideProfile cannot be promoted")
        require_not_under_review(member, "a promotion")
        quota = get_promotion_quota(kind, member.is_upgraded)
        await _STARTED_PROMOTIONS.enforce(session, quota, now, user_id=member.id, kind=kind)
        await add_promotion(session, member.id, kind, now)
    return await get_overview(context, member)
