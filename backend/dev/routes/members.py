from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from dev import members
from dev.members import Credentials, MemberTemplate
from dev.seed.members import TEST_LOGINS
from dev.stand_ins import AppStandIns
from porchlight.core.context import AppContext
from porchlight.core.schemas import ApiModel
from porchlight.models.users import User

router = APIRouter()


class Login(ApiModel):
    user_id: UUID
    label: str
    email: str


class LoginList(ApiModel):
    items: list[Login]


class SessionRequest(ApiModel):
    user_id: UUID


@router.post("/members")
async def create_member(context: AppContext, stand_ins: AppStandIns, body: MemberTemplate | None = None) -> Credentials:
    user_id = await members.create_member(context, stand_ins, body or MemberTemplate())
    return await members.sign_in(context, user_id)


@router.get("/logins")
async def list_logins(context: AppContext) -> LoginList:
    logins = []
    async with context.database.read() as session:
        for email, label in TEST_LOGINS.items():
            if user_id := await session.scalar(select(User.id).where(User.auth_subject == f"email:{email}")):
                logins.append(Login(user_id=user_id, label=label, email=email))
    return LoginList(items=logins)


@router.post("/sessions")
async def create_session(context: AppContext, body: SessionRequest) -> Credentials:
    return await members.sign_in(context, body.user_id)
