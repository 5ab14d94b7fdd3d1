from uuid import UUID

from cornerflag.gateways.push import PushGateway, PushPayload


class RecordingPushGateway:
    def __init__(self, delegate: PushGateway) -> None:
        self.delegate = delegate
        self.reset()

    def reset(self) -> None:
        self.sends: list[tuple[UUID, PushPayload]] = []

    async def register(self, user_id: UUID, token: str) -> None:
        await self.delegate.register(user_id, token)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.sends.append((user_id, payload))
        await self.delegate.send(user_id, payload)

    def list_payloads(self, user_id: str) -> list[PushPayload]:
        return [payload for recipient_id, payload in self.sends if str(recipient_id) == user_id]
