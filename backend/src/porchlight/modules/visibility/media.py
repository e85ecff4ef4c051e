from sqlalchemy import ColumnElement, and_, any_, exists, or_

from porchlight.models.conversations import Message, Participant
from porchlight.models.media import Media, MediaUsage
from porchlight.models.profiles import Profile
from porchlight.modules.visibility.queries import UserIdExpression, is_unobstructed, is_visible


def is_media_visible(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """For a statement that selects from `Media`: an own upload, a visible profile's photo or a received image."""
    is_visible_photo = exists().where(
        Profile.user_id == Media.owner_id,
        Media.key == any_(Profile.photo_keys),
        ~(Media.key == any_(Profile.hidden_photo_keys)),
        is_visible(viewer_id),
    )
    is_received_image = exists().where(
        Message.media_key == Media.key,
        ~Message.is_hidden,
        Participant.conversation_id == Message.conversation_id,
        Participant.user_id == viewer_id,
        is_unobstructed(viewer_id, Message.sender_id),
    )
    return or_(
        Media.owner_id == viewer_id,
        and_(Media.usage == MediaUsage.PROFILE, is_visible_photo),
        and_(Media.usage == MediaUsage.MESSAGE, is_received_image),
    )
