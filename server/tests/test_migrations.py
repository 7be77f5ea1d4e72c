from uuid import uuid4

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, Table, insert, text

from ledgerline.core.database import Base, create_database_engine, execute_on_server
from ledgerline.core.migrations import create_alembic_config, migrate_database
from tests.support.settings import create_test_settings


@pytest.fixture
def empty_database_url(tmp_path):
    url = create_test_settings(f"ledgerline_test_{uuid4().hex[:12]}", tmp_path).database_url
    execute_on_server(url, "CREATE DATABASE {database}")
    yield url
    execute_on_server(url, "DROP DATABASE {database}")


@pytest.fixture
def engine(empty_database_url):
    engine = create_database_engine(empty_database_url)
    yield engine
    engine.dispose()


def insert_row(engine, table_name, **values):
    """Insert into the table as the current revision defines it, without the row's parents."""
    with engine.begin() as connection:
        table = Table(table_name, MetaData(), autoload_with=connection, resolve_fks=False)
        connection.execute(text("SET foreign_key_checks = 0"))
        # IGNORE fills the omitted columns with zero values.
        connection.execute(insert(table).prefix_with("IGNORE").values(values))


def test_migrations_produce_the_schema_of_the_models(runtime):
    with runtime.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_stored_conversation_gets_the_status_of_its_last_message(empty_database_url, engine):
    command.upgrade(create_alembic_config(empty_database_url), "0001")
    earlier, later = "2027-01-12", "2027-01-13"
    insert_row(
        engine, "conversations", id="c1", last_message_at=later, last_message_direction="out"
    )
    message = {"conversation_id": "c1", "direction": "out"}
    insert_row(engine, "messages", **message, id="m1", occurred_at=earlier, status_reason=None)
    insert_row(
        engine, "messages", **message, id="m2", occurred_at=later, status_reason="unconfirmed"
    )

    migrate_database(empty_database_url)

    with engine.connect() as connection:
        statement = text("SELECT last_message_id, last_message_status_reason FROM conversations")
        assert connection.execute(statement).all() == [("m2", "unconfirmed")]
