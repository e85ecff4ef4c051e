from uuid import UUID

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.core.errors import NotFoundError
from porchlight.models.ads import Ad
from porchlight.modules.ads.schemas import AdCard, AdPage
from porchlight.modules.members.account import Member


async def list_ads(context: Context, viewer: Member) -> AdPage:
    if viewer.is_upgraded:
        return AdPage(items=[], next_cursor=None)
    async with context.database.read() as session:
        ads = await session.scalars(select(Ad).where(Ad.is_active).order_by(Ad.created_at, Ad.id))
        return AdPage(items=[AdCard.model_validate(ad) for ad in ads], next_cursor=None)


async def get_ad_image(context: Context, ad_id: UUID) -> bytes:
    async with context.database.read() as session:
        image = await session.scalar(select(Ad.image).where(Ad.id == ad_id, Ad.is_active))
    if image is None:
        raise NotFoundError("ad")
    return image
