"""The production entry point: the `porchlight` command."""

import argparse
import asyncio
import gc
import sys

import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from porchlight.adapters.factory import create_adapters
from porchlight.app import create_app
from porchlight.backoffice.roles import UnknownAddressError, set_moderator_role
from porchlight.core.config import DatabaseSettings, Settings
from porchlight.core.database import run_migrations
from porchlight.core.logging import configure_logging
from porchlight.core.server import UVICORN_OPTIONS
from porchlight.policies.sign_in import normalize_address

GC_ALLOCATION_THRESHOLD = 20_000


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    app = create_app(settings, create_adapters(settings))
    # With the default of 700, full collections over thousands of open sockets are frequent, and each stalls them all.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def run_server(settings: Settings) -> None:
    uvicorn.run(
        "porchlight.main:create_production_app",
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        **UVICORN_OPTIONS,
    )


def format_settings_errors(error: ValidationError) -> str:
    lines = [f"{'.'.join(map(str, item['loc'])).upper() or 'Settings'}: {item['msg']}" for item in error.errors()]
    return "\n".join(lines)


def main() -> None:
    parser = argparse.ArgumentParser(prog="porchlight")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("serve", help="run the server")
    commands.add_parser("migrate", help="upgrade the database to the newest revision")
    role_parser = commands.add_parser("moderator", help="grant or revoke the moderator role")
    role_parser.add_argument("change", choices=["grant", "revoke"])
    role_parser.add_argument(
        "address", type=normalize_address, help="the e-mail address that the moderator signs in with"
    )
    arguments = parser.parse_args()
    try:
        if arguments.command == "serve":
            run_server(Settings())
        elif arguments.command == "migrate":
            run_migrations(DatabaseSettings())
        elif arguments.command == "moderator":
            is_moderator = arguments.change == "grant"
            asyncio.run(set_moderator_role(DatabaseSettings(), arguments.address, is_moderator=is_moderator))
    except UnknownAddressError as error:
        sys.exit(str(error))
    except ValidationError as error:
        sys.exit(format_settings_errors(error))
