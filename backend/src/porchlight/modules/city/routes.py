from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.city import service
from porchlight.modules.city.schemas import CityLocationPage
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["city"])


@router.get("/city/locations")
async def list_city_locations(context: AppContext, viewer: CurrentMember) -> CityLocationPage:
    return await service.list_locations(context, viewer)
