import html
import re
import secrets
from dataclasses import dataclass, field

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dev.stand_ins import StandIns

APP_REDIRECT_URI = "porchlight://sign-in"


def get_redirect_parameters(response):
    assert response.status_code == 303
    return dict(httpx2.URL(response.headers["location"]).params)


def get_page_error(response):
    """Return the text of the page's inline error."""
    return html.unescape(re.search(r'role="alert".*?</svg>(.*?)</p>', response.text, re.DOTALL).group(1).strip())


@dataclass
class SignInAttempt:
    """What the app and its browser do during one sign-in."""

    client: httpx2.AsyncClient
    stand_ins: StandIns
    redirect_uri: str = APP_REDIRECT_URI
    state: str = field(default_factory=secrets.token_urlsafe)
    code_verifier: str = field(default_factory=secrets.token_urlsafe)

    @property
    def query(self):
        code_challenge = create_s256_code_challenge(self.code_verifier)
        return {"redirect_uri": self.redirect_uri, "state": self.state, "code_challenge": code_challenge}

    async def open(self, provider="email"):
        return await self.client.get(f"/auth/{provider}/authorize", params=self.query)

    async def submit_form(self, action, **fields):
        return await self.client.post(f"/auth/email/{action}", params=self.query, data=fields)

    async def request_code(self, address):
        """Submit the address step and return the code that the inbox received."""
        assert (await self.submit_form("send", address=address)).status_code == 303
        return self.stand_ins.mail_inbox.mail[0].code

    async def submit_code(self, code):
        return await self.submit_form("verify", code=code)

    async def get_provider_response(self, provider, **consent_fields):
        """Go through the provider's page and return the parameters that it sends to the callback."""
        consent_url = (await self.open(provider)).headers["location"]
        response = await self.client.post(consent_url, data=consent_fields)
        if provider == "google":
            return get_redirect_parameters(response)
        return dict(re.findall(r'name="(\w+)" value="(.*?)"', response.text))

    async def send_callback(self, provider, parameters):
        if provider == "google":
            return await self.client.get("/auth/google/callback", params=parameters)
        return await self.client.post("/auth/apple/callback", data=parameters)

    async def authorize(self, provider, address):
        """Complete the browser's part and return the parameters of the redirect to the app."""
        if provider == "email":
            return get_redirect_parameters(await self.submit_code(await self.request_code(address)))
        parameters = await self.get_provider_response(provider, email=address)
        return get_redirect_parameters(await self.send_callback(provider, parameters))

    async def exchange(self, code):
        return await self.client.post("/auth/sessions", json={"code": code, "codeVerifier": self.code_verifier})

    async def sign_in(self, provider, address):
        code = (await self.authorize(provider, address))["code"]
        return (await self.exchange(code)).raise_for_status().json()
