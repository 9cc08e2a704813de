"""A fresh workspace for each test, with a signed-in HTTP client for each of its members."""

import re
from dataclasses import dataclass, field
from uuid import uuid4

import httpx

from crewday.auth.models import Account
from crewday.auth.passwords import hash_password
from crewday.auth.service import start_auth_session
from crewday.boards.columns import build_default_columns
from crewday.boards.models import Board
from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.schemas import Locale
from crewday.departments.models import Department
from crewday.members.models import Member, Role
from crewday.workspaces.models import Workspace

PASSWORD = "password of every test account"
UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


async def insert_record(record):
    async with begin_transaction() as session:
        session.add(record)
    return record


async def create_account():
    password_hash = await hash_password(PASSWORD)
    return await insert_record(
        Account(email=f"{uuid4().hex}@example.com", password_hash=password_hash, email_confirmed_at=get_now())
    )


class MemberClient(httpx.AsyncClient):
    """An HTTP client signed in as one member. `id` is the member's id as it appears in JSON."""

    def __init__(self, workspace, account, member, tokens):
        super().__init__(
            transport=httpx.ASGITransport(workspace.app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {tokens.access_token}"},
            event_hooks={"response": [workspace.collect_record_ids]},
        )
        self.workspace = workspace
        self.account = account
        self.id = str(member.id)
        self.email = member.email
        self.access_token = tokens.access_token
        self.refresh_token = tokens.refresh_token

    async def fetch_json(self, method, path, body=None, **options):
        """Send a request that must succeed, and return its JSON body."""
        response = await self.request(method, path, json=body, **options)
        assert response.is_success, f"{method} {path} returned {response.status_code}: {response.text}"
        return response.json() if response.content else None


@dataclass
class WorkspaceFixture:
    """`manager`, `member` and `colleague` share the department `department_id`; `admin` has none."""

    app: object
    id: str
    department_id: str = None
    board_id: str = None
    admin: MemberClient = None
    manager: MemberClient = None
    member: MemberClient = None
    colleague: MemberClient = None
    # Every id that this workspace's members were sent, for the isolation test.
    record_ids: set = field(default_factory=set)

    async def collect_record_ids(self, response):
        if response.headers.get("content-type") == "application/json":
            await response.aread()
            self.record_ids.update(UUID_PATTERN.findall(response.text))

    async def add_department(self, name="Sales"):
        department = await insert_record(Department(workspace_id=self.id, name=name))
        return str(department.id)

    async def add_member(self, role=Role.MEMBER, *, account=None, **columns):
        account = account or await create_account()
        defaults = {
            "name": "Test Member",
            "locale": Locale.EN,
            "time_zone": "UTC",
            "department_id": self.department_id,
        }
        member = Member(
            workspace_id=self.id, account_id=account.id, email=account.email, role=role, **defaults | columns
        )
        async with begin_transaction() as session:
            session.add(member)
            tokens = start_auth_session(
                session, account_id=account.id, sign_in_id=uuid4(), workspace_id=self.id
            )
        self.record_ids.add(str(member.id))
        return MemberClient(self, account, member, tokens)


async def create_workspace(app):
    record = await insert_record(Workspace(name="Test Studio", default_locale=Locale.EN, time_zone="UTC"))
    workspace = WorkspaceFixture(app, str(record.id))
    workspace.department_id = await workspace.add_department("Design")
    board = await insert_record(
        Board(
            workspace_id=record.id,
            department_id=workspace.department_id,
            name="Website",
            columns=build_default_columns(Locale.EN),
        )
    )
    workspace.board_id = str(board.id)
    workspace.record_ids.update([workspace.id, workspace.department_id, workspace.board_id])
    workspace.admin = await workspace.add_member(Role.ADMIN, name="Olena Kovalenko", department_id=None)
    workspace.manager = await workspace.add_member(Role.MANAGER, name="Piotr Nowak")
    workspace.member = await workspace.add_member(name="Anna Shevchuk")
    workspace.colleague = await workspace.add_member(name="Tomasz Baran")
    return workspace
