"""These fail when a new table refers to users and deletion or export does not handle it."""

from sqlalchemy import Table
from sqlalchemy.sql.visitors import iterate

from porchlight.modules.personal_data.deletion import DELETED_REFERENCES, RETAINED_REFERENCES
from porchlight.modules.personal_data.export import LIST_SECTIONS, OBJECT_SECTIONS
from tests.support.tables import list_user_references

UNEXPORTED_TABLES = {
    # Moderation records, which are about other members too.
    "audit_entries",
    "retained_identities",
    "scam_warnings",
    # Rows that last only as long as a socket.
    "city_presences",
    "room_presences",
    # The member's side of it is `participants`.
    "conversations",
}


def test_deletion_classifies_every_reference_to_a_user():
    columns = [*DELETED_REFERENCES, *RETAINED_REFERENCES]

    assert sorted(f"{column.table.name}.{column.name}" for column in columns) == sorted(list_user_references())


def test_export_covers_every_table_that_refers_to_a_user():
    statements = [*OBJECT_SECTIONS.values(), *LIST_SECTIONS.values()]
    elements = [element for statement in statements for element in iterate(statement)]
    exported_tables = {element.name for element in elements if isinstance(element, Table)}
    referring_tables = {reference.split(".")[0] for reference in list_user_references()}

    assert referring_tables - exported_tables == UNEXPORTED_TABLES
