import io
import json
from zipfile import ZipFile

from tests.support.calls import place_call
from tests.support.images import create_upload
from tests.support.likes import create_match, rate_member, visit_member
from tests.support.reports import create_report


async def get_export(member):
    return (await member.client.get("/me/export")).raise_for_status().json()


async def test_export_holds_the_profile_and_the_address(create_member):
    member = await create_member(email="ruth@example.com", bio="Quilts", geohash5="dn6m9")

    export = await get_export(member)

    assert (export["profile"]["bio"], export["profile"]["geohash5"]) == ("Quilts", "dn6m9")
    assert [identity["subject"] for identity in export["identities"]] == ["ruth@example.com"]


async def test_export_holds_only_the_sent_messages(create_member):
    member, partner = await create_member(), await create_member()
    await member.send_message(partner, "Sent")
    await partner.send_message(member, "Received")

    assert [message["body"] for message in (await get_export(member))["messages"]] == ["Sent"]


async def test_export_names_no_other_member(create_member):
    member, partner = await create_member(is_upgraded=True), await create_member(display_name="Zebulon")
    await create_match(member, partner)
    await visit_member(member, partner)
    await place_call(member, partner)
    await create_report(member, "profile", partner.user_id)
    blocked_member = await create_member(display_name="Zebulon")
    await member.client.put(f"/blocks/{blocked_member.user_id}")

    export = await get_export(member)

    assert all(export[name] for name in ("verdicts", "matches", "visits", "calls", "reports", "blocks"))
    assert partner.user_id not in json.dumps(export)
    assert blocked_member.user_id not in json.dumps(export)
    assert "Zebulon" not in json.dumps(export)


async def test_export_omits_received_likes_and_visits(create_member):
    member, other_member = await create_member(), await create_member()
    await rate_member(other_member, member)
    await visit_member(other_member, member)

    export = await get_export(member)

    assert (export["verdicts"], export["visits"]) == ([], [])


async def test_archive_holds_the_data_and_every_photo(create_member):
    member = await create_member()
    keys = [*(await member.get_profile())["photoKeys"], await create_upload(member)]

    archive = ZipFile(io.BytesIO((await member.client.get("/me/export/archive")).content))

    assert archive.namelist() == ["data.json", *(f"photos/{key}.jpg" for key in keys)]
    assert json.loads(archive.read("data.json"))["account"]["id"] == member.user_id
    assert archive.read(f"photos/{keys[0]}.jpg") == (await member.client.get(f"/media/{keys[0]}")).content


async def test_user_without_a_profile_can_export(create_member):
    assert (await get_export(await create_member(has_profile=False)))["profile"] is None


async def test_suspended_member_can_export(mark_suspended, create_member):
    member = await create_member()
    await mark_suspended(member)

    assert (await get_export(member))["account"]["status"] == "suspended"


async def test_export_does_not_reveal_a_block_by_listing_the_match(create_member, create_block):
    member, blocker, partner = await create_member(), await create_member(), await create_member()
    await create_match(member, blocker)
    await create_match(member, partner)

    await create_block(blocker, member)

    assert len((await get_export(member))["matches"]) == 1
