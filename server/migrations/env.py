import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import JSON, TypeDecorator

from ledgerline.core.database import Base, HexUuid, UtcDateTime, create_database_engine
from ledgerline.core.discovery import import_all_models


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render custom types as their storage types, so migrations import no application code."""
    if kind == "type" and isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    if kind == "type" and isinstance(item, HexUuid):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return 'mysql.CHAR(32, charset="ascii", collation="ascii_bin")'
    if kind == "type" and isinstance(item, TypeDecorator) and isinstance(item.impl, JSON):
        return "sa.JSON()"
    return False


import_all_models()
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
