import json
from pathlib import Path

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
SCHEMAS = OPENAPI["components"]["schemas"]
OPERATIONS = [(method.upper(), path) for path, methods in OPENAPI["paths"].items() for method in methods]


def resolve_reference(reference):
    return SCHEMAS[reference.rpartition("/")[2]]


CLIENT_EVENT_SCHEMAS = {
    event_type: resolve_reference(reference)
    for event_type, reference in SCHEMAS["ClientEvent"]["discriminator"]["mapping"].items()
}
