import re
from dataclasses import dataclass

import httpx2

from tests.support.members import MemberClient


@dataclass
class ModeratorClient:
    """A browser that is signed in to the back office. Paths are relative to `/backoffice`."""

    member: MemberClient
    browser: httpx2.AsyncClient

    async def get(self, path="", **parameters):
        return await self.browser.get(f"/backoffice{path}", params=parameters or None)

    async def get_text(self, path="", **parameters):
        return (await self.get(path, **parameters)).raise_for_status().text

    async def submit(self, path, files=None, **fields):
        csrf_token = re.search(r'name="csrf_token" value="(\w+)"', await self.get_text("/chatrooms"))[1]
        data = {"csrf_token": csrf_token, "reason": "Breaks the rules", **fields}
        return await self.browser.post(f"/backoffice{path}", data=data, files=files)

    async def decide(self, report_id, action, **fields):
        return await self.submit(f"/reports/{report_id}", action=action, **fields)

    async def act_on(self, member, action, **fields):
        return await self.submit(f"/members/{member.user_id}", action=action, **fields)

    async def suspend(self, member, suspension_reason="harassment", **fields):
        response = await self.act_on(member, "suspend", suspension_reason=suspension_reason, **fields)
        assert response.status_code == 303
