"""Serves the app's fonts to the server's pages. A font host would learn each visitor's address."""

from fastapi import APIRouter
from fastapi.responses import FileResponse

from porchlight.core.context import AppContext
from porchlight.core.errors import NotFoundError

FONT_PATHS = {
    "fraunces-600": "fraunces/600SemiBold/Fraunces_600SemiBold.ttf",
    "inter-400": "inter/400Regular/Inter_400Regular.ttf",
    "inter-600": "inter/600SemiBold/Inter_600SemiBold.ttf",
}

router = APIRouter(include_in_schema=False)


@router.get("/fonts/{name}.ttf")
async def get_font(context: AppContext, name: str) -> FileResponse:
    font_directory = context.settings.font_directory
    if font_directory is None or name not in FONT_PATHS:
        raise NotFoundError("font")
    headers = {"Cache-Control": "public, max-age=604800"}
    return FileResponse(font_directory / FONT_PATHS[name], media_type="font/ttf", headers=headers)
