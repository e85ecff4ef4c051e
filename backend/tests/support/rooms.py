from uuid import uuid4

from tests.support.responses import get_items


async def list_room_ids(member):
    return [room["id"] for room in get_items(await member.client.get("/chatrooms"))]


async def join_room(member, room_id):
    """Join on the member's newest socket and return the `room.joined` event, once the room has been notified."""
    socket = await member.get_socket()
    await socket.send("room.join", roomId=room_id)
    [event] = await socket.drain("room.joined")
    return event


async def send_room_message(member, room_id, body="Hello", **fields):
    """Send a room message and return its acknowledgement's `message`, or the `error` event."""
    socket = await member.get_socket()
    await socket.send("room.send", **{"clientId": str(uuid4()), "roomId": room_id, "body": body, **fields})
    if errors := await socket.drain("error"):
        return errors[-1]
    return (await socket.drain("room.message"))[-1]["message"]
