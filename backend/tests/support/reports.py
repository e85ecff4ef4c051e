from uuid import UUID

from porchlight.models.reports import Report


async def send_report(reporter, target_type, target_id, reason="other", note=""):
    body = {"targetType": target_type, "targetId": target_id, "reason": reason, "note": note}
    return await reporter.client.post("/reports", json=body)


async def create_report(reporter, target_type, target_id, reason="other", note=""):
    """Return the id of the new report."""
    return (await send_report(reporter, target_type, target_id, reason, note)).raise_for_status().json()["id"]


async def create_reports(create_member, target_type, target_id, count=3):
    """Report a target as `count` new members, and return the ids of the reports."""
    return [await create_report(await create_member(), target_type, target_id) for _ in range(count)]


async def get_report(context, report_id):
    async with context.database.read() as session:
        return await session.get_one(Report, UUID(report_id))
