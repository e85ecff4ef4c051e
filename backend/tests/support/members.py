from dataclasses import dataclass, field
from uuid import uuid4

import httpx2

from tests.support.sockets import Socket

# A valid body of `PUT /me/profile`, except for `photoKeys`.
PROFILE_FIELDS = {
    "displayName": "Daniel",
    "birthDate": "1994-05-15",
    "gender": "man",
    "seeking": ["woman"],
    "leaning": "conservative",
    "religion": "catholic",
    "education": "bachelor",
    "hobbies": ["hiking"],
    "bio": "Builds bookshelves.",
}


def create_client(server_url, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    # The server speaks plain HTTP, and loading certificates would take longer than most tests.
    return httpx2.AsyncClient(base_url=server_url, headers=headers, verify=False, trust_env=False, timeout=30)


@dataclass
class MemberClient:
    """A signed-in member, as a client of the running server."""

    user_id: str
    token: str
    server_url: str
    client: httpx2.AsyncClient
    sockets: list[Socket] = field(default_factory=list)

    @classmethod
    def open(cls, server_url, user_id, token):
        return cls(user_id, token, server_url, create_client(server_url, token))

    async def connect(self):
        """Open one more authenticated socket."""
        socket = await Socket.open(self.server_url)
        self.sockets.append(socket)
        await socket.authenticate(self.token)
        return socket

    async def get_socket(self):
        return self.sockets[-1] if self.sockets else await self.connect()

    async def sign_in_again(self):
        """Replace a revoked token with a new one, and discard the closed sockets."""
        response = await self.client.post("/dev/sessions", json={"userId": self.user_id})
        self.token = response.raise_for_status().json()["token"]
        self.client.headers["Authorization"] = f"Bearer {self.token}"
        self.sockets.clear()

    async def get_me(self):
        return (await self.client.get("/me")).raise_for_status().json()

    async def get_profile(self):
        return (await self.get_me())["profile"]

    async def get_photo_key(self):
        return (await self.get_profile())["photoKeys"][0]

    async def delete_account(self):
        assert (await self.client.delete("/me")).status_code == 204

    async def send_message(self, recipient, body="Hello", **fields):
        """Send a direct message and return its acknowledgement's `message`, or the `error` event."""
        socket = await self.get_socket()
        event = {"clientId": str(uuid4()), "recipientId": recipient.user_id, "kind": "text", "body": body, **fields}
        await socket.send("message.send", **event)
        if errors := await socket.drain("error"):
            return errors[-1]
        return (await socket.drain("message.new"))[-1]["message"]

    async def close(self):
        for socket in self.sockets:
            await socket.close()
        await self.client.aclose()


async def open_new_member(exit_stack, server_url, **fields):
    """Create a member with the fields of `dev.members.MemberTemplate`. `exit_stack` closes the returned client."""
    async with create_client(server_url) as client:
        credentials = (await client.post("/dev/members", json=fields)).raise_for_status().json()
    member = MemberClient.open(server_url, credentials["userId"], credentials["token"])
    exit_stack.push_async_callback(member.close)
    return member
