from datetime import date

import pytest

from porchlight.policies.age import is_adult


@pytest.mark.parametrize(
    ("birth_date", "today", "expected"),
    [
        (date(2009, 5, 15), date(2027, 5, 14), False),
        (date(2009, 5, 15), date(2027, 5, 15), True),
        (date(2008, 2, 29), date(2026, 2, 28), False),
        (date(2008, 2, 29), date(2026, 3, 1), True),
    ],
)
def test_adulthood_begins_on_eighteenth_birthday(birth_date, today, expected):
    assert is_adult(birth_date, today) is expected
