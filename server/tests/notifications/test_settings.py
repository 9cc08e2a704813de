from string import Formatter

import pytest

from crewday.core.domains import import_domain_modules
from crewday.core.schemas import Locale
from crewday.notifications.kinds import NotificationTemplate
from crewday.notifications.rendering import format_value
from tests.notifications.factories import list_notifications, send_notification

TEMPLATES = [
    pytest.param(value, id=name)
    for module in import_domain_modules("notification_kinds")
    for name, value in vars(module).items()
    if isinstance(value, NotificationTemplate)
]


async def set_enabled(client, kind, enabled):
    await client.fetch_json("PUT", f"/notification-settings/{kind}", {"enabled": enabled})


async def test_settings_list_each_kind_in_the_members_language(workspace):
    member = await workspace.add_member(locale=Locale.PL)
    await set_enabled(member, "deadline_today", False)

    settings = (await member.fetch_json("GET", "/notification-settings"))["items"]

    assert [setting for setting in settings if not setting["enabled"]] == [
        {"kind": "deadline_today", "group": "task", "label": "Terminy na dziś", "enabled": False}
    ]


async def test_kind_that_is_turned_off_is_not_sent_to_that_member(workspace):
    await set_enabled(workspace.member, "task_assigned", False)

    await send_notification(workspace.member, workspace.colleague)

    assert await list_notifications(workspace.member) == []
    assert len(await list_notifications(workspace.colleague)) == 1


async def test_kind_that_is_turned_on_again_is_sent(workspace):
    await set_enabled(workspace.member, "task_assigned", False)
    await set_enabled(workspace.member, "task_assigned", True)

    await send_notification(workspace.member)

    assert len(await list_notifications(workspace.member)) == 1


async def test_unknown_kind_gets_404(workspace):
    response = await workspace.member.put("/notification-settings/weather", json={"enabled": False})

    assert response.status_code == 404


@pytest.mark.parametrize("template", TEMPLATES)
def test_every_language_of_a_template_has_the_same_placeholders(template):
    def list_placeholders(locale):
        text = format_value(template.title, locale, "UTC") + format_value(template.body, locale, "UTC")
        return {name for _, name, _, _ in Formatter().parse(text) if name}

    assert list_placeholders(Locale.UK) == list_placeholders(Locale.PL) == list_placeholders(Locale.EN)
