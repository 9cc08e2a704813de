from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from crewday.core.schemas import WITHOUT_NUL, Locale, Schema
from crewday.members.models import Role

Token = Annotated[str, StringConstraints(max_length=1000)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=200, pattern=WITHOUT_NUL)]


class LoginRequest(Schema):
    email: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, to_lower=True, min_length=1, max_length=254, pattern=WITHOUT_NUL
        ),
    ]
    password: Password


class WorkspaceSelection(Schema):
    workspace_id: UUID


class LogoutRequest(Schema):
    refresh_token: Token


class RefreshRequest(Schema):
    refresh_token: Token
    # Binds the new access token to this workspace, or with null to none. Omitted, the binding stays.
    workspace_id: UUID | None = None


class MembershipRead(Schema):
    """A workspace, with the account's member in it."""

    id: UUID
    name: str
    member_id: UUID
    member_name: str
    department_id: UUID | None
    role: Role
    locale: Locale
    time_zone: str


class MembershipList(Schema):
    items: list[MembershipRead]


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class LoginResponse(TokenPair):
    account_id: UUID
    workspaces: list[MembershipRead]
