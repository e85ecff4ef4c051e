"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "ads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("subtitle", sa.Text(), nullable=False),
        sa.Column(
            "destination",
            sa.Enum("upgrade", "community", "link", name="addestination", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("link_url", sa.Text(), nullable=True),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(destination = 'link') = (link_url IS NOT NULL)", name=op.f("ck_ads_link_url")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ads")),
    )
    op.create_table(
        "authorization_codes",
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", "email", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("vouched_email", sa.Text(), nullable=True),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_authorization_codes")),
    )
    op.create_table(
        "chatrooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=False),
        sa.Column(
            "banner",
            sa.Enum(
                "front_porch",
                "great_outdoors",
                "faith_and_family",
                "liberty_hall",
                "supper_club",
                "game_day",
                "book_club",
                "over_fifty",
                name="roombanner",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chatrooms")),
    )
    op.create_table(
        "email_code_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("address_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_email_code_failures")),
    )
    op.create_index(
        op.f("ix_email_code_failures_address_hash_failed_at"),
        "email_code_failures",
        ["address_hash", "failed_at"],
        unique=False,
    )
    op.create_table(
        "email_codes",
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("is_replacement", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_challenge", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "snapshot_images",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("last_reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_snapshot_images")),
    )
    op.create_table(
        "social_attempts",
        sa.Column("provider_state", sa.Text(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", "email", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("nonce", sa.Text(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("provider_state", name=op.f("pk_social_attempts")),
    )
    op.create_table(
        "token_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", "email", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_revocations")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "suspended", "deleted", name="userstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column(
            "suspension_reason",
            sa.Enum(
                "scam",
                "spam",
                "harassment",
                "nudity",
                "fake_profile",
                "underage",
                "other",
                name="suspensionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
    )
    op.create_index(
        "ix_users_suspended", "users", ["id"], unique=False, postgresql_where=sa.text("suspension_reason IS NOT NULL")
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id_blocker_id"), "blocks", ["blocked_id", "blocker_id"], unique=False)
    op.create_index(
        op.f("ix_blocks_blocker_id_created_at_blocked_id"),
        "blocks",
        ["blocker_id", "created_at", "blocked_id"],
        unique=False,
    )
    op.create_table(
        "call_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("caller_id", sa.Uuid(), nullable=False),
        sa.Column("callee_id", sa.Uuid(), nullable=False),
        sa.Column("mode", sa.Enum("audio", "video", name="callmode", native_enum=False, length=32), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ringing", "connected", "ended", "missed", "declined", name="callstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connected_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("seconds", sa.Integer(), nullable=False),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hung_up",
                "declined",
                "no_answer",
                "busy",
                "connection_lost",
                "time_limit",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_silenced", sa.Boolean(), nullable=False),
        sa.Column("deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column("caller_session_id", sa.Uuid(), nullable=False),
        sa.Column("callee_session_id", sa.Uuid(), nullable=True),
        sa.Column("caller_connection_id", sa.Uuid(), nullable=False),
        sa.Column("callee_connection_id", sa.Uuid(), nullable=True),
        sa.Column("caller_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("callee_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["callee_id"], ["users.id"], name=op.f("fk_call_logs_callee_id")),
        sa.ForeignKeyConstraint(["caller_id"], ["users.id"], name=op.f("fk_call_logs_caller_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_call_logs")),
    )
    op.create_index(
        "ix_call_logs_active", "call_logs", ["deadline"], unique=False, postgresql_where=sa.text("deadline IS NOT NULL")
    )
    op.create_index(op.f("ix_call_logs_callee_id_started_at"), "call_logs", ["callee_id", "started_at"], unique=False)
    op.create_index(
        op.f("ix_call_logs_caller_id_callee_id_started_at"),
        "call_logs",
        ["caller_id", "callee_id", "started_at"],
        unique=False,
    )
    op.create_table(
        "call_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_contacts_only", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_call_preferences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_call_preferences")),
    )
    op.create_table(
        "city_bubbles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column(
            "location",
            sa.Enum("endless_city", "toy_forest", "superyacht", name="citylocation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_city_bubbles_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_city_bubbles")),
    )
    op.create_index(
        op.f("ix_city_bubbles_sender_id_created_at"), "city_bubbles", ["sender_id", "created_at"], unique=False
    )
    op.create_table(
        "city_presences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column(
            "location",
            sa.Enum("endless_city", "toy_forest", "superyacht", name="citylocation", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("instance_index", sa.Integer(), nullable=False),
        sa.Column("x", sa.Double(), nullable=False),
        sa.Column("y", sa.Double(), nullable=False),
        sa.Column("z", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_city_presences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_city_presences")),
        sa.UniqueConstraint("connection_id", name=op.f("uq_city_presences_connection_id")),
    )
    op.create_index(
        op.f("ix_city_presences_location_instance_index"),
        "city_presences",
        ["location", "instance_index"],
        unique=False,
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("initiator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["initiator_id"], ["users.id"], name=op.f("fk_conversations_initiator_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("member_ids", name=op.f("uq_conversations_member_ids")),
    )
    op.create_index(
        op.f("ix_conversations_initiator_id_created_at"), "conversations", ["initiator_id", "created_at"], unique=False
    )
    op.create_table(
        "game_runs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "game", sa.Enum("busy_road", "horseshoes", name="game", native_enum=False, length=32), nullable=False
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("score", sa.Integer(), nullable=True),
        sa.Column("is_personal_best", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_game_runs_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_game_runs")),
    )
    op.create_index(op.f("ix_game_runs_started_at"), "game_runs", ["started_at"], unique=False)
    op.create_index(op.f("ix_game_runs_user_id"), "game_runs", ["user_id"], unique=False)
    op.create_table(
        "game_scores",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "game", sa.Enum("busy_road", "horseshoes", name="game", native_enum=False, length=32), nullable=False
        ),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_game_scores_user_id")),
        sa.PrimaryKeyConstraint("user_id", "game", name=op.f("pk_game_scores")),
    )
    op.create_index(
        "ix_game_scores_rank", "game_scores", ["game", sa.literal_column("score DESC"), "at", "user_id"], unique=False
    )
    op.create_table(
        "gifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "catalog_code",
            sa.Enum(
                "rose",
                "honey",
                "coffee",
                "sunflower",
                "chocolate",
                "teddy-bear",
                "pie",
                "bouquet",
                "love-letter",
                "heart-box",
                "champagne",
                "ring",
                name="giftcode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_gifts_from_id")),
        sa.ForeignKeyConstraint(["to_id"], ["users.id"], name=op.f("fk_gifts_to_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_gifts")),
    )
    op.create_index(op.f("ix_gifts_from_id_at"), "gifts", ["from_id", "at"], unique=False)
    op.create_index(op.f("ix_gifts_to_id_at_id"), "gifts", ["to_id", "at", "id"], unique=False)
    op.create_table(
        "identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", "email", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("encrypted_refresh_token", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identities_user_id")),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "likes",
        sa.Column("from_id", sa.Uuid(), nullable=False),
        sa.Column("to_id", sa.Uuid(), nullable=False),
        sa.Column("verdict", sa.Enum("hot", "not", name="verdict", native_enum=False, length=32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["from_id"], ["users.id"], name=op.f("fk_likes_from_id")),
        sa.ForeignKeyConstraint(["to_id"], ["users.id"], name=op.f("fk_likes_to_id")),
        sa.PrimaryKeyConstraint("from_id", "to_id", name=op.f("pk_likes")),
    )
    op.create_index(
        "ix_likes_received",
        "likes",
        ["to_id", "created_at", "from_id"],
        unique=False,
        postgresql_where=sa.text("verdict = 'hot'"),
    )
    op.create_index(op.f("ix_likes_to_id_from_id"), "likes", ["to_id", "from_id"], unique=False)
    op.create_table(
        "matches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_a", sa.Uuid(), nullable=False),
        sa.Column("user_b", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_seen_by_a", sa.Boolean(), nullable=False),
        sa.Column("is_seen_by_b", sa.Boolean(), nullable=False),
        sa.CheckConstraint("user_a < user_b", name=op.f("ck_matches_ordered_pair")),
        sa.ForeignKeyConstraint(["user_a"], ["users.id"], name=op.f("fk_matches_user_a")),
        sa.ForeignKeyConstraint(["user_b"], ["users.id"], name=op.f("fk_matches_user_b")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matches")),
        sa.UniqueConstraint("user_a", "user_b", name=op.f("uq_matches_user_a_user_b")),
    )
    op.create_index(
        "ix_matches_unseen_by_a",
        "matches",
        ["user_a", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_seen_by_a"),
    )
    op.create_index(
        "ix_matches_unseen_by_b",
        "matches",
        ["user_b", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_seen_by_b"),
    )
    op.create_index(op.f("ix_matches_user_a_created_at_id"), "matches", ["user_a", "created_at", "id"], unique=False)
    op.create_index(op.f("ix_matches_user_b_created_at_id"), "matches", ["user_b", "created_at", "id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "usage",
            sa.Enum("unattached", "profile", "message", name="mediausage", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("thumbnail", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_media_owner_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_index(
        "ix_media_unattached", "media", ["created_at"], unique=False, postgresql_where=sa.text("usage = 'unattached'")
    )
    op.create_table(
        "notification_preferences",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "disabled_kinds",
            postgresql.ARRAY(
                sa.Enum(
                    "message",
                    "match",
                    "like",
                    "gift",
                    "incoming_call",
                    "missed_call",
                    name="notificationkind",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_preferences")),
    )
    op.create_table(
        "profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("gender", sa.Enum("man", "woman", name="gender", native_enum=False, length=32), nullable=False),
        sa.Column(
            "seeking",
            postgresql.ARRAY(sa.Enum("man", "woman", name="gender", native_enum=False, length=32)),
            nullable=False,
        ),
        sa.Column(
            "leaning",
            sa.Enum(
                "republican",
                "libertarian",
                "conservative",
                "independent",
                "other",
                name="leaning",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "religion",
            sa.Enum(
                "protestant",
                "catholic",
                "orthodox",
                "latter_day_saint",
                "other_christian",
                "jewish",
                "muslim",
                "hindu",
                "buddhist",
                "spiritual",
                "not_religious",
                "other",
                "undisclosed",
                name="religion",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "education",
            sa.Enum(
                "high_school",
                "trade_school",
                "some_college",
                "associate",
                "bachelor",
                "master",
                "doctorate",
                "undisclosed",
                name="education",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "hobbies",
            postgresql.ARRAY(
                sa.Enum(
                    "baking",
                    "barbecue",
                    "baseball",
                    "basketball",
                    "bible_study",
                    "board_games",
                    "boating",
                    "camping",
                    "cars",
                    "coffee",
                    "cooking",
                    "country_music",
                    "crafts",
                    "cycling",
                    "dancing",
                    "dogs",
                    "farming",
                    "fishing",
                    "fitness",
                    "football",
                    "gardening",
                    "golf",
                    "hiking",
                    "history",
                    "horses",
                    "hunting",
                    "live_music",
                    "motorcycles",
                    "movies",
                    "painting",
                    "photography",
                    "politics",
                    "reading",
                    "running",
                    "shooting",
                    "singing",
                    "skiing",
                    "travel",
                    "volunteering",
                    "woodworking",
                    name="hobby",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("bio", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("geohash5", sa.String(length=5, collation="C"), nullable=True),
        sa.Column(
            "geohash3",
            sa.String(length=3, collation="C"),
            sa.Computed("left(geohash5, 3)", persisted=True),
            nullable=True,
        ),
        sa.Column("location_change_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("hide_visits", sa.Boolean(), nullable=False),
        sa.Column("hide_profile", sa.Boolean(), nullable=False),
        sa.Column("is_under_review", sa.Boolean(), nullable=False),
        sa.Column("hidden_photo_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("promotion_tier", sa.Integer(), nullable=False),
        sa.Column("promotion_ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_profiles_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profiles")),
    )
    op.create_index("ix_profiles_hobbies", "profiles", ["hobbies"], unique=False, postgresql_using="gin")
    op.create_index(
        "ix_profiles_nearby_rank",
        "profiles",
        [
            "geohash3",
            "gender",
            "promotion_tier",
            "last_active_at",
            "user_id",
            "geohash5",
            "birth_date",
            "created_at",
            "leaning",
            "religion",
            "education",
        ],
        unique=False,
        postgresql_include=["seeking", "promotion_ends_at", "hide_profile", "is_under_review"],
    )
    op.create_index(
        "ix_profiles_promoted",
        "profiles",
        ["promotion_ends_at"],
        unique=False,
        postgresql_where=sa.text("promotion_ends_at IS NOT NULL"),
    )
    op.create_index(
        "ix_profiles_rank",
        "profiles",
        [
            "gender",
            "promotion_tier",
            "last_active_at",
            "user_id",
            "birth_date",
            "created_at",
            "leaning",
            "religion",
            "education",
        ],
        unique=False,
        postgresql_include=["seeking", "promotion_ends_at", "hide_profile", "is_under_review"],
        postgresql_where=sa.text("NOT hide_profile"),
    )
    op.create_index(
        "ix_profiles_under_review", "profiles", ["user_id"], unique=False, postgresql_where=sa.text("is_under_review")
    )
    op.create_index(
        "ix_profiles_unlisted",
        "profiles",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("is_under_review OR hide_profile"),
    )
    op.create_table(
        "promotions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("boost", "spotlight", name="promotionkind", native_enum=False, length=32), nullable=False
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_promotions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_promotions")),
    )
    op.create_index(op.f("ix_promotions_user_id_starts_at"), "promotions", ["user_id", "starts_at"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reported_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "profile",
                "message",
                "roomMessage",
                "photo",
                "cityBubble",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam_scam",
                "harassment",
                "nudity",
                "fake_profile",
                "underage",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("open", "actioned", "dismissed", name="reportstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("has_auto_hidden_target", sa.Boolean(), nullable=False),
        sa.Column("snapshot", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("image_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(["reported_id"], ["users.id"], name=op.f("fk_reports_reported_id")),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["target_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_index(op.f("ix_reports_reported_id_created_at"), "reports", ["reported_id", "created_at"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id_created_at"), "reports", ["reporter_id", "created_at"], unique=False)
    op.create_index(op.f("ix_reports_status_created_at"), "reports", ["status", "created_at"], unique=False)
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_table(
        "retained_identities",
        sa.Column("identity_hash", sa.LargeBinary(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_retained_identities_user_id")),
        sa.PrimaryKeyConstraint("identity_hash", name=op.f("pk_retained_identities")),
    )
    op.create_index(op.f("ix_retained_identities_user_id"), "retained_identities", ["user_id"], unique=False)
    op.create_table(
        "room_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["room_id"], ["chatrooms.id"], name=op.f("fk_room_messages_room_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_room_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_room_messages")),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_room_messages_sender_id_client_id")),
    )
    op.create_index(op.f("ix_room_messages_room_id_at_id"), "room_messages", ["room_id", "at", "id"], unique=False)
    op.create_index(op.f("ix_room_messages_sender_id_at"), "room_messages", ["sender_id", "at"], unique=False)
    op.create_table(
        "room_presences",
        sa.Column("connection_id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["room_id"], ["chatrooms.id"], name=op.f("fk_room_presences_room_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_room_presences_user_id")),
        sa.PrimaryKeyConstraint("connection_id", name=op.f("pk_room_presences")),
    )
    op.create_index(op.f("ix_room_presences_room_id_user_id"), "room_presences", ["room_id", "user_id"], unique=False)
    op.create_table(
        "scam_warnings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("suspended_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["suspended_id"], ["users.id"], name=op.f("fk_scam_warnings_suspended_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_scam_warnings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scam_warnings")),
        sa.UniqueConstraint("user_id", "suspended_id", name=op.f("uq_scam_warnings_user_id_suspended_id")),
    )
    op.create_index(op.f("ix_scam_warnings_suspended_id"), "scam_warnings", ["suspended_id"], unique=False)
    op.create_index(
        op.f("ix_scam_warnings_user_id_created_at_id"), "scam_warnings", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "plan", sa.Enum("d7", "m1", "m3", "m6", "m12", name="plan", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "source",
            sa.Enum("store", "paypal", name="subscriptionsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "grace", "cancelled", "expired", name="subscriptionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("period_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("original_tx_id", sa.Text(), nullable=False),
        sa.Column("next_verification_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_subscriptions")),
        sa.UniqueConstraint("original_tx_id", name=op.f("uq_subscriptions_original_tx_id")),
    )
    op.create_index(
        op.f("ix_subscriptions_next_verification_at"), "subscriptions", ["next_verification_at"], unique=False
    )
    op.create_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visitor_id", sa.Uuid(), nullable=False),
        sa.Column("visited_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["visited_id"], ["users.id"], name=op.f("fk_visits_visited_id")),
        sa.ForeignKeyConstraint(["visitor_id"], ["users.id"], name=op.f("fk_visits_visitor_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_visits")),
    )
    op.create_index(
        op.f("ix_visits_visited_id_at_id"),
        "visits",
        ["visited_id", "at", "id"],
        unique=False,
        postgresql_include=["visitor_id"],
    )
    op.create_index(
        op.f("ix_visits_visitor_id_visited_id_at"), "visits", ["visitor_id", "visited_id", "at"], unique=False
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "dismiss",
                "hide",
                "restore",
                "suspend",
                "reinstate",
                "auto_hide",
                "rejoin",
                "correct_birth_date",
                "save_ad",
                "save_chatroom",
                "grant_role",
                "revoke_role",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["users.id"], name=op.f("fk_audit_entries_member_id")),
        sa.ForeignKeyConstraint(["moderator_id"], ["users.id"], name=op.f("fk_audit_entries_moderator_id")),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], name=op.f("fk_audit_entries_report_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False)
    op.create_index(
        op.f("ix_audit_entries_member_id_created_at"), "audit_entries", ["member_id", "created_at"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text", "sticker", "gif", "image", "gift", "call", name="messagekind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("media_key", sa.Uuid(), nullable=True),
        sa.Column("media_width", sa.Integer(), nullable=True),
        sa.Column("media_height", sa.Integer(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["media_key"], ["media.key"], name=op.f("fk_messages_media_key"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id", "sequence_number", name=op.f("uq_messages_conversation_id_sequence_number")
        ),
        sa.UniqueConstraint("sender_id", "client_id", name=op.f("uq_messages_sender_id_client_id")),
    )
    op.create_index(
        "ix_messages_media_key",
        "messages",
        ["media_key"],
        unique=False,
        postgresql_where=sa.text("media_key IS NOT NULL"),
    )
    op.create_index(op.f("ix_messages_sender_id_sent_at"), "messages", ["sender_id", "sent_at"], unique=False)
    op.create_index(
        "ix_messages_unread", "messages", ["conversation_id"], unique=False, postgresql_where=sa.text("read_at IS NULL")
    )
    op.create_table(
        "participants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("other_id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("has_written", sa.Boolean(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_read_only", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_participants_conversation_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["other_id"], ["users.id"], name=op.f("fk_participants_other_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_participants_user_id")),
        sa.PrimaryKeyConstraint("user_id", "other_id", name=op.f("pk_participants")),
        sa.UniqueConstraint("conversation_id", "user_id", name=op.f("uq_participants_conversation_id_user_id")),
    )
    op.create_index(
        "ix_participants_unread",
        "participants",
        ["user_id", "last_message_at", "conversation_id"],
        unique=False,
        postgresql_where=sa.text("unread_count > 0"),
    )
    op.create_index(
        op.f("ix_participants_user_id_last_message_at_conversation_id"),
        "participants",
        ["user_id", "last_message_at", "conversation_id"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["auth_sessions.id"], name=op.f("fk_push_tokens_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_session_id"), "push_tokens", ["session_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_push_tokens_session_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_participants_user_id_last_message_at_conversation_id"), table_name="participants")
    op.drop_index("ix_participants_unread", table_name="participants", postgresql_where=sa.text("unread_count > 0"))
    op.drop_table("participants")
    op.drop_index("ix_messages_unread", table_name="messages", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(op.f("ix_messages_sender_id_sent_at"), table_name="messages")
    op.drop_index("ix_messages_media_key", table_name="messages", postgresql_where=sa.text("media_key IS NOT NULL"))
    op.drop_table("messages")
    op.drop_index(op.f("ix_audit_entries_member_id_created_at"), table_name="audit_entries")
    op.drop_index(op.f("ix_audit_entries_created_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(op.f("ix_visits_visitor_id_visited_id_at"), table_name="visits")
    op.drop_index(op.f("ix_visits_visited_id_at_id"), table_name="visits", postgresql_include=["visitor_id"])
    op.drop_table("visits")
    op.drop_index(op.f("ix_subscriptions_next_verification_at"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("ix_scam_warnings_user_id_created_at_id"), table_name="scam_warnings")
    op.drop_index(op.f("ix_scam_warnings_suspended_id"), table_name="scam_warnings")
    op.drop_table("scam_warnings")
    op.drop_index(op.f("ix_room_presences_room_id_user_id"), table_name="room_presences")
    op.drop_table("room_presences")
    op.drop_index(op.f("ix_room_messages_sender_id_at"), table_name="room_messages")
    op.drop_index(op.f("ix_room_messages_room_id_at_id"), table_name="room_messages")
    op.drop_table("room_messages")
    op.drop_index(op.f("ix_retained_identities_user_id"), table_name="retained_identities")
    op.drop_table("retained_identities")
    op.drop_index(op.f("ix_reports_target_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_status_created_at"), table_name="reports")
    op.drop_index(op.f("ix_reports_reporter_id_created_at"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_id_created_at"), table_name="reports")
    op.drop_index("ix_reports_open", table_name="reports", postgresql_where=sa.text("status = 'open'"))
    op.drop_table("reports")
    op.drop_index(op.f("ix_promotions_user_id_starts_at"), table_name="promotions")
    op.drop_table("promotions")
    op.drop_index(
        "ix_profiles_unlisted", table_name="profiles", postgresql_where=sa.text("is_under_review OR hide_profile")
    )
    op.drop_index("ix_profiles_under_review", table_name="profiles", postgresql_where=sa.text("is_under_review"))
    op.drop_index(
        "ix_profiles_rank",
        table_name="profiles",
        postgresql_include=["seeking", "promotion_ends_at", "hide_profile", "is_under_review"],
        postgresql_where=sa.text("NOT hide_profile"),
    )
    op.drop_index(
        "ix_profiles_promoted", table_name="profiles", postgresql_where=sa.text("promotion_ends_at IS NOT NULL")
    )
    op.drop_index(
        "ix_profiles_nearby_rank",
        table_name="profiles",
        postgresql_include=["seeking", "promotion_ends_at", "hide_profile", "is_under_review"],
    )
    op.drop_index("ix_profiles_hobbies", table_name="profiles", postgresql_using="gin")
    op.drop_table("profiles")
    op.drop_table("notification_preferences")
    op.drop_index("ix_media_unattached", table_name="media", postgresql_where=sa.text("usage = 'unattached'"))
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
    op.drop_index(op.f("ix_matches_user_b_created_at_id"), table_name="matches")
    op.drop_index(op.f("ix_matches_user_a_created_at_id"), table_name="matches")
    op.drop_index("ix_matches_unseen_by_b", table_name="matches", postgresql_where=sa.text("NOT is_seen_by_b"))
    op.drop_index("ix_matches_unseen_by_a", table_name="matches", postgresql_where=sa.text("NOT is_seen_by_a"))
    op.drop_table("matches")
    op.drop_index(op.f("ix_likes_to_id_from_id"), table_name="likes")
    op.drop_index("ix_likes_received", table_name="likes", postgresql_where=sa.text("verdict = 'hot'"))
    op.drop_table("likes")
    op.drop_index(op.f("ix_identities_user_id"), table_name="identities")
    op.drop_table("identities")
    op.drop_index(op.f("ix_gifts_to_id_at_id"), table_name="gifts")
    op.drop_index(op.f("ix_gifts_from_id_at"), table_name="gifts")
    op.drop_table("gifts")
    op.drop_index("ix_game_scores_rank", table_name="game_scores")
    op.drop_table("game_scores")
    op.drop_index(op.f("ix_game_runs_user_id"), table_name="game_runs")
    op.drop_index(op.f("ix_game_runs_started_at"), table_name="game_runs")
    op.drop_table("game_runs")
    op.drop_index(op.f("ix_conversations_initiator_id_created_at"), table_name="conversations")
    op.drop_table("conversations")
    op.drop_index(op.f("ix_city_presences_location_instance_index"), table_name="city_presences")
    op.drop_table("city_presences")
    op.drop_index(op.f("ix_city_bubbles_sender_id_created_at"), table_name="city_bubbles")
    op.drop_table("city_bubbles")
    op.drop_table("call_preferences")
    op.drop_index(op.f("ix_call_logs_caller_id_callee_id_started_at"), table_name="call_logs")
    op.drop_index(op.f("ix_call_logs_callee_id_started_at"), table_name="call_logs")
    op.drop_index("ix_call_logs_active", table_name="call_logs", postgresql_where=sa.text("deadline IS NOT NULL"))
    op.drop_table("call_logs")
    op.drop_index(op.f("ix_blocks_blocker_id_created_at_blocked_id"), table_name="blocks")
    op.drop_index(op.f("ix_blocks_blocked_id_blocker_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_index(op.f("ix_auth_sessions_expires_at"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index("ix_users_suspended", table_name="users", postgresql_where=sa.text("suspension_reason IS NOT NULL"))
    op.drop_table("users")
    op.drop_table("token_revocations")
    op.drop_table("social_attempts")
    op.drop_table("snapshot_images")
    op.drop_table("email_codes")
    op.drop_index(op.f("ix_email_code_failures_address_hash_failed_at"), table_name="email_code_failures")
    op.drop_table("email_code_failures")
    op.drop_table("chatrooms")
    op.drop_table("authorization_codes")
    op.drop_table("ads")
