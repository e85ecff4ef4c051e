"""Conditions that keep a statement's cost at that of the rows within its LIMIT."""

from typing import Any

from sqlalchemy import ColumnElement, Select, case, literal_column, select, true
from sqlalchemy.orm import DeclarativeBase


def convert_to_row_filter(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Return `condition` in a form that the planner tests row by row and expects nearly every row to pass.

    Its subqueries could otherwise become joins, which lose the order of the index and read every row.
    """
    return case((condition, true())).is_not(None)


def has_row_by_lookup(statement: Select[Any]) -> ColumnElement[bool]:
    """Return an EXISTS over `statement` that runs as one index lookup for each row of the enclosing statement.

    Without `OFFSET 0` the planner can hash every candidate row instead, because it ignores the enclosing LIMIT.
    """
    return statement.offset(literal_column("0")).exists()


def exists_by_lookup(table: type[DeclarativeBase], *conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    return has_row_by_lookup(select(1).where(*conditions).correlate_except(table))
