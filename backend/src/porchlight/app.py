from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from porchlight.backoffice.routers import BACKOFFICE_ROUTERS
from porchlight.core.adapters import Adapters
from porchlight.core.config import Settings
from porchlight.core.context import Context
from porchlight.core.error_handlers import add_error_handlers
from porchlight.core.errors import ErrorResponse
from porchlight.core.logging import RequestLogMiddleware
from porchlight.core.pages import STATIC_DIRECTORY
from porchlight.core.response_headers import DefaultHeadersMiddleware
from porchlight.jobs.scheduler import create_scheduler, stop_scheduler
from porchlight.modules.routers import list_routers
from porchlight.policies.request_limits import MAX_JSON_BODY_BYTES
from porchlight.websocket import endpoint, events


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: Context = app.state.context
    scheduler = create_scheduler(context)
    scheduler.start()
    yield
    await stop_scheduler(context, scheduler)
    await context.adapters.broker.close()
    await context.database.engine.dispose()


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    app = FastAPI(
        title="Porchlight",
        version="1.0.0",
        lifespan=manage_lifespan,
        openapi_url=None,
        webhooks=events.schema_router,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
        # OpenTelemetry would record paths and refused input.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = Context(settings, adapters)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    add_error_handlers(app)
    app.add_middleware(DefaultHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in list_routers():
        app.include_router(router)
    for router in BACKOFFICE_ROUTERS:
        app.include_router(router, include_in_schema=False)
    app.include_router(endpoint.router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app
