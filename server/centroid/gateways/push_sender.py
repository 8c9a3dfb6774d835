from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum, auto
from typing import Any, Protocol
from uuid import UUID


@dataclass(frozen=True)
class Push:
    device_token: str
    member_id: UUID
    session_id: UUID
    payload: dict[str, Any]


class PushResult(Enum):
    SENT = auto()
    FAILED = auto()
    DEAD_TOKEN = auto()


class PushSender(Protocol):
    async def send_pushes(self, pushes: Sequence[Push]) -> list[PushResult]:
        """Return one result for each of `pushes`, in the same order."""
