"""Streams an export as a ZIP file, with one photo in memory at a time."""

import io
from collections.abc import AsyncIterator
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.models.media import Media


class ChunkBuffer(io.RawIOBase):
    """A stream that is not seekable, so `ZipFile` never rewrites bytes that were already sent."""

    def __init__(self) -> None:
        self._chunks: list[bytes] = []

    def write(self, data: Any) -> int:
        self._chunks.append(bytes(data))
        return len(data)

    def take_bytes(self) -> bytes:
        chunks, self._chunks = self._chunks, []
        return b"".join(chunks)


async def stream_archive(context: Context, export: dict[str, Any]) -> AsyncIterator[bytes]:
    buffer = ChunkBuffer()
    with ZipFile(buffer, "w") as archive:
        archive.writestr("data.json", to_json(export, indent=2), ZIP_DEFLATED)
        for photo in export["photos"]:
            async with context.database.read() as session:
                content = await session.scalar(select(Media.content).where(Media.key == photo["key"]))
            if content is not None:
                archive.writestr(f"photos/{photo['key']}.jpg", content)
                yield buffer.take_bytes()
    yield buffer.take_bytes()
