from collections.abc import Sequence

from centroid.gateways.push_sender import Push, PushResult, PushSender


class RecordingPushSender:
    """Records pushes and forwards them to `sender`, unless `failures` names their device token."""

    def __init__(self, sender: PushSender) -> None:
        self.sent_pushes: list[Push] = []
        self.failures: dict[str, PushResult] = {}
        self._sender = sender

    async def send_pushes(self, pushes: Sequence[Push]) -> list[PushResult]:
        accepted_pushes = [push for push in pushes if push.device_token not in self.failures]
        await self._sender.send_pushes(accepted_pushes)
        self.sent_pushes.extend(accepted_pushes)
        return [self.failures.get(push.device_token, PushResult.SENT) for push in pushes]
