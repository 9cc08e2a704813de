import asyncio


async def test_moved_node_lists_its_ancestors_from_the_top(workspace, tree):
    root = await tree.create_node(workspace.member, "Root")
    child = await tree.create_node(workspace.member, "Child", root)
    node = await tree.create_node(workspace.member, "Node")

    response = await tree.move_node(workspace.member, node, child)

    assert [ancestor["name"] for ancestor in response.json()["ancestors"]] == ["Root", "Child"]


async def test_null_parent_moves_to_the_top_level(workspace, tree):
    child = await tree.create_node(
        workspace.member, "Child", await tree.create_node(workspace.member, "Root")
    )

    response = await tree.move_node(workspace.member, child, None)

    assert response.json()["parentId"] is None


async def test_node_cannot_move_under_itself(workspace, tree):
    node = await tree.create_node(workspace.member, "Node")

    response = await tree.move_node(workspace.member, node, node)

    assert response.json()["code"] == "move_cycle"


async def test_node_cannot_move_under_its_descendant(workspace, tree):
    root = await tree.create_node(workspace.member, "Root")
    child = await tree.create_node(workspace.member, "Child", root)
    grandchild = await tree.create_node(workspace.member, "Grandchild", child)

    response = await tree.move_node(workspace.member, root, grandchild)

    assert (response.status_code, response.json()["code"]) == (409, "move_cycle")


async def test_simultaneous_moves_form_no_cycle(workspace, tree):
    first_root = await tree.create_node(workspace.manager, "First")
    second_root = await tree.create_node(workspace.manager, "Second")
    first_child = await tree.create_node(workspace.manager, "Child", first_root)
    second_child = await tree.create_node(workspace.manager, "Child", second_root)
    # Opens two pooled connections, so that neither move waits for one while the other finishes.
    await asyncio.gather(*(tree.get_node(workspace.admin, node) for node in (first_root, second_root)))

    responses = await asyncio.gather(
        tree.move_node(workspace.manager, first_root, second_child),
        tree.move_node(workspace.admin, second_root, first_child),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_node_cannot_move_into_the_trash(workspace, tree):
    parent = await tree.create_node(workspace.member, "Parent")
    node = await tree.create_node(workspace.member, "Node")
    await tree.delete_node(workspace.member, parent)

    response = await tree.move_node(workspace.member, node, parent)

    assert response.json()["fields"] == {"parentId": "not_found"}


async def test_node_cannot_move_to_another_workspace(workspace, other_workspace, tree):
    parent = await tree.create_node(other_workspace.admin, "Parent")
    node = await tree.create_node(workspace.admin, "Node")

    response = await tree.move_node(workspace.admin, node, parent)

    assert response.status_code == 404
