from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.models.chatrooms import Chatroom, RoomMessage
from porchlight.policies.chatrooms import RoomBanner

MESSAGES_BY_ROOM = {
    RoomBanner.FRONT_PORCH: [
        ("Marcus", "Coffee’s on. Who’s around?"),
        ("Caroline", "Evening, all. What’s one family tradition you’ll never give up?"),
        ("Wyatt", "Sunday supper. Phones go in a basket by the door."),
        ("Elena", "Tamales on Christmas Eve. Four generations in one kitchen."),
        ("Daniel", "Opening day at the lake with my dad. We never catch a thing."),
        ("Abigail", "That’s how you know it’s tradition."),
    ],
    RoomBanner.GREAT_OUTDOORS: [
        ("Boone", "The trout are finally biting below the dam."),
        ("Grace", "Is that trail dog-friendly? Asking for a retriever."),
    ],
    RoomBanner.FAITH_AND_FAMILY: [
        ("Ruth", "My niece was baptized this morning. Not a dry eye in the pew."),
        ("Abigail", "What a blessing. Congratulations, Ruth!"),
    ],
    RoomBanner.LIBERTY_HALL: [
        ("Henry", "Rereading the Federalist Papers. Number 10 holds up."),
        ("Teresa", "Number 51 for me. “If men were angels…”"),
    ],
    RoomBanner.SUPPER_CLUB: [
        ("Naomi", "I have forty pounds of apples. Ideas, please."),
        ("Hannah", "Grandma’s pie would take care of six."),
    ],
    RoomBanner.GAME_DAY: [
        ("Luke", "The smoker goes on at five. Kickoff’s at noon."),
        ("Savannah", "Save me some burnt ends!"),
    ],
    RoomBanner.BOOK_CLUB: [
        ("Claire", "Just finished Lonesome Dove. I need a minute."),
        ("Owen", "Take a week. I did."),
    ],
    RoomBanner.OVER_FIFTY: [
        ("Walter", "First date in thirty years on Friday. Do people still bring flowers?"),
        ("Lois", "The good ones do, Walter."),
    ],
}


async def seed_room_messages(context: Context, user_ids: dict[str, UUID]) -> None:
    async with context.database.begin() as session:
        for room in (await session.scalars(select(Chatroom))).all():
            lines = MESSAGES_BY_ROOM[room.banner]
            session.add_all(
                RoomMessage(
                    room_id=room.id,
                    sender_id=user_ids[sender_name],
                    client_id=uuid4(),
                    body=body,
                    at=context.now() - timedelta(minutes=2 * (len(lines) - index)),
                )
                for index, (sender_name, body) in enumerate(lines)
            )
