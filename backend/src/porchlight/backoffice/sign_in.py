"""Signs a moderator in through the members' e-mail pages, as one more client of their authorization flow."""

import secrets

from fastapi import APIRouter, Request, Response
from fastapi.responses import RedirectResponse

from porchlight.backoffice.pages import SIGN_IN_PATH, PageRoute, redirect_to, render_backoffice_page
from porchlight.backoffice.session import ROOT_PATH, CurrentModerator, end_session, set_cookie, start_session
from porchlight.core.context import AppContext
from porchlight.core.errors import ApiError, ErrorCode
from porchlight.modules.sign_in.authorization import BACK_OFFICE_REDIRECT_URI, build_email_sign_in_url
from porchlight.modules.sign_in.queries import find_user, redeem_authorization_code
from porchlight.policies.sign_in import MODERATOR_ATTEMPT_LIFETIME

ATTEMPT_COOKIE = "backoffice_sign_in"

router = APIRouter(prefix=ROOT_PATH, route_class=PageRoute)


@router.get("/sign-in")
async def show_sign_in(request: Request) -> Response:
    return render_backoffice_page(request, "sign_in.html")


@router.get("/sign-in/email")
async def start_sign_in(context: AppContext, request: Request) -> Response:
    state, verifier = secrets.token_urlsafe(), secrets.token_urlsafe(48)
    response = RedirectResponse(build_email_sign_in_url(BACK_OFFICE_REDIRECT_URI, state, verifier), 303)
    set_cookie(context, request, response, ATTEMPT_COOKIE, f"{state}.{verifier}", MODERATOR_ATTEMPT_LIFETIME)
    return response


@router.get("/callback")
async def complete_sign_in(context: AppContext, request: Request, code: str = "", state: str = "") -> Response:
    expected_state, _, verifier = request.cookies.get(ATTEMPT_COOKIE, "").partition(".")
    if not code or not verifier or state != expected_state:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, f"code is missing or state does not match {ATTEMPT_COOKIE}")
    async with context.database.begin() as session:
        identity = await redeem_authorization_code(session, context.settings, code, verifier, context.now())
        user = await find_user(session, identity)
    if user is None:
        raise ApiError(403, ErrorCode.MODERATOR_REQUIRED, "identity belongs to no user")
    response = redirect_to()
    response.delete_cookie(ATTEMPT_COOKIE, path=ROOT_PATH)
    await start_session(context, request, response, user.id)
    return response


@router.post("/sign-out")
async def sign_out(context: AppContext, moderator: CurrentModerator) -> Response:
    response = RedirectResponse(SIGN_IN_PATH, 303)
    await end_session(context, response, moderator)
    return response
