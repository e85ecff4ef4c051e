from uuid import UUID

from fastapi import APIRouter, Request, Response
from sqlalchemy import select

from porchlight.backoffice.pages import redirect_to
from porchlight.backoffice.session import start_session
from porchlight.core.context import AppContext
from porchlight.core.errors import NotFoundError
from porchlight.models.users import User

router = APIRouter()


@router.get("/backoffice")
async def open_backoffice(context: AppContext, request: Request, user_id: UUID | None = None) -> Response:
    """Open the back office without a sign-in code, as `user_id` or as the oldest moderator."""
    async with context.database.read() as session:
        user_id = user_id or await session.scalar(select(User.id).where(User.is_moderator).order_by(User.created_at))
    if user_id is None:
        raise NotFoundError("moderator")
    response = redirect_to()
    await start_session(context, request, response, user_id)
    return response
