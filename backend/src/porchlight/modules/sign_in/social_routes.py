from typing import Annotated

from fastapi import APIRouter, Form, Query, Request, Response

from porchlight.core.context import AppContext, Context
from porchlight.core.errors import LimitError
from porchlight.core.pages import render_page
from porchlight.modules.sign_in import social
from porchlight.modules.sign_in.authorization import (
    AllowedAuthorization,
    build_error_url,
    build_redirect,
    consume_client_quota,
)
from porchlight.modules.sign_in.schemas import ProviderResponse
from porchlight.policies.sign_in import Provider

router = APIRouter(prefix="/auth/{provider}")


def get_callback_url(context: Context, request: Request, provider: Provider) -> str:
    base_url = str(context.settings.public_url or request.base_url).rstrip("/")
    return f"{base_url}/auth/{provider}/callback"


async def finish_attempt(
    context: Context, request: Request, provider: Provider, response: ProviderResponse
) -> Response:
    url = await social.finish_attempt(context, provider, response, get_callback_url(context, request, provider))
    return build_redirect(url) if url else render_page(request, "sign_in/expired.html", {}, status_code=400)


@router.get("/authorize", status_code=303, response_class=Response)
async def start_sign_in(
    context: AppContext, request: Request, provider: Provider, authorization: AllowedAuthorization
) -> Response:
    """Open this in a browser. It ends at `redirect_uri`, with `state` and either a one-time `code` or an `error`."""
    try:
        await consume_client_quota(context, request)
    except LimitError:
        return build_redirect(build_error_url(authorization, "temporarily_unavailable"))
    callback_url = get_callback_url(context, request, provider)
    return build_redirect(await social.start_attempt(context, provider, authorization, callback_url))


@router.get("/callback", include_in_schema=False)
async def receive_query_response(
    context: AppContext, request: Request, provider: Provider, response: Annotated[ProviderResponse, Query()]
) -> Response:
    return await finish_attempt(context, request, provider, response)


@router.post("/callback", include_in_schema=False)
async def receive_form_response(
    context: AppContext, request: Request, provider: Provider, response: Annotated[ProviderResponse, Form()]
) -> Response:
    return await finish_attempt(context, request, provider, response)
