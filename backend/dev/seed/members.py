import json
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from dev.members import MemberTemplate, create_member
from dev.stand_ins import StandIns
from porchlight.core.context import Context

MEMBERS_PATH = Path(__file__).parent / "members.json"
DAYS_PER_YEAR = 365.25

TEST_LOGINS = {
    "daniel@example.com": "Daniel (free)",
    "hannah@example.com": "Hannah (Gold)",
    "margaret@example.com": "Margaret (moderator)",
}


async def seed_members(context: Context, stand_ins: StandIns) -> dict[str, UUID]:
    user_ids = {}
    for index, fields in enumerate(json.loads(MEMBERS_PATH.read_text(encoding="utf-8"))):
        name = fields["displayName"]
        age_days = fields.pop("age") * DAYS_PER_YEAR + 30 + 7 * index
        template = MemberTemplate(
            birth_date=context.now().date() - timedelta(days=age_days),
            email=f"{name.lower()}@example.com",
            inactive_minutes=10 * index**2,
            **fields,
        )
        user_ids[name] = await create_member(context, stand_ins, template)
    return user_ids
