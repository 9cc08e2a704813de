from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.models import assign_attributes
from crewday.wiki.content import Node, extract_plain_text, validate_content
from crewday.wiki.models import WikiPage
from crewday.wiki.service import build_version
from dev.seed.demo import Demo


def build_text(text: str, mark_type: str | None = None) -> Node:
    return {"type": "text", "text": text} | ({"marks": [{"type": mark_type}]} if mark_type else {})


def build_link(text: str, href: str) -> Node:
    return build_text(text) | {"marks": [{"type": "link", "attrs": {"href": href}}]}


def build_paragraph(*parts: str | Node) -> Node:
    return {
        "type": "paragraph",
        "content": [build_text(part) if isinstance(part, str) else part for part in parts],
    }


def build_heading(text: str) -> Node:
    return {"type": "heading", "attrs": {"level": 2}, "content": [build_text(text)]}


def build_quote(text: str) -> Node:
    return {"type": "blockquote", "content": [build_paragraph(text)]}


def build_list(list_type: str, *texts: str) -> Node:
    return {
        "type": list_type,
        "content": [{"type": "listItem", "content": [build_paragraph(text)]} for text in texts],
    }


def build_checklist(*texts: str, checked_count: int) -> Node:
    items = [
        {"type": "taskItem", "attrs": {"checked": index < checked_count}, "content": [build_paragraph(text)]}
        for index, text in enumerate(texts)
    ]
    return {"type": "taskList", "content": items}


RELEASE_BLOCKS = [
    build_paragraph(
        "We release on ",
        build_text("Tuesdays and Thursdays", "bold"),
        " before 15:00, never on the day before a holiday.",
    ),
    build_heading("Before you start"),
    build_checklist(
        "Tests are green on the main branch",
        "The client has approved staging",
        "The database backup is under an hour old",
        checked_count=2,
    ),
    build_heading("Steps"),
    build_list(
        "orderedList",
        "Announce the release in the team chat.",
        "Deploy and watch the errors for ten minutes.",
        "Move the shipped cards to Done.",
    ),
    build_quote("If in doubt, roll back first and investigate afterwards."),
    build_paragraph(
        "Roll back with ",
        build_text("make rollback", "code"),
        " and post an update on the ",
        build_link("status page", "https://status.northlight.example"),
        ".",
    ),
]

# title, parent title, author, age in days, blocks
PAGES = [
    (
        "Company handbook",
        None,
        "olena",
        40,
        [
            build_paragraph(
                "How we work at Northlight. If something here is out of date, ",
                build_text("fix it", "italic"),
                ".",
            ),
            build_list(
                "bulletList",
                "Core hours are 10:00–15:00, Warsaw time.",
                "Plan your day before the stand-up.",
                "Log time on the day you spend it.",
            ),
        ],
    ),
    (
        "Your first week",
        "Company handbook",
        "olena",
        12,
        [
            build_paragraph("Welcome! Your manager will go through this list with you on Monday."),
            build_checklist(
                "Add a photo to your profile",
                "Finish the onboarding course",
                "Have coffee with every department",
                checked_count=0,
            ),
        ],
    ),
    (
        "Holidays and sick leave",
        "Company handbook",
        "olena",
        25,
        [
            build_paragraph(
                "Everyone has ",
                build_text("26 days", "bold"),
                " of paid leave a year. Request them in the calendar two weeks ahead.",
            ),
            build_paragraph("When you are ill, tell your manager and rest. The paperwork can wait."),
        ],
    ),
    (
        "Zwrot kosztów",
        "Company handbook",
        "lucja",
        18,
        [
            build_paragraph(
                "Faktury za podróże i sprzęt wyślij do 5. dnia miesiąca na ",
                build_link("adres księgowości", "mailto:faktury@northlight.example"),
                ".",
            ),
            build_quote("Zakupy powyżej 500 zł uzgodnij wcześniej z przełożonym."),
        ],
    ),
    (
        "Development",
        None,
        "piotr",
        35,
        [build_paragraph("Conventions and runbooks of the development team.")],
    ),
    (
        "Code review",
        "Development",
        "anna",
        6,
        [
            build_paragraph("Every change has one reviewer, who answers within a working day."),
            build_list(
                "bulletList",
                "Keep a pull request under 400 lines.",
                "Attach a screenshot to every visual change.",
            ),
        ],
    ),
    ("Release checklist", "Development", "piotr", 9, RELEASE_BLOCKS[:3]),
    (
        "Kopie zapasowe",
        "Release checklist",
        "tomasz",
        4,
        [
            build_paragraph(
                "Kopia bazy powstaje co noc o 2:00. Ręcznie uruchomisz ją poleceniem ",
                build_text("make backup", "code"),
                ".",
            ),
        ],
    ),
    ("Design", None, "marta", 30, [build_paragraph("How a brief becomes a design that is ready to build.")]),
    (
        "Handover to developers",
        "Design",
        "marta",
        8,
        [
            build_checklist(
                "Empty, loading and error states are drawn", "Icons are exported as SVG", checked_count=0
            ),
        ],
    ),
    (
        "Робота з клієнтами",
        None,
        "iryna",
        15,
        [
            build_paragraph("На кожен запит відповідаємо ", build_text("протягом двох годин", "bold"), "."),
            build_heading("Перша зустріч"),
            build_list(
                "orderedList",
                "З’ясуйте мету, терміни й бюджет.",
                "Запишіть домовленості в картці клієнта.",
                "Надішліть пропозицію за три дні.",
            ),
        ],
    ),
]


def build_content_columns(blocks: list[Node]) -> dict[str, object]:
    content = {"type": "doc", "content": blocks}
    validate_content(content)
    return {"content": content, "plain_text": extract_plain_text(content)}


async def seed_wiki(session: AsyncSession, demo: Demo) -> None:
    pages: dict[str, WikiPage] = {}
    for title, parent_title, author_key, age_days, blocks in PAGES:
        pages[title] = WikiPage(
            workspace_id=demo.workspace.id,
            parent_id=pages[parent_title].id if parent_title else None,
            title=title,
            creator_id=demo.members[author_key].id,
            updated_by=demo.members[author_key].id,
            created_at=demo.get_instant(-age_days, 11),
            updated_at=demo.get_instant(-age_days, 11),
            **build_content_columns(blocks),
        )
        session.add(pages[title])
        await session.flush()
        session.add(build_version(pages[title]))

    revised_page = pages["Release checklist"]
    for author_key, age_days, blocks in [("tomasz", 5, RELEASE_BLOCKS[:5]), ("anna", 1, RELEASE_BLOCKS)]:
        assign_attributes(revised_page, build_content_columns(blocks))
        revised_page.version_number += 1
        revised_page.updated_by = demo.members[author_key].id
        revised_page.updated_at = demo.get_instant(-age_days, 14.5)
        session.add(build_version(revised_page))
