from datetime import datetime
from uuid import UUID

from porchlight.core.context import Context
from porchlight.core.pagination import PAGE_SIZE
from porchlight.modules.discover.filters import build_parameters
from porchlight.modules.discover.queries import CURSOR_PARAMETERS, build_search_statement
from porchlight.modules.discover.schemas import SearchRequest, SearchResult, SearchResultPage
from porchlight.modules.members.account import Member, require_upgrade
from porchlight.modules.members.schemas import build_profile_card
from porchlight.policies.promotions import PROMOTION_TIERS, PromotionKind
from porchlight.policies.request_limits import SEARCH_PAGE_QUOTAS

LIST_NAME = "search"
SPOTLIGHT_TIER = PROMOTION_TIERS[PromotionKind.SPOTLIGHT]


async def search_members(
    context: Context, viewer: Member, request: SearchRequest, *, excludes_rated: bool
) -> SearchResultPage:
    if request.is_advanced:
        require_upgrade(viewer, "advanced search")
    for quota in SEARCH_PAGE_QUOTAS:
        await context.rate_limiter.consume("search_page", quota, viewer.id)
    now = context.now()
    parameters = build_parameters(viewer, request, now)
    if request.cursor is not None:
        rank = context.paginator.decode_cursor(LIST_NAME, request.cursor, (int, datetime, UUID))
        parameters.update(zip(CURSOR_PARAMETERS, rank, strict=True))
    statement = build_search_statement(frozenset(parameters), excludes_rated=excludes_rated)
    async with context.database.read() as session:
        rows = (await session.execute(statement, parameters)).all()
    items = [
        SearchResult(
            profile=build_profile_card(profile, viewer.profile.geohash5, now), is_spotlight=tier == SPOTLIGHT_TIER
        )
        for profile, tier, *_ in rows[:PAGE_SIZE]
    ]
    has_next_page = len(rows) > PAGE_SIZE
    next_cursor = context.paginator.encode_cursor(LIST_NAME, rows[PAGE_SIZE - 1][1:]) if has_next_page else None
    return SearchResultPage(items=items, next_cursor=next_cursor)
