"""The pages of e-mail sign-in. Every form repeats the authorization request in its query, so no cookie is needed."""

import math
from datetime import datetime
from typing import Annotated, Literal

import structlog
from email_validator import EmailNotValidError
from fastapi import APIRouter, Form, Request, Response

from porchlight.core.context import AppContext
from porchlight.core.errors import LimitError
from porchlight.core.mail import MailDeliveryError
from porchlight.core.pages import render_page
from porchlight.modules.sign_in import email_codes
from porchlight.modules.sign_in.authorization import (
    AllowedAuthorization,
    build_error_url,
    build_redirect,
    build_success_url,
    consume_client_quota,
)
from porchlight.modules.sign_in.email_codes import CodeRefusal
from porchlight.modules.sign_in.schemas import AuthorizationRequest
from porchlight.policies.quotas import HOUR, MINUTE
from porchlight.policies.sign_in import EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME, normalize_address

Step = Literal["address", "code"]
FormText = Annotated[str, Form()]

INVALID_ADDRESS_TEXT = "Enter a full email address, like name@example.com."
MAIL_FAILURE_TEXT = "We couldn’t send the email just now. Please try again."
REFUSAL_TEXTS = {
    CodeRefusal.MALFORMED: f"Enter all {EMAIL_CODE_LENGTH} digits of the code.",
    CodeRefusal.WRONG: "That code didn’t work. Check it and try again.",
    CodeRefusal.WRONG_AFTER_REPLACEMENT: "That code didn’t work. Use the one in our newest email.",
    CodeRefusal.EXPIRED_OR_USED: "That code has expired or was already used. Send a new code.",
    CodeRefusal.TRIES_EXHAUSTED: "That’s too many tries for this code. Send a new code.",
}

logger = structlog.get_logger()
router = APIRouter(prefix="/auth/email", include_in_schema=False)


def format_limit_text(error: LimitError, now: datetime) -> str:
    remaining_time = (error.body.details.available_at or now) - now
    if remaining_time > HOUR:
        return f"That’s too many tries. Try again in {math.ceil(remaining_time / HOUR)} hours."
    if remaining_time > MINUTE:
        return f"That’s too many tries. Try again in {math.ceil(remaining_time / MINUTE)} minutes."
    return "That’s too many tries. Try again in a minute."


def render_step(
    request: Request,
    authorization: AuthorizationRequest,
    step: Step,
    *,
    address: str = "",
    code: str = "",
    error: str | None = None,
    is_replacement: bool = False,
    status_code: int = 200,
) -> Response:
    values = {
        "query": authorization.model_dump(),
        "cancel_url": build_error_url(authorization, "access_denied"),
        "code_length": EMAIL_CODE_LENGTH,
        "lifetime_minutes": EMAIL_CODE_LIFETIME // MINUTE,
        "address": address,
        "code": code,
        "error": error,
        "is_replacement": is_replacement,
    }
    return render_page(request, f"sign_in/{step}.html", values, status_code)


@router.get("/authorize")
async def show_current_step(context: AppContext, request: Request, authorization: AllowedAuthorization) -> Response:
    """An attempt that has a pending code resumes at the code step."""
    pending_code = await email_codes.get_pending_code(context, authorization.code_challenge)
    if pending_code is None:
        return render_step(request, authorization, "address")
    return render_step(
        request, authorization, "code", address=pending_code.address, is_replacement=pending_code.is_replacement
    )


@router.post("/send")
async def send_code(
    context: AppContext,
    request: Request,
    authorization: AllowedAuthorization,
    address: FormText = "",
    step: Annotated[Step, Form()] = "address",
) -> Response:
    try:
        normalized_address = normalize_address(address)
        await consume_client_quota(context, request)
        await email_codes.send_code(context, authorization.code_challenge, normalized_address)
    except EmailNotValidError:
        status_code, error = 422, INVALID_ADDRESS_TEXT
    except LimitError as limit_error:
        status_code, error = 429, format_limit_text(limit_error, context.now())
    except MailDeliveryError as delivery_error:
        logger.error("mail_delivery_failed", exc_info=delivery_error.__cause__)
        status_code, error = 503, MAIL_FAILURE_TEXT
    else:
        return build_redirect(f"/auth/email/authorize?{request.url.query}")
    return render_step(request, authorization, step, address=address, error=error, status_code=status_code)


@router.post("/verify")
async def verify_code(
    context: AppContext,
    request: Request,
    authorization: AllowedAuthorization,
    address: FormText = "",
    code: FormText = "",
) -> Response:
    """`address` is only shown again. The code proves the address that it was sent to."""
    try:
        result = await email_codes.verify_code(context, authorization.code_challenge, code)
    except LimitError as limit_error:
        status_code, error = 429, format_limit_text(limit_error, context.now())
    else:
        if not isinstance(result, CodeRefusal):
            return build_redirect(build_success_url(authorization, result))
        status_code, error = 422, REFUSAL_TEXTS[result]
    return render_step(request, authorization, "code", address=address, code=code, error=error, status_code=status_code)


@router.post("/restart")
async def change_address(
    context: AppContext, request: Request, authorization: AllowedAuthorization, address: FormText = ""
) -> Response:
    await email_codes.discard_code(context, authorization.code_challenge)
    return render_step(request, authorization, "address", address=address)
