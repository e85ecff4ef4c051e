"""The values and limits of a profile's fields."""

from datetime import timedelta
from enum import StrEnum, auto

MIN_DISPLAY_NAME_LENGTH = 2
MAX_DISPLAY_NAME_LENGTH = 30
MAX_BIO_LENGTH = 500
MAX_HOBBY_COUNT = 10
MAX_PHOTO_COUNT = 6

# `last_active_at` is part of the Discover indexes, so each write is expensive.
ACTIVITY_WRITE_INTERVAL = timedelta(minutes=5)


class Gender(StrEnum):
    MAN = auto()
    WOMAN = auto()


class Leaning(StrEnum):
    REPUBLICAN = auto()
    LIBERTARIAN = auto()
    CONSERVATIVE = auto()
    INDEPENDENT = auto()
    OTHER = auto()


class Religion(StrEnum):
    PROTESTANT = auto()
    CATHOLIC = auto()
    ORTHODOX = auto()
    LATTER_DAY_SAINT = auto()
    OTHER_CHRISTIAN = auto()
    JEWISH = auto()
    MUSLIM = auto()
    HINDU = auto()
    BUDDHIST = auto()
    SPIRITUAL = auto()
    NOT_RELIGIOUS = auto()
    OTHER = auto()
    UNDISCLOSED = auto()


class Education(StrEnum):
    HIGH_SCHOOL = auto()
    TRADE_SCHOOL = auto()
    SOME_COLLEGE = auto()
    ASSOCIATE = auto()
    BACHELOR = auto()
    MASTER = auto()
    DOCTORATE = auto()
    UNDISCLOSED = auto()


class Hobby(StrEnum):
    BAKING = auto()
    BARBECUE = auto()
    BASEBALL = auto()
    BASKETBALL = auto()
    BIBLE_STUDY = auto()
    BOARD_GAMES = auto()
    BOATING = auto()
    CAMPING = auto()
    CARS = auto()
    COFFEE = auto()
    COOKING = auto()
    COUNTRY_MUSIC = auto()
    CRAFTS = auto()
    CYCLING = auto()
    DANCING = auto()
    DOGS = auto()
    FARMING = auto()
    FISHING = auto()
    FITNESS = auto()
    FOOTBALL = auto()
    GARDENING = auto()
    GOLF = auto()
    HIKING = auto()
    HISTORY = auto()
    HORSES = auto()
    HUNTING = auto()
    LIVE_MUSIC = auto()
    MOTORCYCLES = auto()
    MOVIES = auto()
    PAINTING = auto()
    PHOTOGRAPHY = auto()
    POLITICS = auto()
    READING = auto()
    RUNNING = auto()
    SHOOTING = auto()
    SINGING = auto()
    SKIING = auto()
    TRAVEL = auto()
    VOLUNTEERING = auto()
    WOODWORKING = auto()
