import re

import pytest

from porchlight.backoffice.paging import ROWS_PER_PAGE
from tests.support.reports import create_report, create_reports

HTML = "<b>bold</b>"
ESCAPED_HTML = "&lt;b&gt;bold&lt;/b&gt;"


@pytest.fixture
async def reporter(create_member):
    return await create_member(display_name="Rita")


def get_listed_names(text):
    return re.findall(r"<bdi>(.*?)</bdi>", text.partition("<table>")[2])


async def test_queue_groups_by_member_with_underage_and_auto_hidden_first(moderator, create_member, reporter):
    oldest_member, hidden_member, underage_member = [
        await create_member(display_name=name) for name in ("Oldest", "Hidden", "Underage")
    ]
    await create_report(reporter, "profile", oldest_member.user_id)
    await create_reports(create_member, "profile", hidden_member.user_id)
    await create_report(reporter, "profile", underage_member.user_id, "underage")

    assert get_listed_names(await moderator.get_text()) == ["Underage", "Hidden", "Oldest"]


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [({"reason": "nudity"}, ["Anna"]), ({"target_type": "message"}, ["Ben"]), ({"status": "dismissed"}, [])],
)
async def test_queue_filters(moderator, create_member, reporter, filters, expected_names):
    anna, ben = await create_member(display_name="Anna"), await create_member(display_name="Ben")
    await create_report(reporter, "profile", anna.user_id, "nudity")
    await create_report(reporter, "message", (await ben.send_message(reporter))["id"])

    assert get_listed_names(await moderator.get_text(**filters)) == expected_names


async def test_queue_continues_on_a_second_page(moderator, create_member):
    members = [await create_member(display_name=f"Member {index}") for index in range(ROWS_PER_PAGE + 1)]
    for index, member in enumerate(members):
        await create_report(members[index - 1], "profile", member.user_id)

    assert 'href="?page=2"' in await moderator.get_text()
    assert get_listed_names(await moderator.get_text(page=2)) == [f"Member {ROWS_PER_PAGE}"]


async def test_member_input_is_escaped(moderator, create_member, reporter):
    author = await create_member(display_name=HTML, bio=HTML)
    profile_report_id = await create_report(reporter, "profile", author.user_id, note=HTML)
    message_report_id = await create_report(reporter, "message", (await author.send_message(reporter, HTML))["id"])
    await moderator.decide(message_report_id, "hide", reason=HTML)
    report_paths = [f"/reports/{report_id}" for report_id in (profile_report_id, message_report_id)]

    for path in ["", "/members", f"/members/{author.user_id}", "/audit", *report_paths]:
        text = await moderator.get_text(path)
        assert ESCAPED_HTML in text, path
        assert HTML not in text, path


async def test_report_page_shows_no_message_beyond_the_neighbors(moderator, create_member, reporter):
    author = await create_member()
    messages = [await author.send_message(reporter, f"line-{index}") for index in range(6)]

    text = await moderator.get_text(f"/reports/{await create_report(reporter, 'message', messages[5]['id'])}")

    assert re.findall(r"line-(\d)", text) == list("2345")


async def test_member_page_shows_no_location_or_email(moderator, create_member):
    member = await create_member(geohash5="dn6m9", email="private@example.com", bio="Visible bio")

    text = await moderator.get_text(f"/members/{member.user_id}")

    assert "Visible bio" in text
    assert "dn6m9" not in text
    assert "private@example.com" not in text


async def test_snapshot_image_belongs_to_its_report(moderator, create_member, reporter):
    author = await create_member(photos=["man-01", "scene-01"])
    photo_keys = (await author.get_profile())["photoKeys"]
    report_ids = [await create_report(reporter, "photo", key) for key in photo_keys]

    responses = [await moderator.get(f"/reports/{report_ids[0]}/images/{key}") for key in photo_keys]

    assert [response.status_code for response in responses] == [200, 404]


@pytest.mark.parametrize(
    ("query", "expected_names"), [("ANN", ["Joanna"]), (" Jo@Example.com ", ["Joanna"]), ("jo@", []), ("%", [])]
)
async def test_member_search(moderator, create_member, reporter, query, expected_names):
    await create_member(display_name="Joanna", email="jo@example.com")

    assert get_listed_names((await moderator.submit("/members", query=query)).text) == expected_names


async def test_member_search_by_id(moderator, reporter):
    assert get_listed_names((await moderator.submit("/members", query=reporter.user_id)).text) == ["Rita"]


async def test_member_search_by_status(moderator, create_member):
    await moderator.suspend(await create_member(display_name="Victor"))

    assert get_listed_names((await moderator.submit("/members", member_filter="suspended")).text) == ["Victor"]
