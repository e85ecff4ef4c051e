from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from porchlight.core.context import Context
from porchlight.models.conversations import Message
from porchlight.models.reports import Report
from porchlight.modules.members.account import require_member
from porchlight.modules.members.queries import get_account
from porchlight.modules.reports.schemas import ReportCreate
from porchlight.modules.reports.service import create_report
from porchlight.policies.moderation import ReportReason, ReportTargetType

PROFILE, PHOTO, MESSAGE = ReportTargetType.PROFILE, ReportTargetType.PHOTO, ReportTargetType.MESSAGE

# Each report is (reporter, reported member, target type, reason, hours ago, note).
REPORTS = [
    ("Daniel", "Vanessa", MESSAGE, ReportReason.SPAM_SCAM, 28, "Asked me to wire her money in her second message."),
    ("Thomas", "Vanessa", PROFILE, ReportReason.FAKE_PROFILE, 20, "Says she’s overseas and won’t take a call."),
    ("Walter", "Vanessa", PROFILE, ReportReason.SPAM_SCAM, 9, "Wanted gift cards for a plane ticket."),
    ("Simone", "Tyler", PROFILE, ReportReason.UNDERAGE, 3, "He told me he’s still in high school."),
    ("Brooke", "Boone", PHOTO, ReportReason.FAKE_PROFILE, 14, "This is a stock picture. It isn’t his."),
    ("Teresa", "Boone", PHOTO, ReportReason.OTHER, 11, ""),
    ("Claire", "Boone", PHOTO, ReportReason.FAKE_PROFILE, 6, "I’ve seen this on a calendar."),
    ("Priya", "Garrett", PROFILE, ReportReason.HARASSMENT, 50, "Kept following me from room to room."),
]  # fmt: skip


async def find_target_id(context: Context, author_id: UUID, target_type: ReportTargetType) -> UUID | None:
    """Return the author's profile, last photo or newest message."""
    async with context.database.read() as session:
        if target_type is PHOTO:
            return require_member(await get_account(session, author_id, context.now())).profile.photo_keys[-1]
        if target_type is MESSAGE:
            messages = select(Message.id).where(Message.sender_id == author_id, Message.body.contains("wire me"))
            return await session.scalar(messages)
    return author_id


async def seed_reports(context: Context, user_ids: dict[str, UUID]) -> None:
    for reporter_name, author_name, target_type, reason, age_hours, note in REPORTS:
        target_id = await find_target_id(context, user_ids[author_name], target_type)
        async with context.database.read() as session:
            reporter = require_member(await get_account(session, user_ids[reporter_name], context.now()))
        request = ReportCreate(target_type=target_type, target_id=target_id, reason=reason, note=note)
        receipt = await create_report(context, reporter, request)
        created_at = context.now() - timedelta(hours=age_hours)
        async with context.database.begin() as session:
            await session.execute(update(Report).where(Report.id == receipt.id).values(created_at=created_at))
