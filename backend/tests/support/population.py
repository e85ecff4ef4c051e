"""Fills a database with enough profiles for the planner to choose as it would in production."""

from sqlalchemy import text

from porchlight.policies.search_area import list_cells_in_radius

METRO_GEOHASH = "dn6m9"
OTHER_CITY_GEOHASHES = ["9vg4m", "9rv25", "dp3wj", "dr5re", "9q5ct", "djgzz", "9xj64", "c23nb", "dhwfx"]

INSERT_PROFILES = text("""
    WITH new_users AS (
        INSERT INTO users (id, created_at, status, is_moderator)
        SELECT gen_random_uuid(), :now, 'active', false FROM generate_series(1, :member_count)
        RETURNING id, created_at
    ), numbered_users AS (SELECT *, row_number() OVER () AS number FROM new_users)
    INSERT INTO profiles (
        user_id, display_name, birth_date, gender, seeking, leaning, religion, education, hobbies, bio, photo_keys,
        geohash5, location_change_times, created_at, last_active_at, hide_visits, hide_profile, is_under_review,
        hidden_photo_keys, promotion_tier, promotion_ends_at
    )
    SELECT
        id, 'Member ' || number, DATE '1955-01-01' + (number * 7919 % 18000)::int,
        (ARRAY['man', 'woman'])[1 + number % 2], ARRAY[(ARRAY['woman', 'man'])[1 + number % 2]],
        (ARRAY['republican', 'conservative', 'libertarian'])[1 + number % 3],
        (ARRAY['protestant', 'catholic', 'orthodox', 'jewish', 'spiritual'])[1 + number % 5], 'bachelor',
        ARRAY['hiking', 'cooking'], repeat('Bio ', 50), ARRAY[gen_random_uuid()],
        cells[1 + number * 7919 % cardinality(cells)], '{}', created_at - INTERVAL '90 days',
        created_at - number * 7919 % 100003 * INTERVAL '1 minute', false, false, false, '{}',
        CASE WHEN number % 51 = 0 THEN 2 ELSE 0 END, CASE WHEN number % 51 = 0 THEN created_at + INTERVAL '1 day' END
    FROM numbered_users, CAST(:cells AS text[]) AS cells
""")


async def insert_population(context, member_count):
    """Insert `member_count` members around ten cities, 2% of them in the Spotlight, and update the statistics."""
    cells = [cell for city in [METRO_GEOHASH, *OTHER_CITY_GEOHASHES] for cell in list_cells_in_radius(city, 60)]
    async with context.database.begin() as session:
        await session.execute(INSERT_PROFILES, {"now": context.now(), "member_count": member_count, "cells": cells})
        await session.execute(text("ANALYZE users, profiles"))
