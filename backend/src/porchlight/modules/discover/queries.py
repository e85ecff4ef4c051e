"""The search statement, whose cost follows the page size and not the number of members.

Rank is (promotion tier, `last_active_at`, `user_id`), descending. For each gender, and under a distance filter for each
nearby geohash prefix, one index scan reads a page of rows in that order. The top rows of all scans form the page.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
    LargeBinary,
    SQLColumnExpression,
    Text,
    and_,
    any_,
    bindparam,
    exists,
    func,
    literal_column,
    or_,
    select,
    true,
    tuple_,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from porchlight.core.pagination import PAGE_SIZE, AnySelect, limit_rows
from porchlight.core.subqueries import convert_to_row_filter
from porchlight.models.likes import Like
from porchlight.models.profiles import Profile
from porchlight.modules.discover.filters import FILTER_CONDITIONS
from porchlight.modules.members.cards import CARD
from porchlight.modules.visibility.queries import VIEWER_ID, is_listed
from porchlight.policies.promotions import NO_PROMOTION_TIER
from porchlight.policies.search_area import GEOHASH_ALPHABET, PREFIX_LENGTH

CURSOR_PARAMETERS = ("cursor_tier", "cursor_active_at", "cursor_user_id")

_NO_PROMOTION: ColumnElement[int] = literal_column(str(NO_PROMOTION_TIER))

_NOW = bindparam("now", type_=Profile.last_active_at.type)
_GENDERS = bindparam("genders", type_=ARRAY(Text))
_IS_UNRATED = ~exists().where(Like.from_id == VIEWER_ID, Like.to_id == Profile.user_id).correlate_except(Like)

# A row for each result of `get_cell_groups`.
_GROUPS = (
    func.unnest(
        bindparam("first_cells", type_=ARRAY(Text)),
        bindparam("last_cells", type_=ARRAY(Text)),
        bindparam("cell_masks", type_=ARRAY(LargeBinary)),
    )
    .table_valued("first_cell", "last_cell", "mask")
    .render_derived("cell_groups")
)
_HIGH_DIGIT, _LOW_DIGIT = (
    func.strpos(GEOHASH_ALPHABET, func.substr(Profile.geohash5, PREFIX_LENGTH + position, 1)) - 1 for position in (1, 2)
)
_IS_IN_GROUP = and_(
    Profile.geohash3 == func.left(_GROUPS.c.first_cell, PREFIX_LENGTH),
    # The range lets the index reject most other cells of the prefix.
    Profile.geohash5.between(_GROUPS.c.first_cell, _GROUPS.c.last_cell),
    func.get_bit(_GROUPS.c.mask, _HIGH_DIGIT * len(GEOHASH_ALPHABET) + _LOW_DIGIT) != 0,
)


@cache
def build_search_statement(parameter_names: frozenset[str], *, excludes_rated: bool) -> AnySelect:
    """Return the statement for `parameter_names`. Its rows are a card followed by its rank, and overfill a page."""
    ranks = union_all(
        _select_by_stored_tier(parameter_names, excludes_rated), _select_expired(parameter_names, excludes_rated)
    ).subquery("ranks")
    top_ranks = _limit_to_page(select(ranks)).subquery("top_ranks")
    return (
        select(CARD, top_ranks)
        .join_from(top_ranks, Profile, Profile.user_id == top_ranks.c.user_id)
        .order_by(*(column.desc() for column in top_ranks.c))
    )


def _limit_to_page(ranks: AnySelect) -> AnySelect:
    return limit_rows(ranks.order_by(*(column.desc() for column in ranks.selected_columns)), PAGE_SIZE + 1)


def _select_ranks(tier: SQLColumnExpression[int], parameter_names: frozenset[str], excludes_rated: bool) -> AnySelect:
    rank = (tier, Profile.last_active_at, Profile.user_id)
    is_eligible = and_(
        bindparam("viewer_gender", type_=Text) == any_(Profile.seeking),
        _IS_UNRATED if excludes_rated else true(),
        is_listed(VIEWER_ID),
    )
    statement: AnySelect = select(tier.label("tier"), Profile.last_active_at, Profile.user_id).where(
        Profile.user_id != VIEWER_ID,
        convert_to_row_filter(is_eligible),
        *(condition for name, condition in FILTER_CONDITIONS.items() if name in parameter_names),
    )
    if parameter_names.issuperset(CURSOR_PARAMETERS):
        stored_rank = (Profile.promotion_tier, Profile.last_active_at, Profile.user_id)
        cursor = (
            bindparam(name, type_=column.type) for name, column in zip(CURSOR_PARAMETERS, stored_rank, strict=True)
        )
        statement = statement.where(tuple_(*rank) < tuple_(*cursor))
    return statement


def _select_by_stored_tier(parameter_names: frozenset[str], excludes_rated: bool) -> AnySelect:
    """Select the members whose stored tier is current, by the index scans."""
    genders = func.unnest(_GENDERS).table_valued("gender").render_derived("genders")
    scan = _select_ranks(Profile.promotion_tier, parameter_names, excludes_rated).where(
        genders.c.gender == Profile.gender,
        or_(Profile.promotion_tier == _NO_PROMOTION, Profile.promotion_ends_at > _NOW),
    )
    sources: Any = genders
    if "cell_masks" in parameter_names:
        sources = genders.join(_GROUPS, true())
        scan = scan.where(_IS_IN_GROUP)
    else:
        # Only this scan states the predicate of `ix_profiles_rank`, so the planner cannot use it for a nearby scan.
        scan = scan.where(~Profile.hide_profile)
    scans = _limit_to_page(scan).correlate_except(Profile).lateral("scans")
    return select(scans).select_from(sources.join(scans, true()))


def _select_expired(parameter_names: frozenset[str], excludes_rated: bool) -> AnySelect:
    """Select, as unpromoted, the few members whose promotion has ended but is still stored."""
    expired_ids = select(Profile.user_id).where(Profile.promotion_ends_at <= _NOW).correlate(None)
    statement = _select_ranks(_NO_PROMOTION, parameter_names, excludes_rated).where(
        Profile.user_id == any_(func.array(expired_ids.scalar_subquery())),
        Profile.promotion_tier != _NO_PROMOTION,
        Profile.gender == any_(_GENDERS),
    )
    if "cell_masks" in parameter_names:
        statement = statement.where(select(_GROUPS).where(_IS_IN_GROUP).correlate(Profile).exists())
    return statement
