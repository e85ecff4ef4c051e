from sqlalchemy import update

from porchlight.models.ads import Ad
from tests.support.responses import get_error_code, get_items


async def test_free_member_gets_the_house_ads_for_every_8th_cell(create_member):
    member = await create_member()

    response = await member.client.get("/ads")

    assert get_items(response)[0]["title"] == "Porchlight Gold"
    assert response.json()["cellInterval"] == 8


async def test_upgraded_member_gets_no_ads(create_member):
    member = await create_member(is_upgraded=True)

    assert get_items(await member.client.get("/ads")) == []


async def test_ad_image_is_a_jpeg(create_member):
    member = await create_member()
    ad = get_items(await member.client.get("/ads"))[0]

    response = await member.client.get(f"/ads/{ad['id']}/image")

    assert response.headers["content-type"] == "image/jpeg"
    assert response.content.startswith(b"\xff\xd8")


async def test_inactive_ad_is_not_served(execute_statement, create_member):
    member = await create_member()
    ad = get_items(await member.client.get("/ads"))[0]
    await execute_statement(update(Ad).values(is_active=False))

    assert get_items(await member.client.get("/ads")) == []
    assert get_error_code(await member.client.get(f"/ads/{ad['id']}/image")) == "not_found"
