"""The chatroom editor. A room is closed and never deleted, because reports refer to its messages."""

from typing import Annotated
from uuid import UUID

from fastapi import Request, Response
from pydantic import Field
from sqlalchemy import select

from porchlight.backoffice.forms import FormState, read_form
from porchlight.backoffice.pages import create_moderator_router, redirect_to, render_backoffice_page
from porchlight.backoffice.records import get_or_create_record, load_form_values, save_record
from porchlight.backoffice.session import CurrentModerator
from porchlight.core.context import AppContext
from porchlight.core.schemas import Text
from porchlight.models.chatrooms import Chatroom
from porchlight.models.moderation import AuditAction
from porchlight.modules.chatrooms.events import publish_room_closure
from porchlight.modules.moderation.decisions import Decision
from porchlight.policies.chatrooms import MAX_ROOM_NAME_LENGTH, MAX_ROOM_SORT_INDEX, MAX_ROOM_TOPIC_LENGTH, RoomBanner

router = create_moderator_router()


class ChatroomForm(Decision):
    name: Annotated[Text, Field(min_length=1, max_length=MAX_ROOM_NAME_LENGTH)]
    topic: Annotated[Text, Field(min_length=1, max_length=MAX_ROOM_TOPIC_LENGTH)]
    banner: RoomBanner
    sort_index: int = Field(ge=0, le=MAX_ROOM_SORT_INDEX)
    is_active: bool = False


def _render_editor(request: Request, room_id: UUID | None, form: FormState) -> Response:
    return render_backoffice_page(request, "chatroom.html", form=form, room_id=room_id, banners=RoomBanner)


@router.get("/chatrooms")
async def list_chatrooms(context: AppContext, request: Request) -> Response:
    async with context.database.read() as session:
        rooms = (await session.scalars(select(Chatroom).order_by(Chatroom.sort_index, Chatroom.name))).all()
    return render_backoffice_page(request, "chatrooms.html", rooms=rooms)


@router.get("/chatrooms/editor")
async def show_chatroom_editor(context: AppContext, request: Request, room_id: UUID | None = None) -> Response:
    return _render_editor(request, room_id, await load_form_values(context, Chatroom, room_id, ChatroomForm))


@router.post("/chatrooms/editor")
async def save_chatroom(
    context: AppContext, request: Request, moderator: CurrentModerator, room_id: UUID | None = None
) -> Response:
    form = await read_form(request)
    fields = form.validate(ChatroomForm)
    if fields is None:
        return _render_editor(request, room_id, form)
    async with context.database.begin() as session:
        room = await get_or_create_record(session, Chatroom, room_id)
        save_record(session, room, fields, moderator, AuditAction.SAVE_CHATROOM, fields.name, context.now())
    if not room.is_active:
        await publish_room_closure(context, room.id)
    return redirect_to("/chatrooms", done=AuditAction.SAVE_CHATROOM)
