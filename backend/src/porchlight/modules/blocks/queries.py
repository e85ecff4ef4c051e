from sqlalchemy import and_, bindparam, exists, select, true

from porchlight.core.pagination import ListQuery, limit_rows
from porchlight.models.blocks import Block
from porchlight.models.conversations import Message, Participant
from porchlight.models.profiles import Profile
from porchlight.modules.visibility.queries import VIEWER_ID, is_name_known

BLOCK_LIST = ListQuery(
    "blocks",
    select(Block.blocked_id, Profile.display_name, Block.created_at)
    .outerjoin(Profile, and_(Profile.user_id == Block.blocked_id, is_name_known(VIEWER_ID)))
    .where(Block.blocker_id == VIEWER_ID),
    [Block.created_at, Block.blocked_id],
)

_WINDOW_START = bindparam("window_start", type_=Message.sent_at.type)
_LAST_MESSAGE = limit_rows(
    select(Message.id, Message.sent_at)
    .where(Message.conversation_id == Participant.conversation_id, Message.sender_id == Participant.other_id)
    .order_by(Message.sequence_number.desc()),
    row_count=1,
).lateral()
_IS_BLOCKED = exists().where(Block.blocker_id == VIEWER_ID, Block.blocked_id == Participant.other_id)

RECENT_SENDER_LIST = ListQuery(
    "senders",
    select(Participant.other_id, Profile.display_name, _LAST_MESSAGE.c.id, _LAST_MESSAGE.c.sent_at, _IS_BLOCKED)
    .select_from(Participant)
    .join(_LAST_MESSAGE, true())
    .outerjoin(Profile, Profile.user_id == Participant.other_id)
    .where(Participant.user_id == VIEWER_ID, Participant.last_message_at > _WINDOW_START)
    .where(_LAST_MESSAGE.c.sent_at > _WINDOW_START),
    [Participant.last_message_at, Participant.conversation_id],
)
