from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.core.pagination import Cursor
from porchlight.modules.sessions.dependencies import CurrentMember
from porchlight.modules.visits import service
from porchlight.modules.visits.schemas import ReceivedVisitPage, VisitRequest

router = APIRouter(tags=["visits"])


@router.post("/visits", status_code=204)
async def record_visit(context: AppContext, viewer: CurrentMember, body: VisitRequest) -> None:
    """Stores nothing for the viewer's own profile, or while their `hideVisits` is on."""
    await service.record_visit(context, viewer, body.visited_id)


@router.get("/visits")
async def list_visits(context: AppContext, viewer: CurrentMember, cursor: Cursor | None = None) -> ReceivedVisitPage:
    """The visits to the viewer's profile, newest first."""
    return await service.list_visits(context, viewer, cursor)
