"""Exact totals over the rows of a viewer's list, without the members whom the viewer may not see."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, literal_column, select, union_all
from sqlalchemy.orm import InstrumentedAttribute

from porchlight.core.subqueries import convert_to_row_filter
from porchlight.modules.visibility.queries import VIEWER_ID, ExcludedIds, is_absent

# At about this length, a lookup for each row costs as much as reading all excluded ids of a million members once.
LONG_LIST_ROW_COUNT = 300


def is_absent_in_bulk(member_id: InstrumentedAttribute[UUID], excluded_ids: ExcludedIds) -> ColumnElement[bool]:
    """`is_absent` as a single anti-join, which hashes `excluded_ids` once if the planner expects many rows."""
    ids = union_all(*excluded_ids.for_viewer, *excluded_ids.for_everyone).subquery()
    return ~exists().where(ids.c[0] == member_id).correlate_except(ids)


def select_total(
    total: ColumnElement[Any],
    *conditions: ColumnElement[bool],
    owner_id: InstrumentedAttribute[UUID],
    member_id: InstrumentedAttribute[UUID],
    excluded_ids: ExcludedIds,
) -> Select[int]:
    """Select the aggregate `total` of the rows whose `owner_id` is the viewer and whose `member_id` is not excluded.

    One generic plan cannot suit lists of 10 and of 10,000 rows, so the statement holds a plan for each and runs one.
    """
    is_owned = owner_id == VIEWER_ID
    # The planner expects a few rows for the equality, and 0.5% of the table for this equivalent range.
    is_owned_in_bulk = owner_id.between(VIEWER_ID, VIEWER_ID)
    totals = select(total).where(*conditions)
    short_list_total = totals.where(is_owned, convert_to_row_filter(is_absent(member_id, excluded_ids)))
    long_list_total = totals.where(is_owned_in_bulk, is_absent_in_bulk(member_id, excluded_ids))
    is_long = select(1).where(*conditions, is_owned).offset(literal_column(str(LONG_LIST_ROW_COUNT))).exists()
    return select(case((is_long, long_list_total.scalar_subquery()), else_=short_list_total.scalar_subquery()))
