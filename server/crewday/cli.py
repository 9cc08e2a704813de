import json
from pathlib import Path

import click
import uvicorn
from pydantic import ValidationError

from crewday.core.domains import import_domain_modules
from crewday.core.settings import get_settings
from crewday.migrations import upgrade_database
from crewday.openapi import build_openapi_document


def validate_settings() -> None:
    try:
        get_settings()
    except ValidationError as error:
        problems = [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
        raise click.ClickException("Invalid environment. " + "; ".join(problems)) from error


@click.group()
def cli() -> None:
    """Run and manage a Crewday server."""


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    validate_settings()
    upgrade_database()


@cli.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=1, show_default=True)
@click.option("--reload", is_flag=True, help="Restart when the source changes.")
def serve_api(host: str, port: int, workers: int, reload: bool) -> None:
    """Serve the HTTP API and Socket.IO."""
    validate_settings()
    uvicorn.run(
        "crewday.app:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        reload=reload,
        reload_dirs=[str(Path(__file__).parent)] if reload else None,
        access_log=False,
        log_level="warning",
    )


@cli.command("openapi")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def write_openapi_document(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_openapi_document(), indent=2, ensure_ascii=False) + "\n")


for commands_module in import_domain_modules("commands"):
    commands_module.register_commands(cli)
