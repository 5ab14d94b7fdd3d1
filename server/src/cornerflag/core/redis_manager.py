"""Carries Socket.IO events between processes, without letting a Redis outage delay requests.

The library's AsyncRedisManager waits for Redis in every emit, resubscribes up to a minute late,
and does not tell clients that they missed events.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress

import structlog
from redis.asyncio import BlockingConnectionPool, Redis
from redis.exceptions import RedisError
from socketio.async_pubsub_manager import AsyncPubSubManager

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 2
RETRY_DELAY_SECONDS = 1
# Published by a process that dropped events, once it reaches Redis again.
EVENTS_DROPPED_MESSAGE = b"events-dropped"


class RedisClientManager(AsyncPubSubManager):  # type: ignore[misc]  # The base class is untyped.
    """Drops events for other processes during an outage. Afterwards every client receives a `change` event."""

    def __init__(self, redis_url: str, *, recovery_room: str, recovery_change: object) -> None:
        super().__init__()
        self._redis = Redis.from_pool(
            BlockingConnectionPool.from_url(
                redis_url,
                timeout=REDIS_TIMEOUT_SECONDS,
                socket_timeout=REDIS_TIMEOUT_SECONDS,
                socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
                socket_keepalive=True,
            )
        )
        self._recovery_room = recovery_room
        self._recovery_change = recovery_change
        self._reconnect_task: asyncio.Task[None] | None = None

    async def _publish(self, data: object) -> None:
        if self._reconnect_task:
            return
        try:
            await self._redis.publish(self.channel, self.json.dumps(data))
        except RedisError as error:
            logger.warning("redis_publish_failed", error_type=type(error).__name__)
            self._reconnect_task = self._reconnect_task or asyncio.create_task(self._reconnect_publisher())

    async def _reconnect_publisher(self) -> None:
        while self._reconnect_task:
            await asyncio.sleep(RETRY_DELAY_SECONDS)
            with suppress(RedisError):
                await self._redis.publish(self.channel, EVENTS_DROPPED_MESSAGE)
                self._reconnect_task = None

    async def _listen(self) -> AsyncIterator[bytes]:
        has_failed = False
        while True:
            try:
                async with self._redis.pubsub() as pubsub:
                    await pubsub.subscribe(self.channel)
                    async for message in pubsub.listen():
                        if message["data"] == EVENTS_DROPPED_MESSAGE or (message["type"] == "subscribe" and has_failed):
                            await self._emit_recovery_change()
                        elif message["type"] == "message":
                            yield message["data"]
            except RedisError as error:
                logger.warning("redis_subscription_failed", error_type=type(error).__name__)
            has_failed = True
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _emit_recovery_change(self) -> None:
        logger.info("redis_recovered")
        await self.emit("change", self._recovery_change, namespace="/", to=self._recovery_room, ignore_queue=True)
