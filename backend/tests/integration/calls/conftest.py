import pytest


@pytest.fixture
async def caller(create_member):
    return await create_member(is_upgraded=True)


@pytest.fixture
async def callee(create_member):
    member = await create_member()
    await member.connect()
    return member
