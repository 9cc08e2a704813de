from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job


@pytest.fixture
async def parent(workspace, tree):
    return await tree.create_node(workspace.member, "Parent")


@pytest.fixture
async def child(workspace, tree, parent):
    return await tree.create_node(workspace.member, "Child", parent)


async def backdate_trash(workspace, tree, day_count):
    async with begin_transaction() as session:
        await session.execute(
            update(tree.model)
            .where(tree.model.workspace_id == workspace.id, tree.model.deleted_at.is_not(None))
            .values(deleted_at=get_now() - timedelta(days=day_count))
        )


@pytest.mark.parametrize(
    ("role", "expected_status"), [("member", 204), ("manager", 204), ("admin", 204), ("colleague", 403)]
)
async def test_creator_manager_or_admin_deletes(workspace, tree, parent, role, expected_status):
    assert (await tree.delete_node(getattr(workspace, role), parent)).status_code == expected_status


async def test_member_cannot_delete_a_colleagues_node_with_their_own(workspace, tree, parent):
    await tree.create_node(workspace.colleague, "Child", parent)

    response = await tree.delete_node(workspace.member, parent)

    assert (response.status_code, response.json()["code"]) == (403, "foreign_descendants")


async def test_descendants_are_deleted_with_their_ancestor(workspace, tree, parent, child):
    await tree.delete_node(workspace.member, parent)

    assert (await tree.get_node(workspace.member, child)).status_code == 404


async def test_trash_lists_only_the_deleted_ancestor(workspace, tree, parent, child):
    await tree.delete_node(workspace.member, parent)

    assert await tree.list_trash_names(workspace.manager) == ["Parent"]


async def test_trash_hides_a_colleagues_nodes_from_a_member(workspace, tree, parent):
    await tree.delete_node(workspace.member, parent)

    assert await tree.list_trash_names(workspace.colleague) == []


async def test_member_cannot_restore_a_colleagues_node(workspace, tree, parent):
    await tree.delete_node(workspace.member, parent)

    assert (await tree.restore_node(workspace.colleague, parent)).status_code == 403


async def test_restore_brings_back_the_descendants(workspace, tree, parent, child):
    await tree.delete_node(workspace.member, parent)

    await tree.restore_node(workspace.member, parent)

    assert (await tree.get_node(workspace.member, child)).json()["parentId"] == parent["id"]


async def test_restore_leaves_an_earlier_deletion_in_the_trash(workspace, tree, parent, child):
    await tree.delete_node(workspace.member, child)
    await tree.delete_node(workspace.member, parent)

    await tree.restore_node(workspace.member, parent)

    assert await tree.list_trash_names(workspace.member) == ["Child"]


async def test_node_whose_parent_is_in_the_trash_returns_to_the_top_level(workspace, tree, parent, child):
    await tree.delete_node(workspace.member, child)
    await tree.delete_node(workspace.member, parent)

    response = await tree.restore_node(workspace.member, child)

    assert response.json()["parentId"] is None


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 200), (30, 404)])
async def test_restore_is_possible_for_30_days(workspace, tree, parent, day_count, expected_status):
    await tree.delete_node(workspace.member, parent)
    await backdate_trash(workspace, tree, day_count)

    assert (await tree.restore_node(workspace.member, parent)).status_code == expected_status


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(29, 3), (30, 1)])
async def test_job_deletes_only_expired_nodes(workspace, tree, parent, child, day_count, expected_row_count):
    await tree.create_node(workspace.member, "Kept")
    await tree.delete_node(workspace.member, parent)
    await backdate_trash(workspace, tree, day_count)

    await run_job(tree.clean_up_job)

    async with begin_transaction() as session:
        row_count = await session.scalar(select(func.count()).where(tree.model.workspace_id == workspace.id))
    assert row_count == expected_row_count


@pytest.mark.parametrize(("role", "expected_names"), [("admin", []), ("manager", ["Parent"])])
async def test_only_an_admin_empties_the_trash(workspace, tree, parent, child, role, expected_names):
    await tree.delete_node(workspace.member, parent)

    await getattr(workspace, role).delete(tree.trash_path)

    assert await tree.list_trash_names(workspace.admin) == expected_names


async def test_emptying_the_trash_keeps_the_other_nodes(workspace, tree, parent, child):
    await tree.delete_node(workspace.member, child)

    await workspace.admin.fetch_json("DELETE", tree.trash_path)

    assert (await tree.get_node(workspace.member, parent)).status_code == 200


async def test_emptying_the_trash_keeps_another_workspaces_trash(workspace, other_workspace, tree, parent):
    await tree.delete_node(workspace.member, parent)

    await other_workspace.admin.delete(tree.trash_path)

    assert await tree.list_trash_names(workspace.member) == ["Parent"]
