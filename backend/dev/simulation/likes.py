from dev.simulation.client import SimulatedClient, sleep_between


async def return_likes(client: SimulatedClient) -> None:
    """Like every real member who likes the persona. The event names that member only for an upgraded persona."""
    events = client.subscribe("like.received")
    while True:
        profile = (await events.get())["profile"]
        if profile is not None and client.is_real_member(profile["userId"]):
            await sleep_between(2, 5)
            # A refusal means that the member has hidden or blocked in the meantime, which needs no response.
            await client.http.put(f"/likes/{profile['userId']}", json={"verdict": "hot"})
