from datetime import timedelta
from enum import StrEnum, auto

from porchlight.policies.quotas import DAY, WEEK, Quota


class PromotionKind(StrEnum):
    BOOST = auto()
    SPOTLIGHT = auto()


PROMOTION_DURATIONS = {PromotionKind.BOOST: timedelta(minutes=30), PromotionKind.SPOTLIGHT: timedelta(hours=24)}

# Discover ranks a higher tier first.
NO_PROMOTION_TIER = 0
PROMOTION_TIERS = {PromotionKind.BOOST: 1, PromotionKind.SPOTLIGHT: 2}

WEEKLY_PROMOTION_QUOTA = Quota(count=1, window=WEEK)
UPGRADED_BOOST_QUOTA = Quota(count=1, window=DAY)


def get_promotion_quota(kind: PromotionKind, is_upgraded: bool) -> Quota:
    return UPGRADED_BOOST_QUOTA if kind is PromotionKind.BOOST and is_upgraded else WEEKLY_PROMOTION_QUOTA
