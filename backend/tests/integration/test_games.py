import pytest
from sqlalchemy import func, select

from porchlight.models.games import GameRun
from tests.support.games import start_run, submit_score
from tests.support.responses import get_error_code, get_items, get_user_ids


async def get_leaderboard(member):
    return await member.client.get("/games/busy_road/leaderboard")


@pytest.fixture
def play_game(advance_clock):
    async def complete_run(member, score, game="busy_road"):
        run_id = await start_run(member, game)
        advance_clock(minutes=1)
        return (await submit_score(member, run_id, score)).raise_for_status().json()

    return complete_run


async def test_first_score_is_a_personal_best(create_member, play_game):
    result = await play_game(await create_member(), 12)

    assert result == {"score": 12, "isPersonalBest": True, "standing": {"bestScore": 12, "rank": 1}}


async def test_lower_score_keeps_the_personal_best(create_member, play_game):
    member = await create_member()
    await play_game(member, 12)

    result = await play_game(member, 5)

    assert (result["isPersonalBest"], result["standing"]["bestScore"]) == (False, 12)


async def test_higher_score_replaces_the_personal_best(create_member, play_game):
    member = await create_member()
    await play_game(member, 12)

    await play_game(member, 20)

    assert [item["score"] for item in get_items(await get_leaderboard(member))] == [20]


async def test_zero_score_is_not_listed(create_member, play_game):
    member = await create_member()

    await play_game(member, 0)

    assert get_items(await get_leaderboard(member)) == []


async def test_score_too_high_for_the_elapsed_time_is_refused(create_member):
    member = await create_member()

    response = await submit_score(member, await start_run(member), 1000)

    assert (response.status_code, get_error_code(response)) == (422, "impossible_score")


@pytest.mark.parametrize("score", [-1, 1.5, "3", None, 10**30])
async def test_malformed_score_is_refused(create_member, advance_clock, score):
    member = await create_member()
    run_id = await start_run(member)
    advance_clock(minutes=1)

    assert (await submit_score(member, run_id, score)).status_code == 422


async def test_retry_repeats_the_result(create_member, advance_clock):
    member = await create_member()
    run_id = await start_run(member)
    advance_clock(minutes=1)
    first_response = await submit_score(member, run_id, 7)

    second_response = await submit_score(member, run_id, 7)

    assert second_response.raise_for_status().json() == first_response.json()


async def test_finished_run_refuses_another_score(create_member, advance_clock):
    member = await create_member()
    run_id = await start_run(member)
    advance_clock(minutes=1)
    await submit_score(member, run_id, 7)

    assert (await submit_score(member, run_id, 8)).status_code == 409


async def test_run_of_another_member_is_not_found(create_member):
    run_id = await start_run(await create_member())

    assert (await submit_score(await create_member(), run_id, 0)).status_code == 404


async def test_expired_run_is_not_found(create_member, advance_clock):
    member = await create_member()
    run_id = await start_run(member)
    advance_clock(days=1)

    assert (await submit_score(member, run_id, 1)).status_code == 404


async def test_job_deletes_only_expired_runs(create_member, advance_clock, run_jobs, context):
    member = await create_member()
    await start_run(member)
    advance_clock(days=1)
    await start_run(member)

    await run_jobs()

    async with context.database.read() as session:
        assert await session.scalar(select(func.count(GameRun.id))) == 1


@pytest.mark.parametrize(("method", "path"), [("POST", "runs"), ("GET", "leaderboard"), ("GET", "standing")])
async def test_horseshoes_requires_an_upgrade(create_member, method, path):
    member = await create_member()

    response = await member.client.request(method, f"/games/horseshoes/{path}")

    assert get_error_code(response) == "upgrade_required"


async def test_games_keep_separate_scores(create_member, play_game):
    member = await create_member(is_upgraded=True)

    await play_game(member, 24, "horseshoes")

    assert (await member.client.get("/games/busy_road/standing")).json() == {"bestScore": None, "rank": None}


async def test_equal_scores_share_a_rank_in_the_order_they_were_set(create_member, play_game):
    members = [await create_member() for _ in range(4)]
    for member, score in zip(members, [30, 20, 20, 10], strict=True):
        await play_game(member, score)

    response = await get_leaderboard(members[0])

    assert get_user_ids(response) == [member.user_id for member in members]
    assert [item["rank"] for item in get_items(response)] == [1, 2, 2, 4]


async def test_own_rank_is_given_beyond_the_listed_scores(create_member, play_game, monkeypatch):
    monkeypatch.setattr("porchlight.modules.games.queries.LEADERBOARD_SIZE", 2)
    members = [await create_member() for _ in range(3)]
    for member, score in zip(members, [30, 20, 10], strict=True):
        await play_game(member, score)

    leaderboard = (await get_leaderboard(members[2])).json()

    assert (len(leaderboard["items"]), leaderboard["standing"]) == (2, {"bestScore": 10, "rank": 3})


async def test_hidden_blocked_and_suspended_members_are_not_ranked(
    create_member, create_block, play_game, mark_suspended
):
    viewer, blocker, suspended_member = [await create_member() for _ in range(3)]
    hidden_member = await create_member(is_upgraded=True, hide_profile=True)
    for member in (blocker, suspended_member, hidden_member):
        await play_game(member, 50)
    await play_game(viewer, 5)
    await create_block(blocker, viewer)
    await mark_suspended(suspended_member)

    response = await get_leaderboard(viewer)

    assert (get_user_ids(response), response.json()["standing"]["rank"]) == ([viewer.user_id], 1)


async def test_hidden_member_has_a_personal_best_but_no_rank(create_member, play_game):
    result = await play_game(await create_member(is_upgraded=True, hide_profile=True), 9)

    assert result["standing"] == {"bestScore": 9, "rank": None}


@pytest.mark.parametrize(("hide_profile", "expected_rank"), [(True, 1), (False, 2)])
async def test_rank_follows_a_later_change_of_hide_profile(
    viewer, create_member, play_game, hide_profile, expected_rank
):
    leader = await create_member(is_upgraded=True, hide_profile=not hide_profile)
    await play_game(leader, 50)
    await play_game(viewer, 5)

    await leader.client.put("/me/privacy", json={"hideVisits": False, "hideProfile": hide_profile})

    assert (await get_leaderboard(viewer)).json()["standing"]["rank"] == expected_rank
