from datetime import datetime

from porchlight.models.chatrooms import RoomMessage
from porchlight.models.profiles import CardFields, Profile
from porchlight.modules.chatrooms.schemas import RoomChatMessage
from porchlight.modules.members.schemas import ProfileCard, build_profile_card


def build_room_card(profile: Profile | CardFields, now: datetime) -> ProfileCard:
    """Return the one card that the whole room receives: it has no distance, and no photo of a hidden member."""
    card = build_profile_card(profile, None, now)
    return card.model_copy(update={"photo_key": None}) if profile.hide_profile else card


def build_room_message(message: RoomMessage, sender: Profile | CardFields | None, now: datetime) -> RoomChatMessage:
    return RoomChatMessage(
        id=message.id,
        room_id=message.room_id,
        sender_id=message.sender_id,
        client_id=message.client_id,
        profile=None if sender is None else build_room_card(sender, now),
        body=message.body,
        at=message.at,
    )
