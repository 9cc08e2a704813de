import json
from pathlib import Path

import click
import uvicorn
from pydantic import ValidationError
from pydantic_settings import SettingsError

from crewday.core.domains import import_domain_modules
from crewday.core.logs import build_logging_config
from crewday.core.settings import get_settings, list_settings_classes
from crewday.migrations import upgrade_database
from crewday.openapi import build_openapi_document

# Longer than the 60 s after which proxies drop an idle connection, so that none reuses one as it closes.
KEEP_ALIVE_SECONDS = 75


def validate_settings() -> None:
    """Exit with the name of each invalid setting. Values are left out, since some are secrets."""
    problems = []
    for settings_class in list_settings_classes():
        try:
            settings_class()
        except ValidationError as error:
            for detail in error.errors():
                name = "".join(map(str, detail["loc"][:1])).upper() or settings_class.__name__
                problems.append(f"{name}: {detail['msg']}")
        except SettingsError as error:
            problems.append(str(error))
    if problems:
        raise click.ClickException("Invalid environment. " + "; ".join(problems))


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
        log_config=build_logging_config(),
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=get_settings().shutdown_timeout_seconds,
    )


def run_celery(*arguments: str) -> None:
    validate_settings()
    # Imported here, because the module reads the settings.
    from crewday.worker import celery

    celery.start(["--quiet", *arguments])


@cli.command("worker")
@click.option("--concurrency", default=2, show_default=True, help="Jobs that run at once, a process each.")
def run_worker(concurrency: int) -> None:
    """Run background jobs: mail, push, reminders and clean-ups."""
    # Workers never talk to each other, so the broadcasts between them are off.
    run_celery(
        "worker",
        f"--concurrency={concurrency}",
        "--without-gossip",
        "--without-mingle",
        "--without-heartbeat",
    )


@cli.command("scheduler")
@click.option(
    "--state-path",
    type=click.Path(dir_okay=False, path_type=Path),
    default=Path.home() / ".local" / "share" / "crewday" / "schedule",
    help="The file that records when each job last ran.",
    show_default=True,
)
def run_scheduler(state_path: Path) -> None:
    """Send the periodic jobs to the workers. Run one for a deployment."""
    state_path.parent.mkdir(parents=True, exist_ok=True)
    run_celery("beat", f"--schedule={state_path}")


@cli.command("openapi")
@click.argument("output_path", type=click.Path(dir_okay=False, path_type=Path))
def write_openapi_document(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_openapi_document(), indent=2, ensure_ascii=False) + "\n")


for commands_module in import_domain_modules("commands"):
    commands_module.register_commands(cli)
