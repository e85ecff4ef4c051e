async def start_run(member, game="busy_road"):
    return (await member.client.post(f"/games/{game}/runs")).raise_for_status().json()["id"]


async def submit_score(member, run_id, score):
    return await member.client.put(f"/game-runs/{run_id}/score", json={"score": score})
