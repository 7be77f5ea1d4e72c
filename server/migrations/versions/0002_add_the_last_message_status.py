"""Add the last message's id and status reason to conversations"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "conversations",
        sa.Column("last_message_id", mysql.CHAR(32, charset="ascii", collation="ascii_bin")),
    )
    op.add_column("conversations", sa.Column("last_message_status_reason", sa.String(32)))
    op.execute(
        """
        UPDATE conversations JOIN messages
            ON messages.conversation_id = conversations.id
            AND messages.occurred_at = conversations.last_message_at
            AND messages.direction = conversations.last_message_direction
        SET last_message_id = messages.id, last_message_status_reason = messages.status_reason
        """
    )
