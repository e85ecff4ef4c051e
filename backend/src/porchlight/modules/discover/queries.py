"""The search statement, whose cost follows the page size and not the number of members.

Rank is (promotion tier, `last_active_at`, `user_id`), descending. For each gender, and under a distance filter for each
nearby geohash prefix, one index scan reads a page of rows in that order. The top rows of all scans form the page.
"""

from functools import cache
from typing import Any

from sqlalchemy import (
    ColumnElement,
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
from porchlight.modules.members.queries import CARD_COLUMNS
from porchlight.modules.visibility.queries import VIEWER_ID, is_listed
from porchlight.policies.promotions import NO_PROMOTION_TIER
from porchlight.policies.search_area import PREFIX_LENGTH, SUFFIX_LENGTH

CURSOR_PARAMETERS = ("cursor_tier", "cursor_active_at", "cursor_user_id")

_NO_PROMOTION: ColumnElement[int] = literal_column(str(NO_PROMOTION_TIER))

_NOW = bindparam("now", type_=Profile.last_active_at.type)
_GENDERS = bindparam("genders", type_=ARRAY(Text))
_CELL_GROUPS = bindparam("cell_groups", type_=ARRAY(Text))
_IS_UNRATED = ~exists().where(Like.from_id == VIEWER_ID, Like.to_id == Profile.user_id).correlate_except(Like)

# A row for each result of `get_cell_groups`.
_GROUPS = func.unnest(_CELL_GROUPS).table_valued("cells").render_derived("cell_groups")
_PREFIX = func.left(_GROUPS.c.cells, PREFIX_LENGTH)
_FIRST_SUFFIX = func.split_part(_GROUPS.c.cells, ",", 2)
_LAST_SUFFIX = func.right(_GROUPS.c.cells, SUFFIX_LENGTH)
_IS_IN_GROUP = and_(
    Profile.geohash3 == _PREFIX,
    # The group's first and last cell let the index reject most other cells of the prefix.
    Profile.geohash5.between(func.concat(_PREFIX, _FIRST_SUFFIX), func.concat(_PREFIX, _LAST_SUFFIX)),
    func.strpos(_GROUPS.c.cells, func.concat(",", func.right(Profile.geohash5, SUFFIX_LENGTH))) != 0,
)


@cache
def build_search_statement(parameter_names: frozenset[str], *, excludes_rated: bool) -> AnySelect:
    """Return the statement for `parameter_names`. Its rows are a profile followed by its rank, and overfill a page."""
    ranks = union_all(
        _select_by_stored_tier(parameter_names, excludes_rated), _select_expired(parameter_names, excludes_rated)
    ).subquery("ranks")
    top_ranks = _limit_to_page(select(ranks)).subquery("top_ranks")
    return (
        select(Profile, top_ranks)
        .join_from(top_ranks, Profile, Profile.user_id == top_ranks.c.user_id)
        .options(CARD_COLUMNS)
        .order_by(*(column.desc() for column in top_ranks.c))
    )


def _limit_to_page(ranks: AnySelect) -> AnySelect:
    return limit_rows(ranks.order_by(*(column.desc() for column in ranks.selected_columns)), PAGE_SIZE + 1)


def _select_ranks(tier: SQLColumnExpression[int], parameter_names: frozenset[str], excludes_rated: bool) -> AnySelect:
    rank = (tier, Profile.last_active_at, Profile.user_id)
    is_eligible = and_(
        bindparam("viewer_gender", type_=Text) == any_(Profile.seeking),
        is_listed(VIEWER_ID),
        _IS_UNRATED if excludes_rated else true(),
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
    if "cell_groups" in parameter_names:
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
    if "cell_groups" in parameter_names:
        statement = statement.where(select(_GROUPS).where(_IS_IN_GROUP).correlate(Profile).exists())
    return statement
