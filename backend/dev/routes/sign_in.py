from fastapi import APIRouter

from dev.mail_inbox import ReceivedMail
from dev.stand_ins import AppStandIns
from porchlight.core.schemas import ApiModel

router = APIRouter()


class MailList(ApiModel):
    items: list[ReceivedMail]


class SignInAvailability(ApiModel):
    is_mail_available: bool = True
    is_provider_available: bool = True


@router.get("/mail")
async def list_mail(stand_ins: AppStandIns) -> MailList:
    """Return the received mail, newest first."""
    return MailList(items=list(stand_ins.mail_inbox.mail))


@router.put("/sign-in-availability", status_code=204)
async def set_availability(stand_ins: AppStandIns, body: SignInAvailability) -> None:
    stand_ins.mail_inbox.is_available = body.is_mail_available
    stand_ins.openid_provider.is_available = body.is_provider_available
