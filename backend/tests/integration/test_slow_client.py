from uuid import UUID

from porchlight.core.broker import get_member_channel
from porchlight.websocket.endpoint import SocketCounts
from tests.support.polling import wait_until


async def test_client_that_stops_reading_is_disconnected_while_others_are_served(create_member, context):
    slow_member, sender, recipient = [await create_member() for _ in range(3)]
    slow_id = UUID(slow_member.user_id)
    slow_transport = (await slow_member.connect()).connection.transport
    slow_transport.pause_reading()

    async def publish_and_check_disconnection():
        for _ in range(100):
            await context.adapters.broker.publish(get_member_channel(slow_id), "x" * 50_000)
        assert (await sender.send_message(recipient))["body"] == "Hello"
        return slow_id not in context.get_worker_state(SocketCounts)

    try:
        await wait_until(publish_and_check_disconnection)
    finally:
        slow_transport.abort()
