from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.me import service
from porchlight.modules.me.responses import build_me
from porchlight.modules.me.schemas import LocationUpdate, Me, ProfileUpdate
from porchlight.modules.sessions.dependencies import ActiveAccount, CurrentAccount, CurrentMember

router = APIRouter(tags=["me"])


@router.get("/me")
async def get_me(context: AppContext, viewer: CurrentAccount) -> Me:
    return build_me(context, viewer)


@router.put("/me/profile")
async def save_profile(context: AppContext, viewer: ActiveAccount, body: ProfileUpdate) -> Me:
    return await service.save_profile(context, viewer, body)


@router.put("/me/location")
async def save_location(context: AppContext, viewer: CurrentMember, body: LocationUpdate) -> Me:
    return await service.save_location(context, viewer, body.geohash5)
