from collections.abc import Sequence

from porchlight.core.push import PushPayload


class NullPushSender:
    """The sender of a server with no push vendor. See docs/product-rules/notifications.md to connect one."""

    async def send_push(self, tokens: Sequence[str], payload: PushPayload) -> None:
        return None
