import hashlib
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import String, delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Mapped, mapped_column

from ledgerline.core.database import Base
from ledgerline.core.errors import RateLimitError
from ledgerline.core.jobs import run_periodically
from ledgerline.core.runtime import Runtime


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta
    message: str = "Too many attempts. Wait a few minutes and try again."


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def enforce_rate_limit(runtime: Runtime, limit: RateLimit, subject: str) -> None:
    """Count one request by `subject` in a fixed window, and raise once it exceeds `limit`.

    Commits on its own, so that a request that fails afterwards still counts.
    """
    with runtime.begin() as transaction:
        window_seconds = limit.window.total_seconds()
        window_index = int(transaction.now.timestamp() // window_seconds)
        key_hash = hashlib.sha256(f"{limit.name}:{subject}:{window_index}".encode()).hexdigest()
        expires_at = datetime.fromtimestamp((window_index + 1) * window_seconds, UTC)
        transaction.session.execute(
            insert(RateLimitCounter)
            .values(key_hash=key_hash, request_count=1, expires_at=expires_at)
            .on_duplicate_key_update(request_count=RateLimitCounter.request_count + 1)
        )
        request_count = transaction.session.scalars(
            select(RateLimitCounter.request_count).where(RateLimitCounter.key_hash == key_hash)
        ).one()
    if request_count > limit.max_count:
        raise RateLimitError("rate_limited", limit.message)


@run_periodically(timedelta(hours=1))
def delete_expired_counters(runtime: Runtime) -> None:
    with runtime.begin() as transaction:
        transaction.session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at < transaction.now)
        )
