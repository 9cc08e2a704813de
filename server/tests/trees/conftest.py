"""Runs each test of this directory for both kinds of tree."""

from dataclasses import dataclass

import pytest

from crewday.drives.jobs import delete_expired_items
from crewday.drives.models import DriveItem
from crewday.wiki.jobs import delete_expired_pages
from crewday.wiki.models import WikiPage
from tests.drives.factories import get_company_drive


@dataclass
class TreeFixture:
    model: type
    clean_up_job: object
    path: str
    trash_path: str
    name_field: str
    default_fields: dict

    async def create_node(self, client, name, parent=None):
        body = self.default_fields | {self.name_field: name, "parentId": parent and parent["id"]}
        return await client.fetch_json("POST", self.path, body)

    async def get_node(self, client, node):
        return await client.get(f"{self.path}/{node['id']}")

    async def move_node(self, client, node, parent):
        body = {"updatedAt": node["updatedAt"], "parentId": parent and parent["id"]}
        return await client.patch(f"{self.path}/{node['id']}", json=body)

    async def delete_node(self, client, node):
        return await client.delete(f"{self.path}/{node['id']}")

    async def restore_node(self, client, node):
        return await client.post(f"{self.path}/{node['id']}/restore")

    async def list_trash_names(self, client):
        return [entry["name"] for entry in (await client.fetch_json("GET", self.trash_path))["items"]]


@pytest.fixture(params=["wiki", "drive"])
async def tree(request, workspace):
    if request.param == "wiki":
        return TreeFixture(WikiPage, delete_expired_pages, "/wiki-pages", "/wiki-pages/trash", "title", {})
    trash_path = f"/drives/{(await get_company_drive(workspace.admin))['id']}/trash"
    return TreeFixture(
        DriveItem, delete_expired_items, "/drive-items", trash_path, "name", {"isFolder": True}
    )
