"""The development entry point: the server with stand-ins, dev routes and seed data."""

import argparse
import asyncio
import logging
import signal
import sys
from contextlib import suppress

import structlog
import uvicorn
from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.database import ForeignDatabaseError, create_database, drop_database
from dev.routes.reset import create_reset_router
from dev.seed import seed_database
from dev.settings import DevSettings
from dev.simulation.server import SimulatingServer
from dev.snapshot import take_snapshot
from dev.stand_ins import StandIns
from porchlight.core.server import UVICORN_OPTIONS


async def serve(settings: DevSettings, is_seeded: bool, is_temporary: bool) -> None:
    stand_ins = StandIns()
    app = create_dev_app(settings, stand_ins)
    if is_temporary:
        app.include_router(create_reset_router(await take_snapshot(app.state.context.database)))
    await stand_ins.store.import_subscriptions(app.state.context.database)
    if is_seeded:
        await seed_database(app.state.context, stand_ins)
    print(f"Porchlight server: http://localhost:{settings.port}", flush=True)
    config = uvicorn.Config(app, host=settings.host, port=settings.port, **UVICORN_OPTIONS)
    server = SimulatingServer(config, app.state.context) if is_seeded else uvicorn.Server(config)
    await server.serve()


def main() -> None:
    parser = argparse.ArgumentParser()
    parser.add_argument("--no-seed", action="store_true", help="start without seed data and simulated members")
    parser.add_argument("--drop-database", action="store_true", help="allow /dev/reset and drop the database on exit")
    arguments = parser.parse_args()
    structlog.configure(
        # Metro shares the terminal, so requests are not logged.
        wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING),
        # The default formatter blocks the event loop for seconds on each traceback.
        processors=[structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)],
    )
    settings = DevSettings()
    try:
        asyncio.run(create_database(settings))
    except ForeignDatabaseError as error:
        sys.exit(str(error))
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL ({reason}). Set DATABASE_URL in backend/.env to a role with CREATEDB.")
    # uvicorn raises the signal again after its shutdown; as KeyboardInterrupt it leaves time for the cleanup below.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with suppress(KeyboardInterrupt):
        asyncio.run(serve(settings, is_seeded=not arguments.no_seed, is_temporary=arguments.drop_database))
    if arguments.drop_database:
        asyncio.run(drop_database(settings))


if __name__ == "__main__":
    main()
