"""Deleting an account revokes its Sign in with Apple token."""

from unittest.mock import AsyncMock

from porchlight.modules.sign_in.openid import OpenIdClient, ProviderRefusalError

ADDRESS = "ruth@example.com"


async def test_apple_refresh_token_is_revoked_after_an_outage(sign_in, stand_ins, run_jobs):
    provider = stand_ins.openid_provider
    user = await sign_in("apple", ADDRESS)
    provider.is_available = False
    await user.delete_account()
    await run_jobs()
    assert len(provider.active_refresh_tokens) == 1

    provider.is_available = True
    await run_jobs()

    assert provider.active_refresh_tokens == set()


async def test_refused_revocation_is_retried(sign_in, stand_ins, run_jobs, monkeypatch):
    await (await sign_in("apple", ADDRESS)).delete_account()
    with monkeypatch.context() as patch:
        patch.setattr(OpenIdClient, "revoke_refresh_token", AsyncMock(side_effect=ProviderRefusalError))
        await run_jobs()

    await run_jobs()

    assert stand_ins.openid_provider.active_refresh_tokens == set()
