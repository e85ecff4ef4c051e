from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.me.schemas import Me
from porchlight.modules.privacy import service
from porchlight.modules.privacy.schemas import PrivacyUpdate
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["privacy"])


@router.put("/me/privacy")
async def save_privacy(context: AppContext, viewer: CurrentMember, body: PrivacyUpdate) -> Me:
    return await service.save_privacy(context, viewer, body)
