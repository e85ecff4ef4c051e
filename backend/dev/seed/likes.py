from datetime import timedelta
from uuid import UUID

from porchlight.core.context import Context
from porchlight.models.likes import Like, Verdict
from porchlight.models.visits import Visit
from porchlight.modules.likes.queries import add_match

# Each row is (first member, second member, hours ago). In a like or a visit, the first member acts.
PENDING_LIKES = [
    ("Caroline", "Daniel", 0.3), ("Simone", "Daniel", 5), ("June", "Daniel", 27), ("Savannah", "Daniel", 70),
    ("Wyatt", "Hannah", 0.5), ("Luke", "Hannah", 3), ("Mateo", "Hannah", 26), ("Henry", "Hannah", 50),
    ("Caleb", "Hannah", 98), ("Sam", "Margaret", 8), ("Walter", "Margaret", 31),
]  # fmt: skip
MATCHES = [
    ("Daniel", "Grace", 20), ("Daniel", "Hannah", 49), ("Daniel", "Naomi", 96), ("Daniel", "Claire", 7),
    ("Hannah", "Marcus", 40), ("Hannah", "Owen", 4), ("Margaret", "James", 60),
]  # fmt: skip
VISITS = [
    ("Caroline", "Daniel", 0.2), ("Elena", "Daniel", 1.1), ("Simone", "Daniel", 5), ("Abigail", "Daniel", 22),
    ("Hannah", "Daniel", 25), ("Leah", "Daniel", 33), ("June", "Daniel", 75), ("Wyatt", "Hannah", 0.4),
    ("Nico", "Hannah", 1.2), ("Luke", "Hannah", 3), ("Isaac", "Hannah", 23), ("Daniel", "Hannah", 26),
    ("Tyler", "Hannah", 31), ("Henry", "Hannah", 50), ("Sam", "Margaret", 8), ("Hank", "Margaret", 29),
]  # fmt: skip


async def seed_likes(context: Context, user_ids: dict[str, UUID]) -> None:
    """Add pending likes, matches and visits."""
    now = context.now()
    async with context.database.begin() as session:
        returned_likes = [(second, first, age_hours) for first, second, age_hours in MATCHES]
        for sender, recipient, age_hours in [*PENDING_LIKES, *MATCHES, *returned_likes]:
            created_at = now - timedelta(hours=age_hours)
            session.add(
                Like(from_id=user_ids[sender], to_id=user_ids[recipient], verdict=Verdict.HOT, created_at=created_at)
            )
        for first, second, age_hours in MATCHES:
            match = await add_match(session, user_ids[first], user_ids[second], now - timedelta(hours=age_hours))
            match.is_seen_by_a = match.is_seen_by_b = True
        for visitor, visited, age_hours in VISITS:
            at = now - timedelta(hours=age_hours)
            session.add(Visit(visitor_id=user_ids[visitor], visited_id=user_ids[visited], at=at))
