from typing import Annotated
from uuid import UUID

from fastapi import Path

UserIdPath = Annotated[UUID, Path(alias="userId")]
