"""Renders the back office's pages, and its errors as pages."""

from collections.abc import Callable, Coroutine
from typing import Any
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from fastapi.routing import APIRoute
from starlette.exceptions import HTTPException

from porchlight.backoffice import labels
from porchlight.backoffice.forms import FormState
from porchlight.backoffice.session import ROOT_PATH, get_moderator
from porchlight.core.error_handlers import convert_exception
from porchlight.core.errors import ApiError
from porchlight.core.pages import render_page, templates
from porchlight.models.moderation import AuditAction

SIGN_IN_PATH = f"{ROOT_PATH}/sign-in"
# Stricter than the sign-in pages: the back office runs no script and submits forms only to itself.
SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; frame-ancestors 'none'; base-uri 'none'"
    ),
    "Cross-Origin-Resource-Policy": "same-origin",
}

templates.env.filters.update(
    label=labels.get_label, counted=labels.format_count, time=labels.format_time, elapsed=labels.format_elapsed_time
)


def render_backoffice_page(request: Request, name: str, *, form: FormState | None = None, **values: object) -> Response:
    """Render the template `name`. A `form` with errors makes the response a refusal."""
    form = form or FormState()
    layout_values = {
        "moderator": getattr(request.state, "moderator", None),
        "now": request.app.state.context.now(),
        "notice": labels.NOTICES.get(request.query_params.get("done", "")),
        "form": form,
        "blank_form": FormState(),
    }
    return render_page(request, f"backoffice/{name}", layout_values | values, form.status_code)


def redirect_to(path: str = "", *, done: AuditAction | None = None) -> Response:
    """Redirect to `path` within the back office. The page there confirms the action `done`."""
    query = f"?{urlencode({'done': done})}" if done else ""
    return RedirectResponse(f"{ROOT_PATH}{path}{query}", 303)


def render_error(request: Request, error: ApiError) -> Response:
    if error.status_code == 401:
        return RedirectResponse(SIGN_IN_PATH, 303)
    text = labels.ERROR_TEXTS.get(error.body.code, labels.FALLBACK_ERROR_TEXT)
    response = render_backoffice_page(request, "error.html", text=text)
    response.status_code = error.status_code
    return response


class PageRoute(APIRoute):
    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except (ApiError, RequestValidationError, HTTPException) as exception:
                response = render_error(request, convert_exception(exception))
            response.headers.update(SECURITY_HEADERS)
            return response

        return handle_page_request


def create_moderator_router() -> APIRouter:
    """Return a router whose every route requires a moderator."""
    return APIRouter(prefix=ROOT_PATH, route_class=PageRoute, dependencies=[Depends(get_moderator)])
