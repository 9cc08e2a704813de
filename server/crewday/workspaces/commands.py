import asyncio
from uuid import UUID

import click
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from crewday.accounts.schemas import PasswordChoice
from crewday.auth.models import Account
from crewday.auth.passwords import hash_password
from crewday.core.database import begin_transaction, get_engine
from crewday.core.domains import import_domain_modules
from crewday.core.schemas import Locale
from crewday.workspaces.creation import create_workspace
from crewday.workspaces.schemas import WorkspaceCreate


async def create_workspace_without_mail(body: WorkspaceCreate, password: str) -> tuple[UUID, bool]:
    """Return the workspace's id, and whether the account is new. A new account's email is unconfirmed."""
    import_domain_modules("models")
    try:
        async with begin_transaction() as session:
            new_account_id = await session.scalar(
                insert(Account)
                .values(email=body.email, password_hash=await hash_password(password))
                .on_conflict_do_nothing()
                .returning(Account.id)
            )
            account_id = (await session.scalars(select(Account.id).where(Account.email == body.email))).one()
            workspace = await create_workspace(session, body, account_id)
            return workspace.id, new_account_id is not None
    finally:
        await get_engine().dispose()


@click.command("create-workspace")
@click.option("--name", "workspace_name", required=True, help="The company's name.")
@click.option("--locale", type=click.Choice([locale.value for locale in Locale]), default="en")
@click.option("--time-zone", default="UTC", show_default=True, help="An IANA name, such as Europe/Kyiv.")
@click.option("--admin-name", required=True)
@click.option("--admin-email", "email", required=True)
@click.password_option(envvar="ADMIN_PASSWORD", help="Prompted for unless ADMIN_PASSWORD is set.")
def run_create_workspace(password: str, **options: str) -> None:
    """Create a workspace and its first Admin without sending mail."""
    try:
        body = WorkspaceCreate.model_validate(options)
        PasswordChoice(password=password)
    except ValidationError as error:
        problems = [f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors()]
        raise click.UsageError("; ".join(problems)) from error
    workspace_id, is_new_account = asyncio.run(create_workspace_without_mail(body, password))
    click.echo(f"Created workspace {workspace_id} with {body.email} as its Admin.")
    if not is_new_account:
        click.echo("The account already existed, and keeps its password.")


def register_commands(cli: click.Group) -> None:
    cli.add_command(run_create_workspace)
