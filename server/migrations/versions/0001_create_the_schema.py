"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "archive_records",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("source_type", sa.String(length=32), nullable=False),
        sa.Column(
            "source_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("content", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "archived", "failed", name="recordstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("first_failed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_archive_records_source_id"), "archive_records", ["source_id"], unique=False
    )
    op.create_index(
        op.f("ix_archive_records_status_team_id_next_attempt_at"),
        "archive_records",
        ["status", "team_id", "next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_archive_records_team_id_created_at"),
        "archive_records",
        ["team_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "actor_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("action", sa.String(length=64), nullable=False),
        sa.Column(
            "subject_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("description", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_audit_entries_team_id_created_at_id"),
        "audit_entries",
        ["team_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "bulk_sends",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column("document", mysql.MEDIUMTEXT(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "carrier_messages",
        sa.Column("id", sa.String(length=255, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "attempt_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column(
            "reported_status",
            sa.Enum(
                "queued",
                "sending",
                "submitted",
                "sent",
                "delivered",
                "failed",
                "canceled",
                name="attemptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "event_counters",
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("team_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "events",
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("sequence", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("audience", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("payload", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("team_id", "sequence"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_events_created_at"), "events", ["created_at"], unique=False)
    op.create_table(
        "flagged_messages",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "advisor_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "message_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("is_inbound", sa.Boolean(), nullable=False),
        sa.Column("client_labels", sa.JSON(), nullable=False),
        sa.Column("body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("terms", sa.JSON(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "escalated", "approved", name="reviewstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_flagged_messages_message_id"), "flagged_messages", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_flagged_messages_team_id_status_created_at_id"),
        "flagged_messages",
        ["team_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column("content_hash", sa.String(length=64), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "jobs",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column(
            "subject_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("run_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_jobs_name_run_at"), "jobs", ["name", "run_at"], unique=False)
    op.create_table(
        "pending_pushes",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "push_token_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.String(length=64), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("key_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "recording_segments",
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("sequence", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("is_assembled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("call_id", "sequence"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "teams",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("timezone", sa.String(length=255), nullable=False),
        sa.Column("business_hours", sa.JSON(), nullable=False),
        sa.Column("region_default", sa.String(length=255), nullable=True),
        sa.Column("crm_connected", sa.Boolean(), nullable=False),
        sa.Column("archiver_connected", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "archiver_connections",
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("host", sa.String(length=255), nullable=False),
        sa.Column("port", sa.Integer(), nullable=False),
        sa.Column(
            "security",
            sa.Enum("starttls", "tls", name="smtpsecurity", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("username", sa.String(length=255), nullable=True),
        sa.Column("encrypted_password", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("from_address", sa.String(length=255), nullable=False),
        sa.Column("journal_address", sa.String(length=255), nullable=False),
        sa.Column("max_message_megabytes", sa.Integer(), nullable=False),
        sa.Column("last_success_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_error", mysql.MEDIUMTEXT(), nullable=True),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_archiver_connections_team_id")
        ),
        sa.PrimaryKeyConstraint("team_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "chats",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "type",
            sa.Enum("dm", "group", "channel", name="chattype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=255), nullable=True),
        sa.Column("unique_key", sa.String(length=255), nullable=True),
        sa.Column(
            "created_by_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_activity_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "last_author_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column(
            "last_parent_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("last_preview", sa.String(length=80), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_chats_team_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "team_id", "type", "unique_key", name=op.f("uq_chats_team_id_type_unique_key")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "client_opt_outs",
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("phone", sa.String(length=16), nullable=False),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_client_opt_outs_team_id")),
        sa.PrimaryKeyConstraint("team_id", "phone"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "crm_connections",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("url", sa.String(length=500), nullable=False),
        sa.Column("encrypted_api_key", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("cursor", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("is_syncing", sa.Boolean(), nullable=False),
        sa.Column("next_sync_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_success_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_error", sa.String(length=255), nullable=True),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_crm_connections_team_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("team_id", name=op.f("uq_crm_connections_team_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_crm_connections_next_sync_at"), "crm_connections", ["next_sync_at"], unique=False
    )
    op.create_table(
        "exports",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "requested_by_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=False,
        ),
        sa.Column("client_phone", sa.String(length=16), nullable=True),
        sa.Column("client_name", sa.String(length=255), nullable=True),
        sa.Column(
            "advisor_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("timezone", sa.String(length=255), nullable=False),
        sa.Column("includes_team_chats", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "building",
                "ready",
                "failed",
                "expired",
                name="exportstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.Column("written_count", sa.Integer(), nullable=False),
        sa.Column("acknowledged_count", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("manifest_sha256", sa.String(length=64), nullable=True),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_exports_team_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_exports_team_id_created_at_id"),
        "exports",
        ["team_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "receptionist_settings",
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("greeting", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("questions", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_receptionist_settings_team_id")
        ),
        sa.PrimaryKeyConstraint("team_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "review_decisions",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "flagged_message_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=False,
        ),
        sa.Column(
            "reviewer_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "action",
            sa.Enum("approved", "escalated", name="reviewaction", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("note", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("is_self_review", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["flagged_message_id"],
            ["flagged_messages.id"],
            name=op.f("fk_review_decisions_flagged_message_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "term_lists",
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("terms", sa.JSON(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_term_lists_team_id")),
        sa.PrimaryKeyConstraint("team_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "users",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "role",
            sa.Enum("member", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column("business_number", sa.String(length=16), nullable=True),
        sa.Column("cell_number", sa.String(length=16), nullable=True),
        sa.Column("timezone", sa.String(length=255), nullable=False),
        sa.Column("business_hours", sa.JSON(), nullable=True),
        sa.Column("booking_link", sa.String(length=500), nullable=True),
        sa.Column(
            "chosen_presence",
            sa.Enum(
                "available",
                "on_call",
                "busy",
                "away",
                name="presence",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_on_call", sa.Boolean(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deactivated_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "successor_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_users_team_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("business_number", name=op.f("uq_users_business_number")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_users_team_id"), "users", ["team_id"], unique=False)
    op.create_table(
        "calendar_connections",
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("encrypted_url", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("host", sa.String(length=255), nullable=False),
        sa.Column("content_hash", sa.String(length=64), nullable=False),
        sa.Column("skipped_event_count", sa.Integer(), nullable=False),
        sa.Column("synced_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("error_message", sa.String(length=255), nullable=True),
        sa.Column("next_refresh_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_connections_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_calendar_connections_next_refresh_at"),
        "calendar_connections",
        ["next_refresh_at"],
        unique=False,
    )
    op.create_table(
        "cell_verifications",
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("phone", sa.String(length=16), nullable=False),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_cell_verifications_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "chat_members",
        sa.Column(
            "chat_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("is_pinned", sa.Boolean(), nullable=False),
        sa.Column("read_sequence", sa.Integer(), nullable=False),
        sa.Column("read_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_chat_members_chat_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_chat_members_user_id")),
        sa.PrimaryKeyConstraint("chat_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_chat_members_user_id"), "chat_members", ["user_id"], unique=False)
    op.create_table(
        "chat_messages",
        sa.Column(
            "chat_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("root_sequence", sa.Integer(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "author_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("request_hash", sa.String(length=64), nullable=False),
        sa.Column("body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("document", mysql.MEDIUMTEXT(), nullable=False),
        sa.ForeignKeyConstraint(["chat_id"], ["chats.id"], name=op.f("fk_chat_messages_chat_id")),
        sa.PrimaryKeyConstraint("chat_id", "root_sequence", "sequence"),
        sa.UniqueConstraint("id", name=op.f("uq_chat_messages_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "contact_imports",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "owner_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("file_name", sa.String(length=255), nullable=False),
        sa.Column("content", mysql.MEDIUMBLOB(), nullable=False),
        sa.Column("columns", sa.JSON(), nullable=False),
        sa.Column("ambiguous_date", sa.String(length=255), nullable=True),
        sa.Column(
            "date_order",
            sa.Enum("month_first", "day_first", name="dateorder", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "preview",
                "importing",
                "completed",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("row_count", sa.Integer(), nullable=False),
        sa.Column("processed_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_contact_imports_owner_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_contact_imports_team_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_contact_imports_created_at"), "contact_imports", ["created_at"], unique=False
    )
    op.create_table(
        "contacts",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "owner_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("name", sa.String(length=255), nullable=True),
        sa.Column("first_name", sa.String(length=255), nullable=True),
        sa.Column("sort_name", sa.String(length=255), nullable=False),
        sa.Column("phone", sa.String(length=16), nullable=False),
        sa.Column("chat_network_id", sa.String(length=255), nullable=True),
        sa.Column("birthday", sa.Date(), nullable=True),
        sa.Column("anniversary", sa.Date(), nullable=True),
        sa.Column("last_contact_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("opted_out_by_advisor", sa.Boolean(), nullable=False),
        sa.Column("blocked", sa.Boolean(), nullable=False),
        sa.Column("crm_external_id", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_contacts_owner_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_contacts_team_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("owner_id", "phone", name=op.f("uq_contacts_owner_id_phone")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_contacts_owner_id_sort_name_id"),
        "contacts",
        ["owner_id", "sort_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_contacts_team_id_phone"), "contacts", ["team_id", "phone"], unique=False
    )
    op.create_table(
        "conversations",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "owner_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "channel",
            sa.Enum("sms", "chat_network", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("participant_key", sa.String(length=64), nullable=False),
        sa.Column("last_message_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_message_preview", sa.String(length=160), nullable=False),
        sa.Column(
            "last_message_direction",
            sa.Enum("in", "out", name="messagedirection", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("last_inbound_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("next_scheduled_for", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("unread_count", sa.Integer(), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_conversations_owner_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_conversations_team_id")),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "owner_id",
            "channel",
            "participant_key",
            name=op.f("uq_conversations_owner_id_channel_participant_key"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_conversations_owner_id_last_message_at_id"),
        "conversations",
        ["owner_id", "last_message_at", "id"],
        unique=False,
    )
    op.create_table(
        "forwarded_numbers",
        sa.Column("phone", sa.String(length=16), nullable=False),
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_forwarded_numbers_user_id")
        ),
        sa.PrimaryKeyConstraint("phone"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_forwarded_numbers_user_id"), "forwarded_numbers", ["user_id"], unique=False
    )
    op.create_table(
        "media",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "uploader_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("parent_type", sa.String(length=32), nullable=True),
        sa.Column(
            "parent_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("attachment_index", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "image", "video", "audio", "file", name="mediakind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.String(length=255), nullable=False),
        sa.Column("content_type", sa.String(length=255), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.String(length=255), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=True),
        sa.Column("waveform", sa.JSON(), nullable=False),
        sa.Column("thumbnail_size_bytes", sa.Integer(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["uploader_id"], ["users.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_media_parent_id_created_at"), "media", ["parent_id", "created_at"], unique=False
    )
    op.create_table(
        "notification_preferences",
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("muted_kinds", sa.JSON(), nullable=False),
        sa.Column("shows_message_text", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_preferences_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "sign_in_codes",
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sign_in_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "templates",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "owner_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("name", sa.String(length=255), nullable=False),
        sa.Column("body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("approved_name", sa.String(length=255), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_templates_owner_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_templates_team_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_templates_team_id"), "templates", ["team_id"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("device_name", sa.String(length=255), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("revoked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "automation_records",
        sa.Column(
            "contact_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "type",
            sa.Enum(
                "birthday",
                "anniversary",
                "check_in",
                "business_hours_reply",
                name="automationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("sent_on", sa.Date(), nullable=True),
        sa.Column("skipped_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("missing_variables", sa.JSON(), nullable=False),
        sa.Column("is_too_long", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_automation_records_contact_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("contact_id", "type"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "automation_rules",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "owner_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "type",
            sa.Enum(
                "birthday",
                "anniversary",
                "check_in",
                "business_hours_reply",
                name="automationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "template_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("send_time", sa.String(length=5), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=True),
        sa.Column("enabled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("last_run_on", sa.Date(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_automation_rules_owner_id")
        ),
        sa.ForeignKeyConstraint(
            ["team_id"], ["teams.id"], name=op.f("fk_automation_rules_team_id")
        ),
        sa.ForeignKeyConstraint(
            ["template_id"], ["templates.id"], name=op.f("fk_automation_rules_template_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("owner_id", "type", name=op.f("uq_automation_rules_owner_id_type")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "calendar_events",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("start", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("title", sa.String(length=255), nullable=False),
        sa.Column("location", sa.String(length=255), nullable=False),
        sa.Column("description", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("is_busy", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["calendar_connections.user_id"],
            name=op.f("fk_calendar_events_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_calendar_events_user_id_start"),
        "calendar_events",
        ["user_id", "start"],
        unique=False,
    )
    op.create_table(
        "callback_checks",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "conversation_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=False,
        ),
        sa.Column(
            "contact_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "message_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "money_movement", "bank_details", name="requestkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("phone_on_file", sa.String(length=16), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "verified", "dismissed", name="checkstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "resolved_by_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True),
        sa.Column("dismissal_reason", mysql.MEDIUMTEXT(), nullable=True),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_callback_checks_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_callback_checks_conversation_id"),
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_callback_checks_message_id"), "callback_checks", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_callback_checks_team_id_status"),
        "callback_checks",
        ["team_id", "status"],
        unique=False,
    )
    op.create_table(
        "calls",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("business_number", sa.String(length=16), nullable=False),
        sa.Column(
            "contact_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("remote_number", sa.String(length=16), nullable=True),
        sa.Column(
            "callee_user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column(
            "direction",
            sa.Enum("in", "out", "internal", name="calldirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "ringing",
                "active",
                "on_hold",
                "transferring",
                "receptionist",
                "ended",
                "missed",
                name="callstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("region", sa.String(length=255), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("receptionist_answered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hung_up",
                "declined",
                "busy",
                "no_answer",
                "connection_lost",
                "time_limit",
                "failed",
                "transferred",
                "moved_to_cell",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "held_side",
            sa.Enum("advisor", "remote", name="side", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "recording_mode",
            sa.Enum(
                "off",
                "announced",
                "receptionist",
                name="recordingmode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "transferred_to_user_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=True,
        ),
        sa.Column("moved_to_cell", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("engine_checked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["contact_id"], ["contacts.id"], name=op.f("fk_calls_contact_id")),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_calls_team_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_calls_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_calls_engine_checked_at"), "calls", ["engine_checked_at"], unique=False
    )
    op.create_index(
        op.f("ix_calls_team_id_started_at"), "calls", ["team_id", "started_at"], unique=False
    )
    op.create_index(
        op.f("ix_calls_user_id_receptionist_answered_at"),
        "calls",
        ["user_id", "receptionist_answered_at"],
        unique=False,
    )
    op.create_table(
        "consent_changes",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("phone", sa.String(length=16), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "opted_out",
                "opted_in",
                "blocked",
                "unblocked",
                name="consentaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "source",
            sa.Enum("client", "advisor", name="consentsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "contact_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column(
            "advisor_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("note", mysql.MEDIUMTEXT(), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["advisor_id"], ["users.id"], name=op.f("fk_consent_changes_advisor_id")
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_consent_changes_contact_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["teams.id"], name=op.f("fk_consent_changes_team_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_consent_changes_team_id_phone_created_at"),
        "consent_changes",
        ["team_id", "phone", "created_at"],
        unique=False,
    )
    op.create_table(
        "contact_import_rows",
        sa.Column(
            "import_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("row_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "new",
                "update",
                "duplicate",
                "rejected",
                name="rowoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("problem", sa.String(length=255), nullable=True),
        sa.Column("name", sa.String(length=255), nullable=True),
        sa.Column("first_name", sa.String(length=255), nullable=True),
        sa.Column("phone", sa.String(length=16), nullable=True),
        sa.Column("birthday", sa.Date(), nullable=True),
        sa.Column("anniversary", sa.Date(), nullable=True),
        sa.Column("chat_network_id", sa.String(length=255), nullable=True),
        sa.Column("opted_out", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["import_id"],
            ["contact_imports.id"],
            name=op.f("fk_contact_import_rows_import_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("import_id", "row_index"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_contact_import_rows_import_id_outcome_row_index"),
        "contact_import_rows",
        ["import_id", "outcome", "row_index"],
        unique=False,
    )
    op.create_table(
        "conversation_participants",
        sa.Column(
            "conversation_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=False,
        ),
        sa.Column(
            "contact_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_conversation_participants_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_participants_conversation_id"),
        ),
        sa.PrimaryKeyConstraint("conversation_id", "contact_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_conversation_participants_contact_id"),
        "conversation_participants",
        ["contact_id"],
        unique=False,
    )
    op.create_table(
        "crm_links",
        sa.Column(
            "contact_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "connection_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("external_id", sa.String(length=255, collation="utf8mb4_bin"), nullable=True),
        sa.Column("is_deleted_in_crm", sa.Boolean(), nullable=False),
        sa.Column("crm_fields", sa.JSON(), nullable=False),
        sa.Column("local_fields", sa.JSON(), nullable=False),
        sa.Column("synced_version", sa.Integer(), nullable=True),
        sa.Column("export_failed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_crm_links_contact_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("contact_id", "connection_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_crm_links_connection_id_external_id"),
        "crm_links",
        ["connection_id", "external_id"],
        unique=False,
    )
    op.create_table(
        "crm_notes",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "team_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "contact_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "author_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("subject", sa.String(length=255), nullable=False),
        sa.Column("body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "delivered", "failed", name="notestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("queued_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_crm_notes_author_id")),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_crm_notes_contact_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_crm_notes_team_id_status"), "crm_notes", ["team_id", "status"], unique=False
    )
    op.create_table(
        "media_links",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column(
            "media_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "session_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("is_for_review", sa.Boolean(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["media_id"], ["media.id"], name=op.f("fk_media_links_media_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(op.f("ix_media_links_expires_at"), "media_links", ["expires_at"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "conversation_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=False,
        ),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="messagedirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "author_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column(
            "sender_contact_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=True,
        ),
        sa.Column("body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "video",
                "audio",
                "auto_reply",
                "automation",
                name="messagekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "queued",
                "sent",
                "delivered",
                "failed",
                "received",
                "canceled",
                name="messagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status_reason",
            sa.Enum(
                "carrier_rejected",
                "gateway_unavailable",
                "not_connected",
                "unconfirmed",
                "opted_out",
                "canceled_by_advisor",
                "client_replied",
                "window_closed",
                name="statusreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "template_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("occurred_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("scheduled_for", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("cancels_on_reply", sa.Boolean(), nullable=False),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["author_id"], ["users.id"], name=op.f("fk_messages_author_id")),
        sa.ForeignKeyConstraint(
            ["conversation_id"], ["conversations.id"], name=op.f("fk_messages_conversation_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_contact_id"], ["contacts.id"], name=op.f("fk_messages_sender_contact_id")
        ),
        sa.PrimaryKeyConstraint("conversation_id", "id"),
        sa.UniqueConstraint("id", name=op.f("uq_messages_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_messages_conversation_id_occurred_at_id"),
        "messages",
        ["conversation_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_messages_conversation_id_status"),
        "messages",
        ["conversation_id", "status"],
        unique=False,
    )
    op.create_table(
        "push_tokens",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "session_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "type",
            sa.Enum("alert", "voip", name="pushtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token", sa.String(length=512, collation="utf8mb4_bin"), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["user_sessions.id"], name=op.f("fk_push_tokens_session_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("session_id", "type", name=op.f("uq_push_tokens_session_id_type")),
        sa.UniqueConstraint("token", "type", name=op.f("uq_push_tokens_token_type")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "call_legs",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("app", "phone", name="legkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "side",
            sa.Enum("advisor", "remote", name="side", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum(
                "party", "transfer_target", "cell", name="legrole", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "ringing",
                "connected",
                "reconnecting",
                "ended",
                name="legstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True),
        sa.Column(
            "session_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("dialed_number", sa.String(length=16), nullable=True),
        sa.Column(
            "transfer_kind",
            sa.Enum("warm", "cold", name="transferkind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "transferred_by_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=True,
        ),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hung_up",
                "declined",
                "busy",
                "no_answer",
                "connection_lost",
                "time_limit",
                "failed",
                "transferred",
                "moved_to_cell",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"], name=op.f("fk_call_legs_call_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_call_legs_user_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_call_legs_user_id_status"), "call_legs", ["user_id", "status"], unique=False
    )
    op.create_table(
        "call_participants",
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "user_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("is_missed", sa.Boolean(), nullable=False),
        sa.Column("is_unseen", sa.Boolean(), nullable=False),
        sa.Column("has_recorded", sa.Boolean(), nullable=False),
        sa.Column("is_listed_as_recorded", sa.Boolean(), nullable=False),
        sa.Column(
            "summary_badge",
            sa.Enum(
                "failed",
                "draft",
                "approved",
                "shared",
                "shared_to_crm",
                "sharing_failed",
                name="summarybadge",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_call_participants_call_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_call_participants_user_id")
        ),
        sa.PrimaryKeyConstraint("call_id", "user_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_call_participants_user_id_is_listed_as_recorded_started_at_call_id"),
        "call_participants",
        ["user_id", "is_listed_as_recorded", "started_at", "call_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_call_participants_user_id_is_missed_started_at_call_id"),
        "call_participants",
        ["user_id", "is_missed", "started_at", "call_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_call_participants_user_id_is_unseen"),
        "call_participants",
        ["user_id", "is_unseen"],
        unique=False,
    )
    op.create_index(
        op.f("ix_call_participants_user_id_started_at_call_id"),
        "call_participants",
        ["user_id", "started_at", "call_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_call_participants_user_id_summary_badge_started_at_call_id"),
        "call_participants",
        ["user_id", "summary_badge", "started_at", "call_id"],
        unique=False,
    )
    op.create_table(
        "call_prompts",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("finished_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"], name=op.f("fk_call_prompts_call_id")),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "call_summaries",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "owner_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "generating",
                "failed",
                "not_connected",
                "draft",
                "approved",
                "shared",
                "discarded",
                name="summarystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("body", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column(
            "edited_by", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=True
        ),
        sa.Column("approved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"], name=op.f("fk_call_summaries_call_id")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_call_summaries_owner_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("call_id", name=op.f("uq_call_summaries_call_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "delivery_attempts",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "conversation_id",
            mysql.CHAR(32, charset="ascii", collation="ascii_bin"),
            nullable=False,
        ),
        sa.Column(
            "message_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "contact_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("attempt_index", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "sending",
                "submitted",
                "sent",
                "delivered",
                "failed",
                "canceled",
                name="attemptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status_reason",
            sa.Enum(
                "carrier_rejected",
                "gateway_unavailable",
                "not_connected",
                "unconfirmed",
                "opted_out",
                "canceled_by_advisor",
                "client_replied",
                "window_closed",
                name="statusreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["contact_id"], ["contacts.id"], name=op.f("fk_delivery_attempts_contact_id")
        ),
        sa.ForeignKeyConstraint(
            ["message_id"], ["messages.id"], name=op.f("fk_delivery_attempts_message_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_delivery_attempts_conversation_id_status"),
        "delivery_attempts",
        ["conversation_id", "status"],
        unique=False,
    )
    op.create_index(
        op.f("ix_delivery_attempts_message_id"), "delivery_attempts", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_delivery_attempts_status_started_at"),
        "delivery_attempts",
        ["status", "started_at"],
        unique=False,
    )
    op.create_table(
        "receptionist_dialogues",
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("remaining_lines", sa.JSON(), nullable=False),
        sa.Column(
            "prompt_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_receptionist_dialogues_call_id")
        ),
        sa.PrimaryKeyConstraint("call_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "receptionist_messages",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "owner_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "processing",
                "ready",
                "empty",
                "audio_only",
                name="receptionistmessagestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("caller_number", sa.String(length=16), nullable=True),
        sa.Column("caller_name", sa.String(length=255), nullable=True),
        sa.Column("reason", mysql.MEDIUMTEXT(), nullable=False),
        sa.Column("callback_number", sa.String(length=16), nullable=True),
        sa.Column(
            "urgency",
            sa.Enum("low", "normal", "high", name="urgency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("handled", sa.Boolean(), nullable=False),
        sa.Column("received_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"], ["calls.id"], name=op.f("fk_receptionist_messages_call_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_receptionist_messages_owner_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("call_id", name=op.f("uq_receptionist_messages_call_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_receptionist_messages_owner_id_handled_received_at_id"),
        "receptionist_messages",
        ["owner_id", "handled", "received_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_receptionist_messages_owner_id_received_at_id"),
        "receptionist_messages",
        ["owner_id", "received_at", "id"],
        unique=False,
    )
    op.create_table(
        "recordings",
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("stored_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("waveform", sa.JSON(), nullable=False),
        sa.Column("archived_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"], name=op.f("fk_recordings_call_id")),
        sa.PrimaryKeyConstraint("call_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "transcripts",
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum(
                "generating",
                "ready",
                "failed",
                "not_connected",
                name="transcriptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("segments", sa.JSON(), nullable=False),
        sa.Column("language", sa.String(length=255), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["call_id"], ["calls.id"], name=op.f("fk_transcripts_call_id")),
        sa.PrimaryKeyConstraint("call_id"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "searchable_transcript_lines",
        sa.Column(
            "call_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column("line_index", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("text", mysql.MEDIUMTEXT(), nullable=False),
        sa.ForeignKeyConstraint(
            ["call_id"],
            ["transcripts.call_id"],
            name=op.f("fk_searchable_transcript_lines_call_id"),
        ),
        sa.PrimaryKeyConstraint("call_id", "line_index"),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_table(
        "summary_deliveries",
        sa.Column("id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False),
        sa.Column(
            "summary_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin"), nullable=False
        ),
        sa.Column(
            "destination",
            sa.Enum(
                "crm", "archive", "conversation", name="destination", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "sent",
                "delivered",
                "failed",
                "canceled",
                name="deliverystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["summary_id"], ["call_summaries.id"], name=op.f("fk_summary_deliveries_summary_id")
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint(
            "summary_id", "destination", name=op.f("uq_summary_deliveries_summary_id_destination")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )
    op.create_index(
        op.f("ix_summary_deliveries_destination_status"),
        "summary_deliveries",
        ["destination", "status"],
        unique=False,
    )
