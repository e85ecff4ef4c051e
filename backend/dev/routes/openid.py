from pathlib import Path
from typing import Annotated, Any
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Form, HTTPException, Request, Response
from fastapi.responses import JSONResponse, RedirectResponse
from fastapi.templating import Jinja2Templates
from jinja2 import ChoiceLoader, Environment, FileSystemLoader, PackageLoader

from dev.openid_provider import Grant, get_issuer, get_published_key, is_client_authentic
from dev.stand_ins import AppStandIns
from porchlight.core.context import AppContext
from porchlight.policies.sign_in import Provider

FormText = Annotated[str, Form()]

CANCELLATION_ERRORS = {Provider.GOOGLE: "access_denied", Provider.APPLE: "user_cancelled_authorize"}

template_loader = ChoiceLoader([FileSystemLoader(Path(__file__).parents[1] / "templates"), PackageLoader("porchlight")])
templates = Jinja2Templates(env=Environment(loader=template_loader, autoescape=True))


async def check_availability(stand_ins: AppStandIns) -> None:
    if not stand_ins.openid_provider.is_available:
        raise HTTPException(503, "provider is switched off")


router = APIRouter(prefix="/openid/{provider}", dependencies=[Depends(check_availability)])


@router.get("/.well-known/openid-configuration")
async def get_configuration(context: AppContext, provider: Provider) -> dict[str, Any]:
    issuer = get_issuer(context.settings, provider)
    return {
        "issuer": issuer,
        # The issuer is a loopback address. A path keeps a phone's browser on the host that it already reaches.
        "authorization_endpoint": f"/dev/openid/{provider}/authorize",
        "token_endpoint": f"{issuer}/token",
        "revocation_endpoint": f"{issuer}/revoke",
        "jwks_uri": f"{issuer}/keys",
        "id_token_signing_alg_values_supported": ["RS256"],
    }


@router.get("/keys")
async def list_keys() -> dict[str, Any]:
    return {"keys": [get_published_key().as_dict(private=False)]}


@router.get("/authorize")
async def show_consent_page(request: Request, provider: Provider) -> Response:
    return templates.TemplateResponse(request, "openid_consent.html", {"provider": provider})


@router.post("/authorize")
async def submit_consent(
    request: Request,
    stand_ins: AppStandIns,
    provider: Provider,
    redirect_uri: str,
    state: str,
    nonce: str,
    response_mode: str = "query",
    email: FormText = "",
    is_cancelled: Annotated[bool, Form()] = False,
) -> Response:
    fields = {"state": state}
    if is_cancelled:
        fields["error"] = CANCELLATION_ERRORS[provider]
    else:
        fields["code"] = stand_ins.openid_provider.create_code(Grant(provider, email, nonce, redirect_uri))
    if response_mode == "form_post":
        return templates.TemplateResponse(request, "openid_form_post.html", {"url": redirect_uri, "fields": fields})
    return RedirectResponse(f"{redirect_uri}?{urlencode(fields)}", status_code=303)


@router.post("/token")
async def exchange_code(
    context: AppContext,
    stand_ins: AppStandIns,
    provider: Provider,
    client_id: FormText,
    client_secret: FormText,
    code: FormText,
    redirect_uri: FormText,
) -> Response:
    if not is_client_authentic(context.settings, provider, client_id, client_secret):
        return JSONResponse({"error": "invalid_client"}, status_code=400)
    grant = stand_ins.openid_provider.redeem_code(provider, code, redirect_uri)
    if grant is None:
        return JSONResponse({"error": "invalid_grant"}, status_code=400)
    issuer = get_issuer(context.settings, provider)
    return JSONResponse(stand_ins.openid_provider.create_tokens(grant, issuer, client_id))


@router.post("/revoke")
async def revoke_token(
    context: AppContext,
    stand_ins: AppStandIns,
    provider: Provider,
    client_id: FormText,
    client_secret: FormText,
    token: FormText,
) -> Response:
    if not is_client_authentic(context.settings, provider, client_id, client_secret):
        return JSONResponse({"error": "invalid_client"}, status_code=400)
    stand_ins.openid_provider.active_refresh_tokens.discard(token)
    return Response()
