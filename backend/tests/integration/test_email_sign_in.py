import asyncio

import pytest
from sqlalchemy import select

from porchlight.models.sign_in import EmailCode
from porchlight.policies.sign_in import ADDRESS_CODE_QUOTA, CLIENT_ATTEMPT_QUOTA
from tests.support.sign_in import APP_REDIRECT_URI, get_page_error, get_redirect_parameters

ADDRESS = "ruth@example.com"


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def exhaust_tries(attempt):
    """Request a code, submit five wrong ones and return the correct one."""
    code = await attempt.request_code(ADDRESS)
    for _ in range(5):
        await attempt.submit_code(get_wrong_code(code))
    return code


async def list_stored_codes(context):
    async with context.database.read() as session:
        return (await session.execute(select(EmailCode.__table__))).all()


async def test_correct_code_redirects_to_the_app_with_its_state(attempt):
    response = await attempt.submit_code(await attempt.request_code(ADDRESS))

    assert response.headers["location"].startswith(f"{APP_REDIRECT_URI}?code=")
    assert get_redirect_parameters(response)["state"] == attempt.state


async def test_new_address_creates_a_user_without_a_profile(attempt):
    assert (await attempt.sign_in("email", ADDRESS))["hasProfile"] is False


async def test_address_ignores_letter_case_and_surrounding_spaces(create_member, sign_in):
    member = await create_member(email=ADDRESS)

    assert (await sign_in("email", "  Ruth@Example.COM ")).user_id == member.user_id


async def test_code_ignores_spaces(attempt):
    code = await attempt.request_code(ADDRESS)

    assert (await attempt.submit_code(f" {code[:3]} {code[3:]} ")).status_code == 303


async def test_known_and_unknown_addresses_get_the_same_page(attempt, create_member):
    await attempt.request_code(ADDRESS)
    unknown_page = (await attempt.open()).text
    await attempt.submit_form("restart")
    await create_member(email=ADDRESS)

    await attempt.request_code(ADDRESS)

    assert (await attempt.open()).text == unknown_page


async def test_mail_does_not_identify_the_service(attempt, stand_ins):
    await attempt.request_code(ADDRESS)

    [mail] = stand_ins.mail_inbox.mail
    text = f"{mail.subject} {mail.body}".lower()
    assert [word for word in ("porchlight", "conservative", "dating", "single") if word in text] == []


async def test_code_is_stored_hashed(attempt, context):
    code = await attempt.request_code(ADDRESS)

    [row] = await list_stored_codes(context)
    assert code.encode() not in row.code_hash


async def test_reopened_attempt_resumes_at_the_code_step(attempt):
    await attempt.request_code(ADDRESS)

    assert f"<strong>{ADDRESS}</strong>" in (await attempt.open()).text


async def test_restart_keeps_the_address_for_editing(attempt):
    await attempt.request_code(ADDRESS)

    response = await attempt.submit_form("restart", address=ADDRESS)

    assert f'type="email" value="{ADDRESS}"' in response.text


@pytest.mark.parametrize(
    "address", ["", "ruth", "ruth@example", "a@example.com\r\nBcc: b@example.com", "a\0@example.com"]
)
async def test_invalid_address_is_refused(attempt, address):
    assert "full email address" in get_page_error(await attempt.submit_form("send", address=address))


async def test_refused_address_is_shown_again_as_text(attempt):
    response = await attempt.submit_form("send", address='"><b>ruth')

    assert 'value="&#34;&gt;&lt;b&gt;ruth"' in response.text


async def test_wrong_code_is_refused_and_shown_again(attempt):
    wrong_code = get_wrong_code(await attempt.request_code(ADDRESS))

    response = await attempt.submit_code(wrong_code)

    assert get_page_error(response) == "That code didn’t work. Check it and try again."
    assert f'value="{wrong_code}"' in response.text


async def test_incomplete_code_uses_no_try(attempt):
    code = await attempt.request_code(ADDRESS)
    for _ in range(5):
        await attempt.submit_code("123")

    assert (await attempt.submit_code(code)).status_code == 303


async def test_expired_code_is_refused(attempt, advance_clock):
    code = await attempt.request_code(ADDRESS)
    advance_clock(minutes=10)

    assert "expired" in get_page_error(await attempt.submit_code(code))


async def test_reused_code_is_refused(attempt):
    code = await attempt.request_code(ADDRESS)
    await attempt.submit_code(code)

    assert "already used" in get_page_error(await attempt.submit_code(code))


async def test_refusal_of_a_replaced_code_mentions_the_newest_mail(attempt):
    first_code = await attempt.request_code(ADDRESS)
    await attempt.request_code(ADDRESS)

    assert "newest email" in get_page_error(await attempt.submit_code(first_code))


async def test_code_of_another_attempt_is_refused(create_attempt):
    first_attempt, second_attempt = create_attempt(), create_attempt()
    first_code = await first_attempt.request_code(ADDRESS)
    await second_attempt.request_code(ADDRESS)

    assert (await second_attempt.submit_code(first_code)).status_code == 422


async def test_correct_code_is_refused_after_five_wrong_ones(attempt):
    code = await exhaust_tries(attempt)

    assert "too many tries for this code" in get_page_error(await attempt.submit_code(code))


async def test_concurrent_guesses_get_no_extra_tries(attempt, context):
    wrong_code = get_wrong_code(await attempt.request_code(ADDRESS))

    await asyncio.gather(*(attempt.submit_code(wrong_code) for _ in range(9)))

    assert [row.failure_count for row in await list_stored_codes(context)] == [5]


async def test_address_is_locked_after_ten_wrong_codes(create_attempt):
    attempt = create_attempt()
    code = await attempt.request_code(ADDRESS)
    await exhaust_tries(create_attempt())
    await exhaust_tries(create_attempt())

    assert get_page_error(await attempt.submit_code(code)) == "That’s too many tries. Try again in 24 hours."


async def test_address_is_unlocked_a_day_later(attempt, advance_clock):
    await exhaust_tries(attempt)
    await exhaust_tries(attempt)

    advance_clock(days=1)

    assert "code" in await attempt.authorize("email", ADDRESS)


async def test_code_requests_are_limited_per_address(create_attempt):
    for _ in range(ADDRESS_CODE_QUOTA.count):
        await create_attempt().request_code(ADDRESS)

    response = await create_attempt().submit_form("send", address=ADDRESS)

    assert get_page_error(response) == "That’s too many tries. Try again in 60 minutes."


async def test_code_requests_are_limited_per_client(attempt, context):
    for _ in range(CLIENT_ATTEMPT_QUOTA.count):
        await context.rate_limiter.consume("sign_in", CLIENT_ATTEMPT_QUOTA, "127.0.0.1")

    assert (await attempt.submit_form("send", address=ADDRESS)).status_code == 429


async def test_mail_outage_gives_an_error_and_keeps_the_address(attempt, stand_ins):
    stand_ins.mail_inbox.is_available = False

    response = await attempt.submit_form("send", address=ADDRESS)

    assert get_page_error(response) == "We couldn’t send the email just now. Please try again."
    assert f'value="{ADDRESS}"' in response.text


async def test_failed_resend_leaves_the_first_code_valid(attempt, stand_ins):
    code = await attempt.request_code(ADDRESS)
    stand_ins.mail_inbox.is_available = False
    await attempt.submit_form("send", address=ADDRESS, step="code")

    assert (await attempt.submit_code(code)).status_code == 303


async def test_job_deletes_expired_codes(attempt, context, advance_clock, run_jobs):
    await attempt.request_code(ADDRESS)
    advance_clock(minutes=10)

    await run_jobs()

    assert await list_stored_codes(context) == []
