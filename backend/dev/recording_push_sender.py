from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass

from porchlight.core.push import PushPayload

MAX_RECORDED_PUSH_COUNT = 100


@dataclass(frozen=True)
class RecordedPush:
    token: str
    payload: PushPayload


class RecordingPushSender:
    """Keeps the most recent pushes, oldest first, and delivers none."""

    def __init__(self) -> None:
        self.pushes: deque[RecordedPush] = deque(maxlen=MAX_RECORDED_PUSH_COUNT)

    def reset(self) -> None:
        self.pushes.clear()

    async def send_push(self, tokens: Sequence[str], payload: PushPayload) -> None:
        self.pushes.extend(RecordedPush(token, payload) for token in tokens)
