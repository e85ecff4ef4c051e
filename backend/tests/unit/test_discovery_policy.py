from datetime import date, timedelta

from hypothesis import example, given
from hypothesis import strategies as st

from porchlight.policies.age import get_age
from porchlight.policies.discovery import get_latest_birth_date


@given(st.integers(18, 121), st.dates(date(2024, 1, 1), date(2040, 1, 1)))
@example(27, date(2028, 2, 29))
@example(27, date(2027, 2, 28))
def test_latest_birth_date_is_the_last_one_that_gives_the_age(age, today):
    birth_date = get_latest_birth_date(age, today)

    assert get_age(birth_date, today) == age
    assert get_age(birth_date + timedelta(days=1), today) == age - 1
