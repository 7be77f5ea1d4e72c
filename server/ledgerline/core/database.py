"""The declarative base, column types and engine, portable across MySQL and MariaDB."""

import enum
import uuid
from datetime import UTC, datetime
from functools import lru_cache
from typing import Annotated, Any, ClassVar

from sqlalchemy import (
    Dialect,
    Engine,
    Enum,
    MetaData,
    String,
    TypeDecorator,
    create_engine,
    make_url,
    text,
)
from sqlalchemy.dialects.mysql import CHAR, DATETIME, MEDIUMTEXT
from sqlalchemy.orm import DeclarativeBase, mapped_column

# The collation ignores case and accents, which search relies on.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_unicode_520_ci"}

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
PhoneColumn = Annotated[str, mapped_column(String(16))]
TextColumn = Annotated[str, mapped_column(MEDIUMTEXT)]


# The rows of a page repeat the same few foreign keys.
_parse_uuid = lru_cache(maxsize=4096)(uuid.UUID)


class UtcDateTime(TypeDecorator[datetime]):
    """Stores timezone-aware datetimes as UTC, with microseconds."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    @property
    def python_type(self) -> type[datetime]:
        return datetime

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        if value is None:
            return None
        if value.tzinfo is None:
            raise ValueError(f"value={value} has no timezone")
        return value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class HexUuid(TypeDecorator[uuid.UUID]):
    """Stores UUIDs as hex digits that compare as bytes. The table's collation is far slower."""

    impl = CHAR(32, charset="ascii", collation="ascii_bin")
    cache_ok = True

    @property
    def python_type(self) -> type[uuid.UUID]:
        return uuid.UUID

    def process_bind_param(self, value: uuid.UUID | None, dialect: Dialect) -> str | None:
        return None if value is None else value.hex

    def process_result_value(self, value: str | None, dialect: Dialect) -> uuid.UUID | None:
        return None if value is None else _parse_uuid(value)


class Base(DeclarativeBase):
    """A model with indexes ends its own `__table_args__` tuple with TABLE_OPTIONS."""

    __table_args__: Any = TABLE_OPTIONS
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: String(255),
        datetime: UtcDateTime(),
        uuid.UUID: HexUuid(),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str, *, is_read_only: bool = False) -> Engine:
    """A read-only engine runs each statement on its own, which saves ending a transaction."""
    init_command = "SET SESSION TRANSACTION READ ONLY" if is_read_only else None
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # Under REPEATABLE READ, locking reads of missing rows deadlock.
        isolation_level="AUTOCOMMIT" if is_read_only else "READ COMMITTED",
        skip_autocommit_rollback=True,
        connect_args={"charset": "utf8mb4", "init_command": init_command},
        pool_size=10,
        max_overflow=20,
        # Closing a connection has already ended its transaction.
        pool_reset_on_return=None,
        # Below the idle timeouts of common proxies. After a MySQL restart, one statement per pool
        # fails, its caller retries, and the pool is replaced.
        pool_recycle=240,
        # Keeps message bodies and secrets out of exception text, and so out of logs.
        hide_parameters=True,
    )


def execute_on_server(database_url: str, statement: str) -> None:
    """Execute `statement`, with `{database}` replaced by the quoted name in `database_url`."""
    url = make_url(database_url)
    engine = create_database_engine(url.set(database="").render_as_string(hide_password=False))
    database_name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    with engine.begin() as connection:
        connection.execute(text(statement.format(database=database_name)))
    engine.dispose()
