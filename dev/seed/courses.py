from sqlalchemy.ext.asyncio import AsyncSession

from crewday.courses.models import Course, CourseBookmark, Lesson, LessonProgress
from dev.seed.demo import Demo

WELCOME_LESSONS = {
    "Who we are": """Northlight Studio designs and builds shops, booking sites and apps for food and travel \
companies. We are **nine people** in three teams.

| Team | Looks after | Ask |
|---|---|---|
| Design | Brands and interfaces | Olena |
| Development | Sites and apps | Piotr |
| Sales | Offers and contracts | Ірина |
""",
    "Your first week": """Nobody expects finished work from you this week. Use it to meet people and learn \
how a project moves.

## Monday
- Fill in your profile
- Say hello in your team's chat

## By Friday
1. Sit in on a client call
2. Take one small task from *New* to *Done*
3. Agree your development plan with your manager

> Stuck for more than half an hour? Ask. It is faster for everyone.
""",
    "Planning your day": """Start each morning in **My Day**.

1. Look at what carried over from yesterday
2. Add tasks until you have about *six hours* planned
3. Start the timer when you start the work

## Why six hours?
Calls, reviews and questions take the rest. A plan of eight hours fails every day, and then it tells you \
nothing.

> Logged time becomes the client's invoice, so name tasks in words that a client would understand.
""",
    "Time off": """Request an absence in the **Calendar**, two weeks ahead if you can.

- **Holiday:** agree who takes over your open tasks
- **Sick leave:** tell your manager, and add the dates when you are back
""",
}

ESTIMATE_LESSONS = {
    "Split the work": """Split a feature until no task is longer than **one day**. Each task should end in \
something that a colleague can check.

- Too big: *Checkout*
- About right: *Address form with validation*
""",
    "Give a range": """Write down the best, the likely and the worst case, then weigh them:

```
(best + 4 × likely + worst) / 6
```

A task of `2`, `4` and `12` hours comes to **5 hours**. A wide range means that a question is still open.
""",
    "Compare with the fact": """When a task is done, compare its estimate with the logged time. If they \
differ by more than a third, leave a comment that says why.

> Most misses are forgotten work, not slow work: testing, review and the second round of changes.
""",
}

CLIENT_LESSONS = {
    "Перша зустріч": """Мета першої зустрічі — **зрозуміти задачу**, а не продати рішення.

1. Що зміниться в бізнесі, коли проєкт запрацює?
2. Хто ухвалює рішення?
3. Яка дата справді важлива й чому?
""",
    "Складні розмови": """Про затримку кажіть **того ж дня**, коли про неї дізналися.

- Назвіть нову дату
- Поясніть причину одним реченням
- Запропонуйте, що можна випустити вчасно
""",
}

SECURITY_LESSONS = {
    "Hasła i dostępy": """Każde konto ma **własne hasło**, zapisane w menedżerze haseł.

- Włącz logowanie dwuskładnikowe
- Nie wysyłaj haseł na czacie
""",
    "Dane klientów": """Na środowisku testowym używamy wyłącznie *zmyślonych* danych.

> Zgubiony telefon lub laptop zgłoś od razu, także w weekend.
""",
}

# title, description, lessons, and the number of lessons that each member has completed
COURSES = [
    (
        "Welcome to Northlight",
        "How the studio works, and what to do in your first week.",
        WELCOME_LESSONS,
        {"olena": 4, "piotr": 4, "tomasz": 4, "marta": 4, "iryna": 4, "anna": 2, "andrii": 1},
    ),
    (
        "Estimates that hold",
        "From a vague brief to hours that we can promise.",
        ESTIMATE_LESSONS,
        {"piotr": 2, "olena": 1, "tomasz": 3},
    ),
    ("Розмова з клієнтом", "Як ставити запитання й повідомляти погані новини.", CLIENT_LESSONS, {"iryna": 2}),
    (
        "Bezpieczeństwo danych",
        "Podstawy ochrony kont i danych klientów.",
        SECURITY_LESSONS,
        {"anna": 2, "tomasz": 2, "piotr": 2},
    ),
]


async def seed_courses(session: AsyncSession, demo: Demo) -> None:
    for order, (title, description, bodies_by_title, completed_counts) in enumerate(COURSES):
        course = Course(
            workspace_id=demo.workspace.id,
            title=title,
            description=description,
            is_onboarding=bodies_by_title is WELCOME_LESSONS,
            order=order,
        )
        session.add(course)
        await session.flush()
        lessons = [
            Lesson(workspace_id=demo.workspace.id, course_id=course.id, title=name, body=body, order=index)
            for index, (name, body) in enumerate(bodies_by_title.items())
        ]
        session.add_all(lessons)
        await session.flush()
        completed_at = demo.get_instant(-3 - order, 15)
        for key, completed_count in completed_counts.items():
            member_id = demo.members[key].id
            session.add_all(
                LessonProgress(member_id=member_id, lesson_id=lesson.id, completed_at=completed_at)
                for lesson in lessons[:completed_count]
            )
            last_lesson_id = lessons[completed_count - 1].id
            session.add(
                CourseBookmark(
                    member_id=member_id, course_id=course.id, lesson_id=last_lesson_id, opened_at=completed_at
                )
            )
