from uuid import UUID

from fastapi import APIRouter

from dev.stand_ins import AppStandIns
from porchlight.core.schemas import ApiModel
from porchlight.policies.notifications import NotificationKind

router = APIRouter()


class SentPush(ApiModel):
    id: UUID
    kind: NotificationKind
    text: str
    actor_id: UUID | None


class SentPushList(ApiModel):
    items: list[SentPush]


@router.get("/pushes")
async def list_pushes(stand_ins: AppStandIns) -> SentPushList:
    """Newest first."""
    return SentPushList(
        items=[SentPush.model_validate(push.payload) for push in reversed(stand_ins.push_sender.pushes)]
    )
