import asyncio
from collections import defaultdict

import socketio

RECEIVE_TIMEOUT_SECONDS = 10


class SocketClient(socketio.AsyncClient):
    """A Socket.IO client that queues the payloads it receives, by event name."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.queues = defaultdict(asyncio.Queue)
        self.on("*", lambda event, payload: self.queues[event].put_nowait(payload))
        self.on("disconnect", lambda reason: self.queues["disconnect"].put_nowait(reason))

    async def receive_event(self, event):
        return await asyncio.wait_for(self.queues[event].get(), RECEIVE_TIMEOUT_SECONDS)
