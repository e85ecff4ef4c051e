from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.sessions.dependencies import CurrentClaims
from porchlight.modules.sign_in import email_routes, service, social_routes
from porchlight.modules.sign_in.openid import get_openid_client
from porchlight.modules.sign_in.schemas import NewSession, ProviderList, SessionRequest
from porchlight.policies.sign_in import Provider

router = APIRouter(tags=["auth"])
# The e-mail paths come first, because the social ones match any provider.
router.include_router(email_routes.router)
router.include_router(social_routes.router)


@router.get("/auth/providers")
async def list_providers(context: AppContext) -> ProviderList:
    social_providers = [provider for provider in Provider if get_openid_client(context, provider)]
    return ProviderList(providers=[*social_providers, Provider.EMAIL])


@router.post("/auth/sessions")
async def create_session(context: AppContext, body: SessionRequest) -> NewSession:
    return await service.create_session(context, body)


@router.delete("/auth/sessions/current", status_code=204)
async def delete_session(context: AppContext, claims: CurrentClaims) -> None:
    await service.delete_session(context, claims)
