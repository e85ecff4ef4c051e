from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.routes import backoffice, clock, members, openid, pushes, sign_in, store
from dev.stand_ins import StandIns
from porchlight.adapters.factory import create_adapters
from porchlight.app import create_app
from porchlight.core.config import Settings

DEV_ROUTERS = [
    backoffice.router,
    clock.router,
    members.router,
    openid.router,
    sign_in.router,
    pushes.router,
    store.router,
]
# The browser preview is served from another port of this computer.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_app(settings: Settings, stand_ins: StandIns) -> FastAPI:
    app = create_app(settings, stand_ins.replace_adapters(create_adapters(settings)))
    app.state.stand_ins = stand_ins
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=PREVIEW_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    for router in DEV_ROUTERS:
        app.include_router(router, prefix="/dev", include_in_schema=False)
    return app
