from enum import StrEnum, auto
from uuid import UUID

from porchlight.core.schemas import ApiModel


class MediaSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class UploadedMedia(ApiModel):
    key: UUID
    width: int
    height: int
