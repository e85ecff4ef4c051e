"""The ads editor."""

from typing import Annotated
from uuid import UUID

from fastapi import Request, Response
from pydantic import AnyUrl, Field, UrlConstraints, ValidationInfo, field_serializer, field_validator
from sqlalchemy import select
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from porchlight.backoffice.forms import FormState, read_form
from porchlight.backoffice.pages import create_moderator_router, redirect_to, render_backoffice_page
from porchlight.backoffice.records import get_or_create_record, load_form_values, save_record
from porchlight.backoffice.session import CurrentModerator
from porchlight.core.context import AppContext
from porchlight.core.errors import ApiError, NotFoundError
from porchlight.core.responses import JpegResponse
from porchlight.core.schemas import Text
from porchlight.models.ads import Ad
from porchlight.models.moderation import AuditAction
from porchlight.modules.media.renditions import create_renditions
from porchlight.modules.moderation.decisions import Decision
from porchlight.policies.ads import MAX_AD_SUBTITLE_LENGTH, MAX_AD_TITLE_LENGTH, AdDestination
from porchlight.policies.media import MAX_UPLOAD_BYTES
from porchlight.policies.request_limits import MAX_JSON_BODY_BYTES

router = create_moderator_router()

HttpsUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["https"], host_required=True)]


class AdForm(Decision):
    title: Annotated[Text, Field(min_length=1, max_length=MAX_AD_TITLE_LENGTH)]
    subtitle: Annotated[Text, Field(min_length=1, max_length=MAX_AD_SUBTITLE_LENGTH)]
    destination: AdDestination
    link_url: HttpsUrl | None = Field(default=None, validate_default=True)
    is_active: bool = False

    @field_validator("link_url")
    @classmethod
    def check_link_url(cls, link_url: AnyUrl | None, info: ValidationInfo) -> AnyUrl | None:
        if info.data.get("destination") is not AdDestination.LINK:
            return None
        if link_url is None:
            raise ValueError("A link needs a web address.")
        return link_url

    @field_serializer("link_url", when_used="unless-none")
    def serialize_link_url(self, link_url: AnyUrl) -> str:
        return str(link_url)


def _render_editor(request: Request, ad_id: UUID | None, form: FormState) -> Response:
    return render_backoffice_page(request, "ad.html", form=form, ad_id=ad_id, destinations=AdDestination)


async def _read_image(request: Request, form: FormState, *, is_required: bool) -> bytes | None:
    """Return the uploaded image as a JPEG, or None if there is none or it is invalid."""
    upload = (await request.form()).get("image")
    data = await upload.read() if isinstance(upload, UploadFile) else b""
    if not data:
        if is_required:
            form.add_error("image", "Choose an image.")
        return None
    try:
        return (await run_in_threadpool(create_renditions, data)).thumbnail
    except ApiError:
        form.add_error("image", "We couldn’t read that image. Choose a JPEG, PNG or WebP file.")
        return None


@router.get("/ads")
async def list_ads(context: AppContext, request: Request) -> Response:
    async with context.database.read() as session:
        ads = (await session.scalars(select(Ad).order_by(Ad.is_active.desc(), Ad.created_at, Ad.id))).all()
    return render_backoffice_page(request, "ads.html", ads=ads)


@router.get("/ads/editor")
async def show_ad_editor(context: AppContext, request: Request, ad_id: UUID | None = None) -> Response:
    return _render_editor(request, ad_id, await load_form_values(context, Ad, ad_id, AdForm))


@router.post("/ads/editor", max_body_size=MAX_UPLOAD_BYTES + MAX_JSON_BODY_BYTES)
async def save_ad(
    context: AppContext, request: Request, moderator: CurrentModerator, ad_id: UUID | None = None
) -> Response:
    form = await read_form(request)
    fields = form.validate(AdForm)
    image = await _read_image(request, form, is_required=ad_id is None)
    if fields is None or form.errors:
        if image is not None:
            form.add_error("image", "Choose the image again. Browsers don’t keep it.")
        return _render_editor(request, ad_id, form)
    now = context.now()
    async with context.database.begin() as session:
        ad = await get_or_create_record(session, Ad, ad_id)
        if ad_id is None:
            ad.created_at = now
        if image is not None:
            ad.image = image
        ad.updated_at = now
        save_record(session, ad, fields, moderator, AuditAction.SAVE_AD, fields.title, now)
    return redirect_to("/ads", done=AuditAction.SAVE_AD)


@router.get("/ads/{ad_id}/image")
async def get_ad_image(context: AppContext, ad_id: UUID) -> Response:
    async with context.database.read() as session:
        image = await session.scalar(select(Ad.image).where(Ad.id == ad_id))
    if image is None:
        raise NotFoundError("ad")
    return JpegResponse(image)
