"""Add the house ads"""

from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

IMAGE_DIRECTORY = Path(__file__).parent.parent / "images"

# Each ad is (id, title, subtitle, destination, image file).
HOUSE_ADS = [
    ("7c1f0a52-6b0e-4f0c-9d51-0a6c2f1e0001", "Porchlight Gold", "See who likes you", "upgrade", "ad-gold.jpg"),
    ("7c1f0a52-6b0e-4f0c-9d51-0a6c2f1e0002", "Pull up a chair", "Chatrooms are free", "community", "ad-chatrooms.jpg"),
    ("7c1f0a52-6b0e-4f0c-9d51-0a6c2f1e0003", "A night on the town", "Meet in the 3D city", "upgrade", "ad-city.jpg"),
    ("7c1f0a52-6b0e-4f0c-9d51-0a6c2f1e0004", "Busy Road", "How far can you get?", "community", "ad-games.jpg"),
]

ads = sa.table(
    "ads",
    sa.column("id", sa.Uuid),
    sa.column("title", sa.Text),
    sa.column("subtitle", sa.Text),
    sa.column("destination", sa.Text),
    sa.column("image", sa.LargeBinary),
    sa.column("is_active", sa.Boolean),
    sa.column("created_at", sa.DateTime(timezone=True)),
    sa.column("updated_at", sa.DateTime(timezone=True)),
)


def upgrade() -> None:
    now = datetime.now(UTC)
    rows = [
        {
            "id": UUID(ad_id),
            "title": title,
            "subtitle": subtitle,
            "destination": destination,
            "image": (IMAGE_DIRECTORY / file_name).read_bytes(),
            "is_active": True,
            # Ads rotate in the order of their creation.
            "created_at": now - timedelta(seconds=len(HOUSE_ADS) - index),
            "updated_at": now,
        }
        for index, (ad_id, title, subtitle, destination, file_name) in enumerate(HOUSE_ADS)
    ]
    op.bulk_insert(ads, rows)


def downgrade() -> None:
    op.execute(ads.delete().where(ads.c.id.in_([UUID(ad_id) for ad_id, *_ in HOUSE_ADS])))
