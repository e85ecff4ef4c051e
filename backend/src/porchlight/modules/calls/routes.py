from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.calls import service
from porchlight.modules.calls.schemas import CallPreferences
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["calls"])


@router.get("/me/call-preferences")
async def get_call_preferences(context: AppContext, viewer: CurrentMember) -> CallPreferences:
    return await service.get_preferences(context, viewer)


@router.put("/me/call-preferences")
async def save_call_preferences(context: AppContext, viewer: CurrentMember, body: CallPreferences) -> CallPreferences:
    return await service.save_preferences(context, viewer, body)
