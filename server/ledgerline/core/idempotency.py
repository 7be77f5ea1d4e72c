import hashlib
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import String, insert, select
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base
from ledgerline.core.errors import IdReusedError
from ledgerline.core.transaction import Transaction


class IdempotencyKey(Base):
    __tablename__ = "idempotency_keys"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    content_hash: Mapped[str] = mapped_column(String(64))
    created_at: Mapped[datetime]


def is_repeated_write(transaction: Transaction, write_id: UUID, *content: object) -> bool:
    """Record `write_id`, and return whether an earlier transaction committed it.

    `content` is the acting user's id and everything that the request says. A concurrent repeat
    waits on the primary key until the first transaction ends.
    """
    content_hash = hashlib.sha256(to_json(content)).hexdigest()
    result = transaction.connection.execute(
        insert(IdempotencyKey).prefix_with("IGNORE"),
        {"id": write_id, "content_hash": content_hash, "created_at": transaction.now},
    )
    if result.rowcount == 1:
        return False
    stored_hash = transaction.session.scalar(
        select(IdempotencyKey.content_hash).where(IdempotencyKey.id == write_id)
    )
    if stored_hash != content_hash:
        raise IdReusedError
    return True
