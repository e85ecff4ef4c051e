"""Writes `openapi.json` for the production routes. It needs no database."""

import json
from pathlib import Path

from dev.settings import DevSettings
from porchlight.adapters.factory import create_adapters
from porchlight.app import create_app

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    settings = DevSettings()
    schema = create_app(settings, create_adapters(settings)).openapi()
    OUTPUT_PATH.write_text(json.dumps(schema, indent=2) + "\n")
