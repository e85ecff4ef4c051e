from datetime import timedelta
from uuid import UUID

from porchlight.core.context import Context
from porchlight.modules.promotions.queries import add_promotion
from porchlight.policies.promotions import PromotionKind

# Each promotion is (member, kind, minutes since its start).
PROMOTIONS = [
    ("Hannah", PromotionKind.SPOTLIGHT, 45),
    ("Caroline", PromotionKind.SPOTLIGHT, 120),
    ("Wyatt", PromotionKind.SPOTLIGHT, 200),
    ("Elena", PromotionKind.BOOST, 2),
]


async def seed_promotions(context: Context, user_ids: dict[str, UUID]) -> None:
    async with context.database.begin() as session:
        for name, kind, age_minutes in PROMOTIONS:
            await add_promotion(session, user_ids[name], kind, context.now() - timedelta(minutes=age_minutes))
