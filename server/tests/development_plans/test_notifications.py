from tests.development_plans.factories import create_item
from tests.notifications.factories import list_notifications


async def test_new_item_notifies_the_person(workspace):
    await create_item(workspace.manager, workspace.member)

    [notification] = await list_notifications(workspace.member)

    assert notification["target"] == {
        "screen": "DevelopmentPlan",
        "params": {"memberId": workspace.member.id},
    }


async def test_deleting_an_item_withdraws_its_notification(workspace):
    item = await create_item(workspace.manager, workspace.member)

    await workspace.manager.fetch_json("DELETE", f"/development-items/{item['id']}")

    assert await list_notifications(workspace.member) == []
