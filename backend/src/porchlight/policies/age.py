from datetime import date

MIN_AGE = 18
MIN_BIRTH_DATE = date(1900, 1, 1)


def get_age(birth_date: date, today: date) -> int:
    """Return the age in calendar years. In a common year, a 29 February birthday falls on 1 March."""
    has_had_birthday = (today.month, today.day) >= (birth_date.month, birth_date.day)
    return today.year - birth_date.year - (0 if has_had_birthday else 1)


def is_adult(birth_date: date, today: date) -> bool:
    return get_age(birth_date, today) >= MIN_AGE
