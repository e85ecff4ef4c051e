from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from porchlight.core.context import AppContext
from porchlight.core.pagination import Cursor
from porchlight.modules.likes import service
from porchlight.modules.likes.schemas import MatchPage, ReceivedLikePage, VerdictResult, VerdictUpdate
from porchlight.modules.members.parameters import UserIdPath
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["likes"])


@router.get("/likes/received")
async def list_received_likes(
    context: AppContext, viewer: CurrentMember, cursor: Cursor | None = None
) -> ReceivedLikePage:
    """The likes that have made no match, newest first."""
    return await service.list_received_likes(context, viewer, cursor)


@router.put("/likes/{userId}")
async def save_verdict(
    context: AppContext, viewer: CurrentMember, user_id: UserIdPath, body: VerdictUpdate
) -> VerdictResult:
    return await service.save_verdict(context, viewer, user_id, body.verdict)


@router.delete("/likes/{userId}", status_code=204)
async def withdraw_verdict(
    context: AppContext,
    viewer: CurrentMember,
    user_id: UserIdPath,
    match_id: Annotated[UUID | None, Query(alias="matchId")] = None,
) -> None:
    """Gives 409 on a match unless `matchId` names it, so that a queued undo cannot end one."""
    await service.withdraw_verdict(context, viewer, user_id, match_id)


@router.get("/matches")
async def list_matches(
    context: AppContext,
    viewer: CurrentMember,
    is_unseen: Annotated[bool, Query(alias="isUnseen")] = False,
    cursor: Cursor | None = None,
) -> MatchPage:
    """Newest first. With `isUnseen`, only the matches whose Match sheet the viewer has not seen."""
    return await service.list_matches(context, viewer, is_unseen, cursor)


@router.put("/matches/{id}/seen", status_code=204)
async def mark_match_seen(
    context: AppContext, viewer: CurrentMember, match_id: Annotated[UUID, Path(alias="id")]
) -> None:
    await service.mark_match_seen(context, viewer, match_id)
