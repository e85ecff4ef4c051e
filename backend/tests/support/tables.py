from sqlalchemy import Text, cast, literal_column, select

from porchlight.models.base import Base


def list_user_references():
    """Return every column that refers to a user, as `table.column`."""
    return {
        f"{table.name}.{key.parent.name}"
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if key.target_fullname == "users.id"
    }


async def find_tables_containing(context, value):
    """Return the names of the tables in which any column of any row contains the text `value`."""
    table_names = set()
    async with context.database.read() as session:
        for table in Base.metadata.sorted_tables:
            is_match = cast(literal_column(table.name), Text).contains(value, autoescape=True)
            if await session.scalar(select(select(table).where(is_match).exists())):
                table_names.add(table.name)
    return table_names
