from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.discover import service
from porchlight.modules.discover.schemas import SearchRequest, SearchResultPage
from porchlight.modules.privacy.dependencies import BrowsingMember

router = APIRouter(tags=["discover"])


@router.post("/discover/search")
async def search_members(
    context: AppContext, viewer: BrowsingMember, body: SearchRequest | None = None
) -> SearchResultPage:
    """Spotlight first, then Boost, then the most recently active. Ranks can move, so pages can overlap."""
    return await service.search_members(context, viewer, body or SearchRequest(), excludes_rated=False)


@router.post("/swipe/candidates")
async def list_swipe_candidates(
    context: AppContext, viewer: BrowsingMember, body: SearchRequest | None = None
) -> SearchResultPage:
    """The results of Discover, less the members whom the viewer has rated."""
    return await service.search_members(context, viewer, body or SearchRequest(), excludes_rated=True)
