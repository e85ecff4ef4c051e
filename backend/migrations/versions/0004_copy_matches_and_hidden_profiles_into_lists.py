"""Copy matches and hidden profiles into the lists that filter by them"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"

NEW_COLUMNS = [("likes", "is_match"), ("participants", "is_match"), ("game_scores", "is_hidden")]
MATCHED_PAIRS = "SELECT user_a, user_b FROM matches UNION ALL SELECT user_b, user_a FROM matches"

# Each index is (name, definition).
OLD_INDEXES = [
    ("ix_likes_received", "likes (to_id, created_at, from_id) WHERE verdict = 'hot'"),
    ("ix_gifts_to_id_at_id", "gifts (to_id, at, id)"),
    ("ix_participants_unread", "participants (user_id, last_message_at, conversation_id) WHERE unread_count > 0"),
    ("ix_game_scores_rank", "game_scores (game, score DESC, at, user_id)"),
    ("ix_profiles_unlisted", "profiles (user_id) WHERE is_under_review OR hide_profile"),
    ("ix_profiles_promoted", "profiles (promotion_ends_at) WHERE promotion_ends_at IS NOT NULL"),
]
INBOX = "participants (user_id, last_message_at, conversation_id)"
NEW_INDEXES = [
    ("ix_likes_pending", "likes (to_id, created_at, from_id) WHERE verdict = 'hot' AND NOT is_match"),
    ("ix_gifts_to_id_at_id", "gifts (to_id, at, id) INCLUDE (from_id)"),
    ("ix_participants_unread", f"{INBOX} INCLUDE (other_id, unread_count, is_muted) WHERE unread_count > 0"),
    ("ix_participants_matches", f"{INBOX} WHERE is_match"),
    ("ix_participants_new_people", f"{INBOX} WHERE NOT has_written AND NOT is_match"),
    ("ix_game_scores_rank", "game_scores (game, score DESC, at, user_id) WHERE NOT is_hidden"),
    ("ix_users_created_at_id", "users (created_at, id)"),
    ("ix_profiles_promoted", "profiles (promotion_ends_at) INCLUDE (user_id) WHERE promotion_ends_at IS NOT NULL"),
]


def replace_indexes(dropped_indexes: list[tuple[str, str]], created_indexes: list[tuple[str, str]]) -> None:
    for name, _ in dropped_indexes:
        op.drop_index(name)
    for name, definition in created_indexes:
        op.execute(f"CREATE INDEX {name} ON {definition}")


def upgrade() -> None:
    for table_name, column_name in NEW_COLUMNS:
        op.add_column(table_name, sa.Column(column_name, sa.Boolean, nullable=False, server_default=sa.false()))
    op.execute(f"UPDATE likes SET is_match = true WHERE (from_id, to_id) IN ({MATCHED_PAIRS})")
    op.execute(f"UPDATE participants SET is_match = true WHERE (user_id, other_id) IN ({MATCHED_PAIRS})")
    op.execute(
        "UPDATE game_scores SET is_hidden = true WHERE user_id IN (SELECT user_id FROM profiles WHERE hide_profile)"
    )
    replace_indexes(OLD_INDEXES, NEW_INDEXES)


def downgrade() -> None:
    replace_indexes(NEW_INDEXES, OLD_INDEXES)
    for table_name, column_name in NEW_COLUMNS:
        op.drop_column(table_name, column_name)
