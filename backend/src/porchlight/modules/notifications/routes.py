from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.notifications import service
from porchlight.modules.notifications.schemas import NotificationSettings, NotificationToggle, PushTokenUpdate
from porchlight.modules.sessions.dependencies import CurrentClaims, CurrentMember
from porchlight.policies.notifications import NotificationKind

router = APIRouter(tags=["notifications"])


@router.get("/me/notifications")
async def get_notification_settings(context: AppContext, viewer: CurrentMember) -> NotificationSettings:
    return await service.get_settings(context, viewer)


@router.put("/me/notifications/{kind}")
async def set_notification_enabled(
    context: AppContext, viewer: CurrentMember, kind: NotificationKind, body: NotificationToggle
) -> NotificationSettings:
    return await service.set_kind_enabled(context, viewer, kind, body.is_enabled)


@router.put("/me/push-token", status_code=204)
async def save_push_token(
    context: AppContext, viewer: CurrentMember, claims: CurrentClaims, body: PushTokenUpdate
) -> None:
    await service.save_push_token(context, viewer, claims.session_id, body.token)
