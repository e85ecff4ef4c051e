from datetime import date

from porchlight.policies.profile import Leaning, Religion
from porchlight.policies.quotas import HOUR, WEEK

MAX_FILTER_AGE = 120
RECENT_ACTIVITY_WINDOW = WEEK
VISIT_COLLAPSE_WINDOW = HOUR

# Two members who both chose one of these values have nothing in common by it.
UNSPECIFIC_LEANINGS = {Leaning.OTHER}
UNSPECIFIC_RELIGIONS = {Religion.OTHER, Religion.UNDISCLOSED}


def get_latest_birth_date(age: int, today: date) -> date:
    """Return the birth date of the youngest person who is `age` years old on `today`."""
    try:
        return today.replace(year=today.year - age)
    except ValueError:
        return date(today.year - age, 2, 28)


def get_common_leaning(first: Leaning, second: Leaning) -> Leaning | None:
    return first if first == second and first not in UNSPECIFIC_LEANINGS else None


def get_common_religion(first: Religion, second: Religion) -> Religion | None:
    return first if first == second and first not in UNSPECIFIC_RELIGIONS else None
