async def rate_member(viewer, member, verdict="hot"):
    """Save a verdict and return its match, if any."""
    response = await viewer.client.put(f"/likes/{member.user_id}", json={"verdict": verdict})
    return response.raise_for_status().json()["match"]


async def create_match(first_member, second_member):
    await rate_member(first_member, second_member)
    return await rate_member(second_member, first_member)


async def end_match(viewer, member, match):
    response = await viewer.client.delete(f"/likes/{member.user_id}", params={"matchId": match["id"]})
    response.raise_for_status()


async def visit_member(visitor, member):
    (await visitor.client.post("/visits", json={"visitedId": member.user_id})).raise_for_status()
