import pytest

from tests.support.calls import OFFER, connect_call, place_call, send_event

CANDIDATE = {"kind": "candidate", "candidate": "candidate:1", "sdpMid": "0", "sdpMLineIndex": 0}


@pytest.mark.parametrize("signal", [OFFER, CANDIDATE], ids=["offer", "candidate"])
async def test_signal_is_refused_before_accept(caller, callee, signal):
    call_id = await place_call(caller, callee)

    assert await send_event(caller, "call.signal", callId=call_id, signal=signal) == "conflict"
    assert await (await callee.get_socket()).drain("call.signal") == []


async def test_signal_reaches_only_accepting_device(caller, callee):
    call_id = await connect_call(caller, callee)
    accepting_socket = await callee.get_socket()
    second_socket = await callee.connect()

    await send_event(caller, "call.signal", callId=call_id, signal=OFFER)

    assert (await accepting_socket.receive("call.signal"))["signal"] == OFFER
    assert await second_socket.drain("call.signal") == []


async def test_call_moves_to_new_socket_after_reconnection(caller, callee):
    call_id = await connect_call(caller, callee)
    await (await callee.get_socket()).close()
    new_socket = await callee.connect()

    await send_event(callee, "call.keep_alive", callId=call_id)
    await send_event(caller, "call.signal", callId=call_id, signal=OFFER)

    assert (await new_socket.receive("call.signal"))["signal"] == OFFER
