# ruff: noqa: E501
from dataclasses import dataclass

from porchlight.policies.chatrooms import RoomBanner
from porchlight.policies.city import CityLocation


@dataclass(frozen=True)
class Persona:
    """A member of the seed. Only an upgraded one can enter the city and see whom to like back."""

    name: str
    room: RoomBanner
    room_lines: tuple[str, ...]
    location: CityLocation | None = None

    @property
    def email(self) -> str:
        return f"{self.name.lower()}@example.com"


PERSONAS = [
    Persona("Caroline", RoomBanner.FRONT_PORCH, ("Delivered twin calves today. Both doing fine!", "What’s everyone having for supper?"), CityLocation.ENDLESS_CITY),
    Persona("Wyatt", RoomBanner.FRONT_PORCH, ("Best sunset we’ve had all month.", "Anybody else still write thank-you notes?"), CityLocation.ENDLESS_CITY),
    Persona("Elena", RoomBanner.FRONT_PORCH, ("What’s the best first date you’ve been on?", "My abuela says hello to all of you."), CityLocation.SUPERYACHT),
    Persona("Marcus", RoomBanner.FRONT_PORCH, ("Second pot of coffee. No regrets.", "Early bird or night owl?"), CityLocation.SUPERYACHT),
    Persona("Grace", RoomBanner.GREAT_OUTDOORS, ("Six miles today, and the dog wants six more.", "Tent or cabin?"), CityLocation.TOY_FOREST),
    Persona("Luke", RoomBanner.GAME_DAY, ("Who’s bringing the wings on Saturday?", "That was a catch. I’ll say it all week."), CityLocation.TOY_FOREST),
    Persona("Naomi", RoomBanner.SUPPER_CLUB, ("Cold butter. That’s the whole secret.", "Cornbread: sweet or not?"), CityLocation.ENDLESS_CITY),
    Persona("Abigail", RoomBanner.FAITH_AND_FAMILY, ("What’s your favorite hymn?", "Counting blessings tonight. It’s a long list.")),
    Persona("Henry", RoomBanner.LIBERTY_HALL, ("Anyone else go to their town council meetings?", "Which founder would you have to dinner?")),
    Persona("Claire", RoomBanner.BOOK_CLUB, ("Just one more chapter, I said at ten.", "Which book have you reread the most?")),
    Persona("Lois", RoomBanner.OVER_FIFTY, ("The grandkids just left. The quiet is deafening.", "Who still goes dancing?")),
]  # fmt: skip
