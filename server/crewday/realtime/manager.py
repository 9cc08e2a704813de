import asyncio
import logging
from collections.abc import AsyncIterator

import socketio
from redis.asyncio import Redis
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class RecoveringRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Closes this process's sockets when its Redis subscription returns after an outage.

    Pub/sub keeps nothing, so those sockets have missed the events of other processes, including a
    request to disconnect. Each app reconnects, which authenticates it again, and refetches.
    """

    async def _listen(self) -> AsyncIterator[bytes]:
        """Yield the channel's messages. Socket.IO declares this method for pub/sub backends to implement."""
        has_missed_events = False
        while True:
            try:
                async with (
                    Redis.from_url(self.redis_url, **self.redis_options) as redis,
                    redis.pubsub(ignore_subscribe_messages=True) as subscription,
                ):
                    await subscription.subscribe(self.channel)
                    if has_missed_events:
                        logger.warning("The Redis subscription is restored; closing this process's sockets")
                        self.close_local_sockets()
                        has_missed_events = False
                    async for message in subscription.listen():
                        yield message["data"]
            except (RedisError, OSError) as error:
                if not has_missed_events:
                    logger.error("The Redis subscription failed: %r", error)
                has_missed_events = True
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def close_local_sockets(self) -> None:
        for sid, _transport_sid in list(self.get_participants("/", None)):
            self.server.start_background_task(self.server.disconnect, sid, ignore_queue=True)
