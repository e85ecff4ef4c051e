"""Renders the server's HTML pages: sign-in and the back office."""

from pathlib import Path
from typing import Any

from fastapi import Request, Response
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, PackageLoader, StrictUndefined

STATIC_DIRECTORY = Path(__file__).parent.parent / "static"

# `form-action` would block the redirect to the app, and an opener policy would detach a pop-up from its opener.
PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; object-src 'none'; base-uri 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "same-origin",
    "X-Robots-Tag": "noindex",
}

templates = Jinja2Templates(
    env=Environment(loader=PackageLoader("porchlight"), autoescape=True, undefined=StrictUndefined, trim_blocks=True)
)


def render_page(request: Request, name: str, values: dict[str, Any], status_code: int = 200) -> Response:
    return templates.TemplateResponse(request, name, values, status_code=status_code, headers=PAGE_HEADERS)
