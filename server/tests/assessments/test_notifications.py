from tests.assessments.factories import create_assessment
from tests.notifications.factories import list_notifications


async def test_person_is_notified_without_the_score_or_comment(workspace):
    await create_assessment(workspace.manager, workspace.member)

    [notification] = await list_notifications(workspace.member)

    assert (notification["title"], notification["body"]) == (
        "You have a new assessment",
        "Written by Piotr Nowak",
    )


async def test_colleague_is_not_notified(workspace):
    await create_assessment(workspace.manager, workspace.member)

    assert await list_notifications(workspace.colleague) == []


async def test_deleting_an_assessment_withdraws_its_notification(workspace):
    assessment = await create_assessment(workspace.manager, workspace.member)

    await workspace.manager.fetch_json("DELETE", f"/assessments/{assessment['id']}")

    assert await list_notifications(workspace.member) == []
