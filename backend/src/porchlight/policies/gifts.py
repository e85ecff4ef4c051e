from enum import StrEnum

from porchlight.policies.quotas import DAY, Quota

GIFT_QUOTA = Quota(count=3, window=DAY)


class GiftCode(StrEnum):
    """The catalogue. The app bundles a name and a picture for each code."""

    ROSE = "rose"
    HONEY = "honey"
    COFFEE = "coffee"
    SUNFLOWER = "sunflower"
    CHOCOLATE = "chocolate"
    TEDDY_BEAR = "teddy-bear"
    PIE = "pie"
    BOUQUET = "bouquet"
    LOVE_LETTER = "love-letter"
    HEART_BOX = "heart-box"
    CHAMPAGNE = "champagne"
    RING = "ring"
