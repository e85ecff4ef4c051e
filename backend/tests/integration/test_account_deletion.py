import asyncio

import pytest

from tests.support.calls import connect_call, get_latest_call
from tests.support.city import join_city, send_bubble, wait_for_members
from tests.support.games import start_run, submit_score
from tests.support.gifts import send_gift
from tests.support.images import create_upload
from tests.support.likes import create_match, visit_member
from tests.support.reports import create_report
from tests.support.responses import get_items
from tests.support.rooms import join_room, list_room_ids, send_room_message
from tests.support.store import buy_plan, submit_receipt
from tests.support.tables import find_tables_containing

ADDRESS = "zebulon@gmail.com"
PROFILE_VALUES = {"display_name": "Zebulon", "bio": "Restores barns", "geohash5": "dn6m9", "birth_date": "1961-07-23"}


@pytest.fixture
async def member(create_member):
    return await create_member(email=ADDRESS, is_upgraded=True, **PROFILE_VALUES)


@pytest.fixture
async def partner(create_member):
    return await create_member(is_upgraded=True)


@pytest.fixture
async def populated_account(member, partner, sign_in, attempt, advance_clock):
    """Gives `member` rows in most features, and returns the keys of their images."""
    await sign_in("apple", ADDRESS)
    await attempt.request_code(ADDRESS)
    await create_match(member, partner)
    await visit_member(member, partner)
    await visit_member(partner, member)
    image_key = await create_upload(member)
    await member.send_message(partner, "", kind="image", mediaKey=image_key)
    await send_room_message_in_first_room(member)
    await send_bubble(await join_city(member))
    await connect_call(member, partner)
    (await send_gift(member, partner)).raise_for_status()
    (await member.client.put("/me/push-token", json={"token": "phone"})).raise_for_status()
    run_id = await start_run(member)
    advance_clock(seconds=1)
    (await submit_score(member, run_id, 1)).raise_for_status()
    (await member.client.post("/promotions", json={"kind": "boost"})).raise_for_status()
    return [image_key, await create_upload(member), *(await member.get_profile())["photoKeys"]]


async def send_room_message_in_first_room(member):
    room_id = (await list_room_ids(member))[0]
    await join_room(member, room_id)
    await send_room_message(member, room_id)
    return room_id


async def test_no_table_keeps_the_profile_photos_address_or_location(context, member, populated_account):
    values = [ADDRESS, *PROFILE_VALUES.values(), *populated_account]
    assert all([await find_tables_containing(context, value) for value in values])

    await member.delete_account()

    assert {value: await find_tables_containing(context, value) for value in values} == {
        value: set() for value in values
    }


async def test_only_messages_still_refer_to_the_user(context, member, partner, populated_account, shared_server):
    await member.delete_account()
    await partner.close()
    await shared_server.wait_until_idle()

    expected_tables = {"users", "conversations", "participants", "messages", "room_messages"}
    assert await find_tables_containing(context, member.user_id) == expected_tables


async def test_report_snapshot_remains(context, member, partner):
    await create_report(partner, "profile", member.user_id)

    await member.delete_account()

    assert await find_tables_containing(context, PROFILE_VALUES["bio"]) == {"reports"}


async def test_every_device_is_signed_out(member, sign_in):
    second_device = await sign_in("email", ADDRESS)
    socket = await second_device.connect()

    await member.delete_account()

    assert await socket.wait_for_close_code() == 4401
    assert (await second_device.client.get("/me")).status_code == 401


async def test_partner_keeps_the_conversation_without_a_profile(member, partner):
    await member.send_message(partner, "Howdy")

    await member.delete_account()

    [conversation] = get_items(await partner.client.get("/conversations"))
    assert (conversation["profile"], conversation["lastMessage"]["body"]) == (None, "Howdy")


async def test_partner_receives_the_updated_conversation(member, partner):
    await member.send_message(partner)
    socket = await partner.connect()

    await member.delete_account()

    assert (await socket.receive("conversation.updated"))["conversation"]["profile"] is None


async def test_match_receives_the_removal_event(member, partner):
    await create_match(member, partner)
    socket = await partner.connect()

    await member.delete_account()

    assert (await socket.receive("member.removed"))["userId"] == member.user_id


async def test_call_ends(member, partner):
    await connect_call(member, partner)

    await member.delete_account()

    assert (await get_latest_call(partner))["state"] == "ended"


async def test_member_leaves_their_room(member, partner):
    room_id = (await list_room_ids(member))[0]
    await join_room(member, room_id)
    await join_room(partner, room_id)

    await member.delete_account()

    assert (await (await partner.get_socket()).receive("room.member_left"))["userId"] == member.user_id


async def test_member_leaves_the_city(member, partner):
    await join_city(member)
    socket = await join_city(partner)
    await wait_for_members(socket, member)

    await member.delete_account()

    assert await wait_for_members(socket) == []


async def test_conversation_is_deleted_with_its_second_member(context, member, partner):
    await create_match(member, partner)
    await member.send_message(partner, "Between the two of us")

    await asyncio.gather(member.delete_account(), partner.delete_account())

    assert await find_tables_containing(context, "Between the two of us") == set()


async def test_purchase_can_be_restored_on_another_account(create_member):
    buyer = await create_member()
    receipt = await buy_plan(buyer)
    (await submit_receipt(buyer, receipt)).raise_for_status()

    await buyer.delete_account()

    assert (await submit_receipt(await create_member(), receipt)).is_success


async def test_deletion_does_not_restore_the_conversation_of_a_suspended_member(member, partner, mark_suspended):
    await member.send_message(partner)
    await mark_suspended(member)

    await member.delete_account()

    assert get_items(await partner.client.get("/conversations")) == []


async def test_deletion_does_not_restore_the_room_messages_of_a_suspended_member(member, partner, mark_suspended):
    room_id = await send_room_message_in_first_room(member)
    await mark_suspended(member)

    await member.delete_account()

    assert get_items(await partner.client.get(f"/chatrooms/{room_id}/messages")) == []


async def test_deletion_does_not_restore_the_conversation_to_a_blocked_member(member, partner, create_block):
    await member.send_message(partner)
    await create_block(member, partner)

    await member.delete_account()

    assert get_items(await partner.client.get("/conversations")) == []


async def test_deletion_is_not_announced_to_a_blocked_member(member, partner, create_block):
    await member.send_message(partner)
    await create_block(member, partner)
    socket = await partner.connect()

    await member.delete_account()

    assert await socket.drain("member.removed") == []
