from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class Client(Model):
    __tablename__ = "clients"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    name: Mapped[str]
    notes: Mapped[str] = mapped_column(default="")
    # The buyer's details on an invoice. An empty `legal_name` falls back to `name`.
    legal_name: Mapped[str] = mapped_column(default="", server_default="")
    tax_id: Mapped[str] = mapped_column(default="", server_default="")
    address: Mapped[str] = mapped_column(default="", server_default="")
    archived_at: Mapped[datetime | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]


class ClientContact(Model):
    __tablename__ = "client_contacts"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    position: Mapped[str | None]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
