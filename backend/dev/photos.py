"""Stores the illustrations in `images/` as members' photos."""

import io
from datetime import datetime
from functools import cache
from pathlib import Path
from uuid import UUID, uuid4

from PIL import Image

from porchlight.models.media import Media, MediaUsage

IMAGE_DIRECTORY = Path(__file__).parent / "images"


@cache
def load_image(name: str) -> tuple[bytes, bytes, tuple[int, int]]:
    content = (IMAGE_DIRECTORY / f"{name}.jpg").read_bytes()
    image = Image.open(io.BytesIO(content))
    size = image.size
    image.thumbnail((640, 640))
    thumbnail = io.BytesIO()
    image.save(thumbnail, "JPEG")
    return content, thumbnail.getvalue(), size


def build_photo(owner_id: UUID, name: str, usage: MediaUsage, now: datetime) -> Media:
    content, thumbnail, (width, height) = load_image(name)
    return Media(
        key=uuid4(),
        owner_id=owner_id,
        usage=usage,
        width=width,
        height=height,
        content=content,
        thumbnail=thumbnail,
        created_at=now,
    )
