from datetime import UTC, datetime, timedelta

import pytest

from porchlight.policies.entitlement import SubscriptionStatus
from porchlight.policies.subscriptions import Term, get_next_verification_at

NOW = datetime(2027, 1, 10, tzinfo=UTC)


@pytest.mark.parametrize(
    ("remaining_time", "expected_delay"),
    [
        (timedelta(days=30), timedelta(days=1)),
        (timedelta(hours=5), timedelta(hours=4)),
        (timedelta(minutes=30), timedelta(minutes=5)),
        (timedelta(minutes=2), timedelta(minutes=2)),
    ],
)
def test_verification_is_more_frequent_near_period_end(remaining_time, expected_delay):
    term = Term(SubscriptionStatus.ACTIVE, NOW + remaining_time)

    assert get_next_verification_at(term, NOW) == NOW + expected_delay


def test_verification_stops_sixty_days_after_expiry():
    term = Term(SubscriptionStatus.EXPIRED, NOW - timedelta(days=60))

    assert get_next_verification_at(term, NOW) is None
