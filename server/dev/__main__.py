"""`python -m dev <command>`: the production commands, and those that manage the database."""

import typer
from redis import RedisError
from sqlalchemy import make_url, select
from sqlalchemy.exc import OperationalError

from dev.fakes.store import FakeStore
from dev.main import create_runtime
from dev.seed.runner import seed_database
from dev.settings import DevelopmentSettings
from ledgerline.cli import create_cli
from ledgerline.core.database import execute_on_server
from ledgerline.core.migrations import migrate_database
from ledgerline.modules.accounts.models import Team, User

cli = create_cli(create_runtime, "dev.main:create_app")


@cli.command("prepare")
def prepare_database(seed: bool = True) -> None:
    """Create and migrate the database, seed it if it is empty, and print the test logins."""
    runtime = create_runtime()
    settings = runtime.settings
    try:
        runtime.redis.ping()
        execute_on_server(settings.database_url, "CREATE DATABASE IF NOT EXISTS {database}")
    except RedisError:
        raise SystemExit(f"Redis is not reachable at REDIS_URL={settings.redis_url}") from None
    except OperationalError as error:
        address = make_url(settings.database_url)
        raise SystemExit(
            f"MySQL refused DATABASE_URL={address} ({error.orig}); see the README's SQL snippet"
        ) from None
    migrate_database(settings.database_url)
    with runtime.begin() as transaction:
        is_empty = transaction.session.scalar(select(Team.id).limit(1)) is None
    if seed and is_empty:
        seed_database(DevelopmentSettings())
    with runtime.begin() as transaction:
        for user in transaction.session.scalars(select(User).order_by(User.business_number)):
            typer.echo(f"Test login: {user.email} ({user.role})")


@cli.command("drop")
def drop_database() -> None:
    """Delete the database and the fakes' state."""
    settings = DevelopmentSettings()
    execute_on_server(settings.database_url, "DROP DATABASE IF EXISTS {database}")
    FakeStore(settings).clear()


if __name__ == "__main__":
    cli()
