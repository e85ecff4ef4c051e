"""The two ends of a sign-in: the client's authorization request, and the redirect that answers it."""

from typing import Annotated, Literal
from urllib.parse import urlencode

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import Depends, Query, Request
from fastapi.responses import RedirectResponse

from porchlight.core.context import AppContext, Context
from porchlight.core.errors import FieldError, InvalidRequestError
from porchlight.modules.sign_in.schemas import AuthorizationRequest
from porchlight.policies.sign_in import CLIENT_ATTEMPT_QUOTA

BACK_OFFICE_REDIRECT_URI = "/backoffice/callback"

AuthorizationError = Literal["access_denied", "server_error", "temporarily_unavailable"]


async def get_authorization_request(
    context: AppContext, authorization: Annotated[AuthorizationRequest, Query()]
) -> AuthorizationRequest:
    if authorization.redirect_uri not in (*context.settings.app_redirect_uris, BACK_OFFICE_REDIRECT_URI):
        raise InvalidRequestError(FieldError(field="redirect_uri", reason="not one of APP_REDIRECT_URIS"))
    return authorization


AllowedAuthorization = Annotated[AuthorizationRequest, Depends(get_authorization_request)]


async def consume_client_quota(context: Context, request: Request) -> None:
    await context.rate_limiter.consume("sign_in", CLIENT_ATTEMPT_QUOTA, request.client.host if request.client else None)


def build_email_sign_in_url(redirect_uri: str, state: str, code_verifier: str) -> str:
    query = {"redirect_uri": redirect_uri, "state": state, "code_challenge": create_s256_code_challenge(code_verifier)}
    return f"/auth/email/authorize?{urlencode(query)}"


def build_success_url(authorization: AuthorizationRequest, code: str) -> str:
    return add_params_to_uri(authorization.redirect_uri, {"code": code, "state": authorization.state})


def build_error_url(authorization: AuthorizationRequest, error: AuthorizationError) -> str:
    return add_params_to_uri(authorization.redirect_uri, {"error": error, "state": authorization.state})


def build_redirect(url: str) -> RedirectResponse:
    """Return a 303. The default 307 would repeat a POST at `url`."""
    return RedirectResponse(url, status_code=303)
