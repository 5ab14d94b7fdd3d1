"""A PushGateway that logs each send and passes it on."""

from uuid import UUID

from cornerflag.gateways.push import PushGateway, PushPayload


class LoggingPushGateway:
    def __init__(self, delegate: PushGateway) -> None:
        self.delegate = delegate

    async def register(self, user_id: UUID, token: str) -> None:
        await self.delegate.register(user_id, token)

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        print(f"push user_id={user_id} id={payload.get('id')} title={payload.get('title')!r}", flush=True)
        await self.delegate.send(user_id, payload)
