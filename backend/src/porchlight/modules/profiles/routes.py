from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.members.parameters import UserIdPath
from porchlight.modules.privacy.dependencies import BrowsingMember
from porchlight.modules.profiles import service
from porchlight.modules.profiles.schemas import ProfileDetail

router = APIRouter(tags=["profiles"])


@router.get("/profiles/{userId}")
async def get_profile_detail(context: AppContext, viewer: BrowsingMember, user_id: UserIdPath) -> ProfileDetail:
    """Records no visit: see `POST /visits`."""
    return await service.get_profile_detail(context, viewer, user_id)
