from fastapi import APIRouter

from porchlight.core.context import AppContext
from porchlight.modules.reports import service
from porchlight.modules.reports.schemas import ReportCreate, ReportReceipt
from porchlight.modules.sessions.dependencies import CurrentMember

router = APIRouter(tags=["reports"])


@router.post("/reports")
async def create_report(context: AppContext, viewer: CurrentMember, body: ReportCreate) -> ReportReceipt:
    return await service.create_report(context, viewer, body)
