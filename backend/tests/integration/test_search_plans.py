"""The planner can choose a plan that reads every profile, and the results would not show it."""

from sqlalchemy import event

from benchmarks.population import METRO_GEOHASH, insert_population

MEMBER_COUNT = 20_000
MAX_READ_ROW_COUNT = 500

# Each case is (path, filters, the index that its scans must read).
CASES = [
    ("/discover/search", {}, "ix_profiles_rank"),
    ("/discover/search", {"minAge": 25, "maxAge": 40}, "ix_profiles_rank"),
    ("/discover/search", {"distanceBand": "under_50_km"}, "ix_profiles_nearby_rank"),
    ("/discover/search", {"distanceBand": "under_200_km", "minAge": 25, "maxAge": 40}, "ix_profiles_nearby_rank"),
    ("/discover/search", {"hobbies": ["hiking"]}, "ix_profiles_rank"),
    ("/discover/search", {"hobbies": ["skiing"]}, "ix_profiles_hobbies"),
    ("/swipe/candidates", {}, "ix_profiles_rank"),
    ("/swipe/candidates", {"distanceBand": "under_50_km"}, "ix_profiles_nearby_rank"),
]


def list_plan_nodes(node):
    return [node, *(descendant for child in node.get("Plans", []) for descendant in list_plan_nodes(child))]


def count_read_profiles(nodes):
    scans = [node for node in nodes if node.get("Relation Name") == "profiles"]
    return sum((scan["Actual Rows"] + scan.get("Rows Removed by Filter", 0)) * scan["Actual Loops"] for scan in scans)


def format_literal(value):
    if isinstance(value, list | tuple):
        return f"ARRAY[{', '.join(map(format_literal, value))}]"
    if isinstance(value, bytes):
        return f"decode('{value.hex()}', 'hex')"
    return f"'{value}'"


async def explain_search(context, viewer, path, body):
    """Send a search, and return its next cursor and the plan nodes of its last statement."""
    executions = []

    def record_execution(_connection, _cursor, statement, parameters, *_arguments):
        executions.append((statement, parameters))

    event.listen(context.database.engine.sync_engine, "before_cursor_execute", record_execution)
    response = (await viewer.client.post(path, json=body)).raise_for_status()
    event.remove(context.database.engine.sync_engine, "before_cursor_execute", record_execution)
    statement, parameters = executions[-1]
    async with context.database.engine.connect() as connection:
        # Only EXECUTE shows the generic plan, which is the one that the server runs.
        driver_connection = (await connection.get_raw_connection()).driver_connection
        await driver_connection.execute(f"PREPARE search AS {statement}")
        arguments = ", ".join(map(format_literal, parameters))
        result = await connection.exec_driver_sql(f"EXPLAIN (ANALYZE, FORMAT JSON) EXECUTE search({arguments})")
        await connection.exec_driver_sql("DEALLOCATE search")
    return response.json()["nextCursor"], list_plan_nodes(result.scalar_one()[0]["Plan"])


async def test_each_search_reads_few_rows_of_its_index(context, create_member, subtests):
    viewer = await create_member(gender="man", seeking=["woman"], geohash5=METRO_GEOHASH, is_upgraded=True)
    async with context.database.begin() as session:
        await insert_population(session, MEMBER_COUNT, context.now())

    for path, filters, index_name in CASES:
        cursor = None
        for page_number in (1, 2):
            with subtests.test(path=path, filters=filters, page_number=page_number):
                cursor, nodes = await explain_search(context, viewer, path, {**filters, "cursor": cursor})

                assert index_name in {node.get("Index Name") for node in nodes}
                assert count_read_profiles(nodes) < MAX_READ_ROW_COUNT
