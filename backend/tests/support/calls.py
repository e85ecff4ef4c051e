from uuid import uuid4

OFFER = {"kind": "offer", "sdp": "v=0"}


async def send_event(member, event_type, **fields):
    """Send an event, wait until the server has handled it, and return its error code or None."""
    socket = await member.get_socket()
    await socket.send(event_type, **fields)
    errors = await socket.drain("error")
    return errors[-1]["error"]["code"] if errors else None


async def send_invite(caller, callee, call_id=None):
    return await send_event(
        caller, "call.invite", clientId=call_id or str(uuid4()), calleeId=callee.user_id, mode="video"
    )


async def place_call(caller, callee):
    call_id = str(uuid4())
    assert await send_invite(caller, callee, call_id) is None
    return call_id


async def connect_call(caller, callee):
    call_id = await place_call(caller, callee)
    assert await send_event(callee, "call.accept", callId=call_id) is None
    return call_id


async def get_latest_call(member):
    return (await (await member.get_socket()).drain("call.updated"))[-1]["call"]
