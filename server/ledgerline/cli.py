"""The commands that both entry points offer."""

import json
from collections.abc import Callable
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from pydantic import TypeAdapter, ValidationError

from ledgerline import worker
from ledgerline.application import build_openapi_document
from ledgerline.core.errors import ApiError
from ledgerline.core.migrations import migrate_database
from ledgerline.core.runtime import Runtime
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Role
from ledgerline.modules.accounts.schemas import NewUser, TimezoneName

RequiredOption = Annotated[str, typer.Option()]


def create_cli(create_runtime: Callable[[], Runtime], application_factory: str) -> typer.Typer:
    """`application_factory` is an import path, since each API process builds its own runtime."""
    cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False, no_args_is_help=True)

    @cli.command("api")
    def run_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
        """Serve the HTTP API and the WebSocket."""
        uvicorn.run(
            application_factory,
            factory=True,
            host=host,
            port=port,
            workers=processes,
            # Query strings can hold callback secrets and message text.
            access_log=False,
            log_config=None,
            ws_per_message_deflate=False,
            ws_max_size=4096,
            # Above a proxy's usual 60 s, so that it never reuses a connection as this closes it.
            timeout_keep_alive=75,
            timeout_graceful_shutdown=20,
        )

    @cli.command("worker")
    def run_worker(threads: int = 16) -> None:
        """Run background jobs. Any number of workers can run at once."""
        worker.run_worker(create_runtime(), threads)

    @cli.command("beat")
    def run_beat() -> None:
        """Trigger periodic work. Run one."""
        worker.run_beat(create_runtime())

    @cli.command("migrate")
    def run_migrations() -> None:
        """Bring the database's schema up to date."""
        migrate_database(create_runtime().settings.database_url)

    @cli.command("create-team")
    def create_team(
        name: RequiredOption,
        timezone: RequiredOption,
        admin_name: RequiredOption,
        admin_email: RequiredOption,
        business_number: RequiredOption,
    ) -> None:
        """Create a firm and its first admin."""
        runtime = create_runtime()
        try:
            TypeAdapter(TimezoneName).validate_python(timezone)
            admin = NewUser(
                name=admin_name, email=admin_email, role=Role.ADMIN, business_number=business_number
            )
            with runtime.begin() as transaction:
                team = accounts.create_team(transaction, name=name, timezone=timezone)
                accounts.create_user(transaction, team, admin)
        except ValidationError as error:
            raise typer.BadParameter(error.errors()[0]["msg"]) from error
        except ApiError as error:
            raise typer.BadParameter(error.message) from error
        typer.echo(f"Created {name}. {admin.email} can now sign in.")

    @cli.command("openapi")
    def write_openapi(output_path: Path) -> None:
        """Write the OpenAPI document."""
        output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")

    return cli
