"""Add the chatrooms"""

from uuid import uuid4

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

ROOMS = [
    ("front_porch", "Front Porch", "Come and say hello"),
    ("great_outdoors", "Great Outdoors", "Trails and campfires"),
    ("faith_and_family", "Faith & Family", "What matters most"),
    ("liberty_hall", "Liberty Hall", "Ideas and current events"),
    ("supper_club", "Supper Club", "Recipes worth sharing"),
    ("game_day", "Game Day", "Scores and tailgates"),
    ("book_club", "Book Club", "What are you reading?"),
    ("over_fifty", "Over Fifty", "The best is yet to come"),
]

chatrooms = sa.table(
    "chatrooms",
    sa.column("id", sa.Uuid),
    sa.column("banner", sa.Text),
    sa.column("name", sa.Text),
    sa.column("topic", sa.Text),
    sa.column("sort_index", sa.Integer),
    sa.column("is_active", sa.Boolean),
)


def upgrade() -> None:
    rows = [
        {"id": uuid4(), "banner": banner, "name": name, "topic": topic, "sort_index": index, "is_active": True}
        for index, (banner, name, topic) in enumerate(ROOMS)
    ]
    op.bulk_insert(chatrooms, rows)


def downgrade() -> None:
    for table_name in ("room_presences", "room_messages", "chatrooms"):
        op.execute(sa.table(table_name).delete())
