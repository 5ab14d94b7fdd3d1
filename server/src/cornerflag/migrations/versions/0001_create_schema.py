"""Create schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "activity_tombstones",
        sa.Column("activity_id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("activity_id", name=op.f("pk_activity_tombstones")),
    )
    op.create_table(
        "cities",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("region_name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "direct",
                "team",
                "league",
                "teamToTeam",
                name="conversationkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("other_ref_id", sa.Uuid(), nullable=True),
        sa.Column("chat_channel_id", sa.Text(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("last_activity_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("notify_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(other_ref_id IS NULL) = (kind IN ('team', 'league'))", name=op.f("ck_conversations_pair_by_kind")
        ),
        sa.CheckConstraint("other_ref_id IS NOT NULL OR id = ref_id", name=op.f("ck_conversations_shared_id")),
        sa.CheckConstraint("ref_id < other_ref_id", name=op.f("ck_conversations_ordered_pair")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint("chat_channel_id", name=op.f("uq_conversations_chat_channel_id")),
        sa.UniqueConstraint("ref_id", "other_ref_id", name=op.f("uq_conversations_ref_id_other_ref_id")),
    )
    op.create_index(
        op.f("ix_conversations_notify_at"),
        "conversations",
        ["notify_at"],
        unique=False,
        postgresql_where=sa.text("notify_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_conversations_other_ref_id"), "conversations", ["other_ref_id"], unique=False)
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_table(
        "pro_players",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("team_name", sa.Text(), nullable=False),
        sa.Column("competition", sa.Text(), nullable=False),
        sa.Column("season", sa.Text(), nullable=False),
        sa.Column(
            "position",
            sa.Enum("GK", "DEF", "MID", "FWD", name="position", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("matches", sa.Integer(), nullable=False),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("goals", sa.Integer(), nullable=False),
        sa.Column("assists", sa.Integer(), nullable=False),
        sa.Column("saves", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pro_players")),
        sa.UniqueConstraint("name", name=op.f("uq_pro_players_name")),
    )
    op.create_table(
        "ranking_entries",
        sa.Column("snapshot_id", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column(
            "position",
            sa.Enum("GK", "DEF", "MID", "FWD", name="position", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("rating_count", sa.Integer(), nullable=False),
        sa.Column("score_sum", sa.Integer(), nullable=False),
        sa.Column("score", sa.Double(), nullable=False),
        sa.Column("global_rank", sa.Integer(), nullable=False),
        sa.Column("position_rank", sa.Integer(), nullable=False),
        sa.Column("city_rank", sa.Integer(), nullable=False),
        sa.Column("city_position_rank", sa.Integer(), nullable=False),
        sa.Column("previous_global_rank", sa.Integer(), nullable=True),
        sa.Column("previous_position_rank", sa.Integer(), nullable=True),
        sa.Column("previous_city_rank", sa.Integer(), nullable=True),
        sa.Column("previous_city_position_rank", sa.Integer(), nullable=True),
        sa.PrimaryKeyConstraint("snapshot_id", "user_id", name=op.f("pk_ranking_entries")),
    )
    op.create_index(
        op.f("ix_ranking_entries_snapshot_id_city_id_global_rank"),
        "ranking_entries",
        ["snapshot_id", "city_id", "global_rank"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ranking_entries_snapshot_id_global_rank"),
        "ranking_entries",
        ["snapshot_id", "global_rank"],
        unique=False,
    )
    op.create_table(
        "ranking_snapshots",
        sa.Column("id", sa.Integer(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "period",
            sa.Enum(
                "allTime",
                "last12Months",
                "last90Days",
                "last30Days",
                name="rankingperiod",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ranking_snapshots")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "city_names",
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("search_weight", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_city_names_city_id")),
        sa.PrimaryKeyConstraint("search_name", "city_id", name=op.f("pk_city_names")),
    )
    op.create_table(
        "leagues",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("season", sa.Text(), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("points_win", sa.Integer(), nullable=False),
        sa.Column("points_draw", sa.Integer(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("points_draw BETWEEN 0 AND points_win", name=op.f("ck_leagues_points_order")),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_leagues_city_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leagues")),
    )
    op.create_index(op.f("ix_leagues_city_id"), "leagues", ["city_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("auth_subject", sa.Text(), server_default=sa.text("(gen_random_uuid())::text"), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("needs_new_password", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("birth_year", sa.Integer(), nullable=True),
        sa.Column(
            "position",
            sa.Enum("GK", "DEF", "MID", "FWD", name="position", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.Column(
            "foot",
            sa.Enum("L", "R", "B", name="foot", native_enum=False, create_constraint=True, length=32),
            nullable=True,
        ),
        sa.Column("city_id", sa.Integer(), nullable=True),
        sa.Column(
            "visibility",
            sa.Enum("public", "friends", name="visibility", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("rating_count", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("score_sum", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column(
            "rating_avg",
            sa.Double(),
            sa.Computed("CASE WHEN rating_count >= 3 THEN score_sum::float8 / rating_count END", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "negated_score",
            sa.Double(),
            sa.Computed(
                "-CASE WHEN (rating_count >= 3) THEN CAST(score_sum + 30 AS DOUBLE PRECISION) / CAST(CAST(rating_count + 5 AS DOUBLE PRECISION) AS DOUBLE PRECISION) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_users_email_until_deleted")),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_users_city_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_users_photo_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_city_id"), "users", ["city_id"], unique=False)
    op.create_index(op.f("ix_users_photo_id"), "users", ["photo_id"], unique=False)
    op.create_index(
        "ix_users_score_order",
        "users",
        ["negated_score", "search_name", "id"],
        unique=False,
        postgresql_include=[
            "display_name",
            "photo_id",
            "position",
            "city_id",
            "visibility",
            "rating_avg",
            "suspended_at",
            "deleted_at",
        ],
    )
    op.create_index(
        op.f("ix_users_search_name"),
        "users",
        ["search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_users_search_name_id"), "users", ["search_name", "id"], unique=False)
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), server_default="", nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "surface",
            sa.Enum(
                "artificial", "grass", "hard", name="surface", native_enum=False, create_constraint=True, length=32
            ),
            nullable=True,
        ),
        sa.Column("facilities", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("open_hours", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_venues_city_id")),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_venues_photo_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_index(op.f("ix_venues_city_id"), "venues", ["city_id"], unique=False)
    op.create_index(op.f("ix_venues_lat_lng"), "venues", ["lat", "lng"], unique=False)
    op.create_index(op.f("ix_venues_photo_id"), "venues", ["photo_id"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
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
        sa.Column("blocked_name", sa.Text(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id")),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id")),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "calendar_subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_calendar_subscriptions_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_calendar_subscriptions")),
        sa.UniqueConstraint("token", name=op.f("uq_calendar_subscriptions_token")),
    )
    op.create_table(
        "disabled_notification_kinds",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "schedule",
                "availabilityRequest",
                "team",
                "league",
                "rating",
                "booking",
                "friend",
                "chat",
                name="notificationkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_disabled_notification_kinds_user_id")),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_disabled_notification_kinds")),
    )
    op.create_table(
        "friendships",
        sa.Column("user_a_id", sa.Uuid(), nullable=False),
        sa.Column("user_b_id", sa.Uuid(), nullable=False),
        sa.Column("requester_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "accepted", name="friendshipstatus", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("user_a_id < user_b_id", name=op.f("ck_friendships_ordered_pair")),
        sa.ForeignKeyConstraint(["requester_id"], ["users.id"], name=op.f("fk_friendships_requester_id")),
        sa.ForeignKeyConstraint(["user_a_id"], ["users.id"], name=op.f("fk_friendships_user_a_id")),
        sa.ForeignKeyConstraint(["user_b_id"], ["users.id"], name=op.f("fk_friendships_user_b_id")),
        sa.PrimaryKeyConstraint("user_a_id", "user_b_id", name=op.f("pk_friendships")),
    )
    op.create_index(op.f("ix_friendships_user_b_id"), "friendships", ["user_b_id"], unique=False)
    op.create_table(
        "league_admins",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["league_id"], ["leagues.id"], name=op.f("fk_league_admins_league_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_league_admins_user_id")),
        sa.PrimaryKeyConstraint("league_id", "user_id", name=op.f("pk_league_admins")),
    )
    op.create_index(op.f("ix_league_admins_user_id"), "league_admins", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("card_subtitle", sa.Text(), nullable=True),
        sa.Column("card_event_id", sa.Uuid(), nullable=True),
        sa.Column("is_from_admin", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("is_pinned", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("(text = '') = (deleted_at IS NOT NULL)", name=op.f("ck_messages_text_until_deleted")),
        sa.CheckConstraint(
            "(sender_id IS NULL) = (card_subtitle IS NOT NULL)", name=op.f("ck_messages_sender_or_card")
        ),
        sa.ForeignKeyConstraint(["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("conversation_id", "sequence", name=op.f("uq_messages_conversation_id_sequence")),
    )
    op.create_index(
        "ix_messages_pinned", "messages", ["conversation_id"], unique=True, postgresql_where=sa.text("is_pinned")
    )
    op.create_index(op.f("ix_messages_sender_id_created_at"), "messages", ["sender_id", "created_at"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "reminder",
                "schedule",
                "availabilityRequest",
                "team",
                "league",
                "rating",
                "booking",
                "friend",
                "chat",
                name="notificationkind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("link", sa.Text(), nullable=False),
        sa.Column("answer_event_id", sa.Uuid(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_actor_id"),
        "notifications",
        ["actor_id"],
        unique=False,
        postgresql_where=sa.text("actor_id IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_undelivered",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at"), "notifications", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "outbound_mails",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_outbound_mails_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbound_mails")),
    )
    op.create_index(op.f("ix_outbound_mails_next_attempt_at"), "outbound_mails", ["next_attempt_at"], unique=False)
    op.create_table(
        "participant_states",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("join_sequence", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("notified_sequence", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("is_muted", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_participant_states_conversation_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_participant_states_user_id")),
        sa.PrimaryKeyConstraint("conversation_id", "user_id", name=op.f("pk_participant_states")),
    )
    op.create_index(op.f("ix_participant_states_user_id"), "participant_states", ["user_id"], unique=False)
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_resets_token_hash")),
    )
    op.create_table(
        "pitches",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("price_per_slot", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("peak_prices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("price_per_slot > 0", name=op.f("ck_pitches_positive_price")),
        sa.CheckConstraint("size IN (5, 7, 11)", name=op.f("ck_pitches_size")),
        sa.CheckConstraint("slot_minutes BETWEEN 30 AND 180", name=op.f("ck_pitches_slot_minutes")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_pitches_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pitches")),
    )
    op.create_index(op.f("ix_pitches_venue_id"), "pitches", ["venue_id"], unique=False)
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "event",
                "fixture",
                "booking",
                name="remindertargettype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("send_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reminders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index("ix_reminders_sent", "reminders", ["starts_at"], unique=False, postgresql_where=sa.text("sent"))
    op.create_index(op.f("ix_reminders_target_id_user_id"), "reminders", ["target_id", "user_id"], unique=False)
    op.create_index("ix_reminders_unsent", "reminders", ["send_at"], unique=False, postgresql_where=sa.text("NOT sent"))
    op.create_index(op.f("ix_reminders_user_id_send_at"), "reminders", ["user_id", "send_at"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "player",
                "team",
                "venue",
                "message",
                name="reporttargettype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "abuse",
                "inappropriate",
                "spam",
                "impersonation",
                "other",
                name="reportreason",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("details", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_table(
        "teams",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("crest_photo_id", sa.Uuid(), nullable=True),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("invite_code_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_recruiting", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("created_by_id", sa.Uuid(), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_teams_city_id")),
        sa.ForeignKeyConstraint(["created_by_id"], ["users.id"], name=op.f("fk_teams_created_by_id")),
        sa.ForeignKeyConstraint(
            ["crest_photo_id"], ["photos.id"], name=op.f("fk_teams_crest_photo_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_teams")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_teams_invite_code")),
    )
    op.create_index(op.f("ix_teams_city_id"), "teams", ["city_id"], unique=False)
    op.create_index(op.f("ix_teams_crest_photo_id"), "teams", ["crest_photo_id"], unique=False)
    op.create_table(
        "venue_operators",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_venue_operators_user_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_venue_operators_venue_id")),
        sa.PrimaryKeyConstraint("venue_id", "user_id", name=op.f("pk_venue_operators")),
    )
    op.create_index(op.f("ix_venue_operators_user_id"), "venue_operators", ["user_id"], unique=False)
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "online", "phone", "closure", name="bookingkind", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("pitch_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "held",
                "paid",
                "cancelled",
                "refunded",
                "expired",
                name="bookingstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("held_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.Text(), server_default="", nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("pitch_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("status IN ('held', 'paid')"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.CheckConstraint("(kind = 'online') = (user_id IS NOT NULL)", name=op.f("ck_bookings_user_if_online")),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_bookings_positive_duration")),
        sa.ForeignKeyConstraint(["pitch_id"], ["pitches.id"], name=op.f("fk_bookings_pitch_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_bookings_team_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bookings_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        "ix_bookings_held_until",
        "bookings",
        ["held_until"],
        unique=False,
        postgresql_where=sa.text("held_until IS NOT NULL"),
    )
    op.create_index(op.f("ix_bookings_pitch_id_ends_at"), "bookings", ["pitch_id", "ends_at"], unique=False)
    op.create_index(op.f("ix_bookings_user_id_starts_at"), "bookings", ["user_id", "starts_at"], unique=False)
    op.create_index(
        "uq_bookings_user_hold",
        "bookings",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'held' AND held_until IS NOT NULL"),
    )
    op.create_table(
        "dream_teams",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "formation",
            sa.Enum(
                "4-3-3",
                "4-4-2",
                "4-2-3-1",
                "3-5-2",
                "5-3-2",
                name="formation",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_dream_teams_owner_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_dream_teams_team_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dream_teams")),
    )
    op.create_index(op.f("ix_dream_teams_owner_id"), "dream_teams", ["owner_id"], unique=False)
    op.create_table(
        "fixtures",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("round", sa.Integer(), nullable=False),
        sa.Column("home_team_id", sa.Uuid(), nullable=False),
        sa.Column("away_team_id", sa.Uuid(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "played",
                "postponed",
                "cancelled",
                name="fixturestatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("home_goals", sa.Integer(), nullable=True),
        sa.Column("away_goals", sa.Integer(), nullable=True),
        sa.Column("is_walkover", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(home_goals, away_goals) = CASE WHEN status = 'played' THEN 2 ELSE 0 END",
            name=op.f("ck_fixtures_goals_when_played"),
        ),
        sa.CheckConstraint("status = 'played' OR NOT is_walkover", name=op.f("ck_fixtures_walkover_when_played")),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_fixtures_positive_duration")),
        sa.CheckConstraint(
            "home_goals BETWEEN 0 AND 99 AND away_goals BETWEEN 0 AND 99", name=op.f("ck_fixtures_goal_range")
        ),
        sa.CheckConstraint("home_team_id <> away_team_id", name=op.f("ck_fixtures_distinct_teams")),
        sa.ForeignKeyConstraint(["away_team_id"], ["teams.id"], name=op.f("fk_fixtures_away_team_id")),
        sa.ForeignKeyConstraint(["home_team_id"], ["teams.id"], name=op.f("fk_fixtures_home_team_id")),
        sa.ForeignKeyConstraint(["league_id"], ["leagues.id"], name=op.f("fk_fixtures_league_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_fixtures_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fixtures")),
    )
    op.create_index(op.f("ix_fixtures_away_team_id"), "fixtures", ["away_team_id"], unique=False)
    op.create_index(op.f("ix_fixtures_home_team_id"), "fixtures", ["home_team_id"], unique=False)
    op.create_index(op.f("ix_fixtures_league_id"), "fixtures", ["league_id"], unique=False)
    op.create_table(
        "league_teams",
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "withdrawn",
                name="leagueteamstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_requested_by_team", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("claim_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["league_id"], ["leagues.id"], name=op.f("fk_league_teams_league_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_league_teams_team_id")),
        sa.PrimaryKeyConstraint("league_id", "team_id", name=op.f("pk_league_teams")),
        sa.UniqueConstraint("claim_code", name=op.f("uq_league_teams_claim_code")),
    )
    op.create_index(op.f("ix_league_teams_team_id"), "league_teams", ["team_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("manager", "player", name="teamrole", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "requested",
                "active",
                "left",
                "removed",
                name="membershipstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invited_by_id", sa.Uuid(), nullable=True),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("requires_invite", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["invited_by_id"], ["users.id"], name=op.f("fk_memberships_invited_by_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_memberships_team_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("team_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_team_id_status"), "memberships", ["team_id", "status"], unique=False)
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "reported_messages",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["message_id"], ["messages.id"], name=op.f("fk_reported_messages_message_id")),
        sa.PrimaryKeyConstraint("message_id", name=op.f("pk_reported_messages")),
    )
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_socket_connections_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_socket_connections_user_id")),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(
        op.f("ix_socket_connections_auth_session_id"), "socket_connections", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_socket_connections_user_id"), "socket_connections", ["user_id"], unique=False)
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("match", "training", name="activitytype", native_enum=False, create_constraint=True, length=32),
            nullable=False,
        ),
        sa.Column("minutes", sa.Integer(), nullable=False),
        sa.Column("goals", sa.Integer(), nullable=False),
        sa.Column("assists", sa.Integer(), nullable=False),
        sa.Column("saves", sa.Integer(), nullable=False),
        sa.Column("fixture_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("goals >= 0 AND assists >= 0 AND saves >= 0", name=op.f("ck_activities_nonnegative_counts")),
        sa.CheckConstraint("minutes BETWEEN 1 AND 180", name=op.f("ck_activities_minute_range")),
        sa.ForeignKeyConstraint(
            ["fixture_id"], ["fixtures.id"], name=op.f("fk_activities_fixture_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_activities_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
        sa.UniqueConstraint("fixture_id", "user_id", name=op.f("uq_activities_fixture_id_user_id")),
    )
    op.create_index(op.f("ix_activities_user_id_date"), "activities", ["user_id", "date"], unique=False)
    op.create_table(
        "appearances",
        sa.Column("fixture_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(
            ["fixture_id"], ["fixtures.id"], name=op.f("fk_appearances_fixture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_appearances_team_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_appearances_user_id")),
        sa.PrimaryKeyConstraint("fixture_id", "user_id", name=op.f("pk_appearances")),
    )
    op.create_index(op.f("ix_appearances_user_id"), "appearances", ["user_id"], unique=False)
    op.create_table(
        "dream_team_slots",
        sa.Column("dream_team_id", sa.Uuid(), nullable=False),
        sa.Column("slot", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("slot >= 0 AND slot < 11", name=op.f("ck_dream_team_slots_slot_range")),
        sa.ForeignKeyConstraint(
            ["dream_team_id"], ["dream_teams.id"], name=op.f("fk_dream_team_slots_dream_team_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_dream_team_slots_user_id")),
        sa.PrimaryKeyConstraint("dream_team_id", "slot", name=op.f("pk_dream_team_slots")),
        sa.UniqueConstraint("dream_team_id", "user_id", name=op.f("uq_dream_team_slots_dream_team_id_user_id")),
    )
    op.create_table(
        "fixture_scorers",
        sa.Column("fixture_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("search_name", sa.Text(), nullable=True),
        sa.Column("goals", sa.Integer(), nullable=False),
        sa.CheckConstraint("goals > 0", name=op.f("ck_fixture_scorers_positive_goals")),
        sa.CheckConstraint("num_nonnulls(user_id, name) = 1", name=op.f("ck_fixture_scorers_user_or_name")),
        sa.ForeignKeyConstraint(
            ["fixture_id"], ["fixtures.id"], name=op.f("fk_fixture_scorers_fixture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_fixture_scorers_team_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_fixture_scorers_user_id")),
        sa.PrimaryKeyConstraint("fixture_id", "sort_index", name=op.f("pk_fixture_scorers")),
    )
    op.create_table(
        "payments",
        sa.Column("booking_id", sa.Uuid(), nullable=False),
        sa.Column("intent_id", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "created",
                "capturing",
                "captured",
                "voiding",
                "voided",
                "refunding",
                "refunded",
                name="paymentstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("settle_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("card_last4", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_payments_booking_id")),
        sa.PrimaryKeyConstraint("booking_id", name=op.f("pk_payments")),
        sa.UniqueConstraint("intent_id", name=op.f("uq_payments_intent_id")),
    )
    op.create_index(
        "ix_payments_unsettled",
        "payments",
        ["settle_at"],
        unique=False,
        postgresql_where=sa.text("settle_at IS NOT NULL"),
    )
    op.create_table(
        "points_adjustments",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("league_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("points <> 0", name=op.f("ck_points_adjustments_nonzero_points")),
        sa.ForeignKeyConstraint(
            ["league_id", "team_id"],
            ["league_teams.league_id", "league_teams.team_id"],
            name=op.f("fk_points_adjustments_league_id_team_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_points_adjustments")),
    )
    op.create_index(
        op.f("ix_points_adjustments_league_id_team_id"), "points_adjustments", ["league_id", "team_id"], unique=False
    )
    op.create_table(
        "ratings",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("fixture_id", sa.Uuid(), nullable=False),
        sa.Column("rater_id", sa.Uuid(), nullable=False),
        sa.Column("ratee_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fixture_starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_counted", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.CheckConstraint("rater_id <> ratee_id", name=op.f("ck_ratings_distinct_players")),
        sa.CheckConstraint("score BETWEEN 1 AND 10", name=op.f("ck_ratings_score_range")),
        sa.ForeignKeyConstraint(
            ["fixture_id"], ["fixtures.id"], name=op.f("fk_ratings_fixture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["ratee_id"], ["users.id"], name=op.f("fk_ratings_ratee_id")),
        sa.ForeignKeyConstraint(["rater_id"], ["users.id"], name=op.f("fk_ratings_rater_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ratings")),
        sa.UniqueConstraint("fixture_id", "rater_id", "ratee_id", name=op.f("uq_ratings_fixture_id_rater_id_ratee_id")),
    )
    op.create_index(
        "ix_ratings_counted",
        "ratings",
        ["ratee_id"],
        unique=False,
        postgresql_include=["score", "fixture_starts_at", "created_at"],
        postgresql_where=sa.text("is_counted"),
    )
    op.create_index(op.f("ix_ratings_rater_id"), "ratings", ["rater_id"], unique=False)
    op.create_table(
        "team_events",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "game", "training", "other", name="eventtype", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "played",
                "postponed",
                "cancelled",
                name="eventstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            server_default="scheduled",
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=True),
        sa.Column("fixture_id", sa.Uuid(), nullable=True),
        sa.Column("booking_id", sa.Uuid(), nullable=True),
        sa.Column("location", sa.Text(), nullable=True),
        sa.Column("meet_minutes_before", sa.Integer(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), server_default=sa.text("0"), nullable=False),
        sa.Column("manual_request_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("automatic_request_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("ends_at > starts_at", name=op.f("ck_team_events_positive_duration")),
        sa.CheckConstraint(
            "title IS NOT NULL OR fixture_id IS NOT NULL", name=op.f("ck_team_events_title_unless_fixture")
        ),
        sa.ForeignKeyConstraint(["booking_id"], ["bookings.id"], name=op.f("fk_team_events_booking_id")),
        sa.ForeignKeyConstraint(
            ["fixture_id"], ["fixtures.id"], name=op.f("fk_team_events_fixture_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_team_events_team_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_team_events_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team_events")),
        sa.UniqueConstraint("booking_id", name=op.f("uq_team_events_booking_id")),
        sa.UniqueConstraint("fixture_id", "team_id", name=op.f("uq_team_events_fixture_id_team_id")),
    )
    op.create_index(
        op.f("ix_team_events_automatic_request_at"),
        "team_events",
        ["automatic_request_at"],
        unique=False,
        postgresql_where=sa.text("automatic_request_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_team_events_series_id"),
        "team_events",
        ["series_id"],
        unique=False,
        postgresql_where=sa.text("series_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_team_events_team_id_starts_at"), "team_events", ["team_id", "starts_at"], unique=False)
    op.create_table(
        "availabilities",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "answer",
            sa.Enum(
                "yes", "no", "maybe", name="availabilityanswer", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["team_events.id"], name=op.f("fk_availabilities_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_availabilities_user_id")),
        sa.PrimaryKeyConstraint("event_id", "user_id", name=op.f("pk_availabilities")),
    )
    op.create_index(op.f("ix_availabilities_user_id"), "availabilities", ["user_id"], unique=False)
