"""Fails when a response or an event gains a field that only its owner may read."""

import re

from tests.support.openapi import SCHEMAS

PRIVATE_FIELD_PATTERN = re.compile(r"email|birth|geohash|lastActive|hide(Visits|Profile)|contactsOnly", re.IGNORECASE)
OWN_DATA_SCHEMA_NAMES = {"CallPreferences", "LocationUpdate", "Me", "OwnProfile", "PrivacyUpdate", "ProfileUpdate"}


def test_private_fields_appear_only_in_a_members_own_data():
    schema_names = {
        name for name, schema in SCHEMAS.items() if any(map(PRIVATE_FIELD_PATTERN.search, schema.get("properties", {})))
    }

    assert schema_names == OWN_DATA_SCHEMA_NAMES
