from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from porchlight.core.context import AppContext
from porchlight.core.pagination import Cursor
from porchlight.modules.conversations import service
from porchlight.modules.conversations.schemas import (
    ChatMessagePage,
    ConversationLookup,
    ConversationPage,
    ConversationSummary,
    InboxFilter,
    MuteUpdate,
)
from porchlight.modules.members.parameters import UserIdPath
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["conversations"])

ConversationIdPath = Annotated[UUID, Path(alias="id")]
MAX_SEQUENCE_NUMBER = 2**31 - 1


@router.get("/conversations")
async def list_conversations(
    context: AppContext,
    viewer: CurrentMember,
    inbox_filter: Annotated[InboxFilter, Query(alias="filter")] = InboxFilter.ALL,
    cursor: Cursor | None = None,
) -> ConversationPage:
    return await service.list_conversations(context, viewer, inbox_filter, cursor)


@router.get("/conversations/with/{userId}")
async def look_up_conversation(context: AppContext, viewer: CurrentMember, user_id: UserIdPath) -> ConversationLookup:
    return await service.look_up_conversation(context, viewer, user_id)


@router.get("/conversations/{id}/messages")
async def list_messages(
    context: AppContext,
    viewer: CurrentMember,
    conversation_id: ConversationIdPath,
    after_sequence_number: Annotated[int, Query(alias="afterSequenceNumber", ge=0, le=MAX_SEQUENCE_NUMBER)] = 0,
    cursor: Cursor | None = None,
) -> ChatMessagePage:
    """Newest first. To catch up, pass `afterSequenceNumber` and follow `nextCursor` to its end."""
    return await service.list_messages(context, viewer, conversation_id, after_sequence_number, cursor)


@router.put("/conversations/{id}/mute")
async def set_muted(
    context: AppContext, viewer: CurrentMember, conversation_id: ConversationIdPath, body: MuteUpdate
) -> ConversationSummary:
    return await service.set_muted(context, viewer, conversation_id, body.is_muted)
