"""Classifies every route and socket event. `test_access_matrix.py` fails until a new one is listed here."""

from tests.support.openapi import CLIENT_EVENT_SCHEMAS, OPERATIONS

ROUTES = {f"{method} {path}" for method, path in OPERATIONS}
EVENTS = CLIENT_EVENT_SCHEMAS.keys() - {"auth"}

PUBLIC_ROUTES = {"GET /health", "GET /auth/providers", "GET /auth/{provider}/authorize", "POST /auth/sessions"}

# `GET /media/{key}` serves a suspended member their own photos only, for the export.
SUSPENDED_ROUTES = {
    "GET /me",
    "GET /me/export",
    "GET /me/export/archive",
    "DELETE /me",
    "DELETE /auth/sessions/current",
    "GET /media/{key}",
}

# These neither take nor return the id of another member or of their content. All others need a scenario.
OWN_DATA_OPERATIONS = {
    "GET /me",
    "GET /me/export",
    "GET /me/export/archive",
    "DELETE /me",
    "DELETE /auth/sessions/current",
    "PUT /me/profile",
    "PUT /me/location",
    "PUT /me/privacy",
    "GET /me/call-preferences",
    "PUT /me/call-preferences",
    "GET /me/notifications",
    "PUT /me/notifications/{kind}",
    "PUT /me/push-token",
    "POST /media",
    "GET /ads",
    "GET /ads/{id}/image",
    "GET /chatrooms",
    "GET /city/locations",
    "GET /games/{game}/standing",
    "POST /games/{game}/runs",
    "PUT /game-runs/{id}/score",
    "GET /gifts/allowance",
    "GET /promotions",
    "POST /promotions",
    "GET /scam-warnings",
    "DELETE /scam-warnings/{id}",
    "POST /subscriptions",
    "POST /subscriptions/refresh",
    "ping",
}

# The city delivers on a timer, so an absence needs the synchronization that `test_city_*.py` do.
CITY_EVENTS = {"city.join", "city.leave", "city.move", "city.say"}
