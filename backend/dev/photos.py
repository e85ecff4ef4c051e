"""Stores the illustrations in `images/` as members' photos."""

from datetime import datetime
from functools import cache
from pathlib import Path
from uuid import UUID

from porchlight.models.media import Media, MediaUsage
from porchlight.modules.media.queries import build_media
from porchlight.modules.media.renditions import Renditions, create_renditions

IMAGE_DIRECTORY = Path(__file__).parent / "images"


@cache
def load_renditions(name: str) -> Renditions:
    return create_renditions((IMAGE_DIRECTORY / f"{name}.jpg").read_bytes())


def build_photo(owner_id: UUID, name: str, usage: MediaUsage, now: datetime) -> Media:
    return build_media(owner_id, load_renditions(name), usage, now)
