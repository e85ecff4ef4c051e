"""For each operation that involves another member, a scenario that returns whether the caller reached that member.

A scenario prepares its data, awaits `pair.apply_block()` and then acts. Only one of its two runs blocks the caller.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import partial
from uuid import uuid4

from tests.support.calls import OFFER, connect_call, place_call, send_event
from tests.support.games import start_run, submit_score
from tests.support.gifts import send_gift
from tests.support.likes import create_match, rate_member, visit_member
from tests.support.members import MemberClient
from tests.support.reports import send_report
from tests.support.rooms import join_room, list_room_ids, send_room_message


@dataclass
class Pair:
    caller: MemberClient
    target: MemberClient
    apply_block: Callable[[], Awaitable[None]]
    advance_clock: Callable[..., None]

    async def is_accepted(self, method, path, body=None):
        await self.apply_block()
        response = await self.caller.client.request(method, path, json=body)
        assert response.is_success or response.status_code == 404
        return response.is_success

    async def is_listed(self, method, path, body=None):
        await self.apply_block()
        response = await self.caller.client.request(method, path, json=body)
        return self.target.user_id in response.raise_for_status().text

    async def is_delivered(self, event_type, expected_type, **fields):
        socket = await self.target.get_socket()
        await self.apply_block()
        await socket.drain(expected_type)
        await send_event(self.caller, event_type, **fields)
        return await socket.drain(expected_type) != []

    async def start_conversation(self):
        return await self.target.send_message(self.caller)

    async def join_first_room(self, *members):
        room_id = (await list_room_ids(self.target))[0]
        for member in (self.target, *members):
            await join_room(member, room_id)
        return room_id


async def request_member(method, path, body, pair):
    return await pair.is_accepted(method, path.format(userId=pair.target.user_id), body)


async def request_conversation(method, path, body, pair):
    message = await pair.start_conversation()
    return await pair.is_accepted(method, path.format(id=message["conversationId"]), body)


async def search_members(path, pair):
    return await pair.is_listed("POST", path, {})


async def list_after_action(act_on_caller, path, pair):
    await act_on_caller(pair.target, pair.caller)
    return await pair.is_listed("GET", path)


async def get_photo(pair):
    return await pair.is_accepted("GET", f"/media/{await pair.target.get_photo_key()}")


async def record_visit(pair):
    return await pair.is_accepted("POST", "/visits", {"visitedId": pair.target.user_id})


async def deliver_gift(pair):
    await pair.apply_block()
    return (await send_gift(pair.caller, pair.target)).is_success


async def withdraw_like(pair):
    match = await create_match(pair.caller, pair.target)
    socket = await pair.target.get_socket()
    assert await pair.is_accepted("DELETE", f"/likes/{pair.target.user_id}?matchId={match['id']}")
    return await socket.drain("match.removed") != []


async def mark_match_seen(pair):
    match = await create_match(pair.caller, pair.target)
    return await pair.is_accepted("PUT", f"/matches/{match['id']}/seen")


async def list_room_messages(pair):
    room_id = await pair.join_first_room()
    await send_room_message(pair.target, room_id)
    return await pair.is_listed("GET", f"/chatrooms/{room_id}/messages")


async def list_leaderboard(pair):
    run_id = await start_run(pair.target)
    pair.advance_clock(minutes=1)
    await submit_score(pair.target, run_id, 5)
    return await pair.is_listed("GET", "/games/busy_road/leaderboard")


async def list_blocks(pair):
    await pair.caller.client.put(f"/blocks/{pair.target.user_id}")
    return await pair.is_listed("GET", "/blocks")


async def report_profile(pair):
    await pair.apply_block()
    return (await send_report(pair.caller, "profile", pair.target.user_id)).is_success


async def send_message(pair):
    fields = {"clientId": str(uuid4()), "recipientId": pair.target.user_id, "kind": "text", "body": "Hello"}
    return await pair.is_delivered("message.send", "message.new", **fields)


async def read_message(pair):
    message = await pair.start_conversation()
    fields = {"conversationId": message["conversationId"], "messageId": message["id"]}
    return await pair.is_delivered("message.read", "message.read", **fields)


async def send_typing(pair):
    message = await pair.start_conversation()
    return await pair.is_delivered("message.typing", "message.typing", conversationId=message["conversationId"])


async def send_room_join(pair):
    return await pair.is_delivered("room.join", "room.member_joined", roomId=await pair.join_first_room())


async def send_room_leave(pair):
    await pair.join_first_room(pair.caller)
    return await pair.is_delivered("room.leave", "room.member_left")


async def send_message_to_room(pair):
    fields = {"clientId": str(uuid4()), "roomId": await pair.join_first_room(pair.caller), "body": "Hello"}
    return await pair.is_delivered("room.send", "room.message", **fields)


async def invite_to_call(pair):
    fields = {"clientId": str(uuid4()), "calleeId": pair.target.user_id, "mode": "audio"}
    return await pair.is_delivered("call.invite", "call.updated", **fields)


async def answer_call(event_type, pair):
    return await pair.is_delivered(event_type, "call.updated", callId=await place_call(pair.target, pair.caller))


async def send_signal(pair):
    call_id = await connect_call(pair.caller, pair.target)
    return await pair.is_delivered("call.signal", "call.signal", callId=call_id, signal=OFFER)


async def query_call(event_type, pair):
    """Return whether the caller is told that the call from the target is still connected."""
    call_id = await connect_call(pair.target, pair.caller)
    await pair.apply_block()
    await send_event(pair.caller, event_type, **({"callId": call_id} if event_type == "call.keep_alive" else {}))
    updates = await (await pair.caller.get_socket()).drain("call.updated")
    return updates[-1]["call"]["state"] == "connected"


def _bind_request(scenario, route, body=None):
    return {route: partial(scenario, *route.split(), body)}


BLOCKABLE_SCENARIOS = {
    **_bind_request(request_member, "GET /profiles/{userId}"),
    **_bind_request(request_member, "GET /conversations/with/{userId}"),
    **_bind_request(request_member, "PUT /likes/{userId}", {"verdict": "hot"}),
    **_bind_request(request_conversation, "GET /conversations/{id}/messages"),
    **_bind_request(request_conversation, "PUT /conversations/{id}/mute", {"isMuted": True}),
    "DELETE /likes/{userId}": withdraw_like,
    "PUT /matches/{id}/seen": mark_match_seen,
    "GET /media/{key}": get_photo,
    "POST /visits": record_visit,
    "POST /gifts": deliver_gift,
    "POST /discover/search": partial(search_members, "/discover/search"),
    "POST /swipe/candidates": partial(search_members, "/swipe/candidates"),
    "GET /conversations": partial(list_after_action, MemberClient.send_message, "/conversations"),
    "GET /likes/received": partial(list_after_action, rate_member, "/likes/received"),
    "GET /matches": partial(list_after_action, create_match, "/matches"),
    "GET /visits": partial(list_after_action, visit_member, "/visits"),
    "GET /gifts/received": partial(list_after_action, send_gift, "/gifts/received"),
    "GET /chatrooms/{id}/messages": list_room_messages,
    "GET /games/{game}/leaderboard": list_leaderboard,
    "message.send": send_message,
    "message.read": read_message,
    "message.typing": send_typing,
    "room.join": send_room_join,
    "room.leave": send_room_leave,
    "room.send": send_message_to_room,
    "call.invite": invite_to_call,
    "call.accept": partial(answer_call, "call.accept"),
    "call.decline": partial(answer_call, "call.decline"),
    "call.end": partial(answer_call, "call.end"),
    "call.signal": send_signal,
    "call.keep_alive": partial(query_call, "call.keep_alive"),
    "call.sync": partial(query_call, "call.sync"),
}

# A member must be able to protect themselves from someone who blocked them first.
UNBLOCKABLE_SCENARIOS = {
    **_bind_request(request_member, "PUT /blocks/{userId}"),
    **_bind_request(request_member, "DELETE /blocks/{userId}"),
    "GET /blocks": list_blocks,
    "GET /recent-senders": partial(list_after_action, MemberClient.send_message, "/recent-senders"),
    "POST /reports": report_profile,
}
