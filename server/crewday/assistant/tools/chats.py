from datetime import timedelta

from sqlalchemy import func, or_, select

from crewday.assistant.action_schemas import SendMessageAction
from crewday.assistant.dialog import Reply
from crewday.assistant.links import RecordLink, build_chat_link, build_task_link
from crewday.assistant.matching import match_person_names, match_titles, split_words
from crewday.assistant.schemas import MessageText
from crewday.assistant.tools.context import MAX_LINK_COUNT, Arguments, ToolContext
from crewday.assistant.tools.lookup import list_group_chats, list_members, pick_candidate
from crewday.chats.queries import list_chats
from crewday.chats.schemas import ChatFilter, ChatRead
from crewday.comments.models import Comment
from crewday.core.clock import get_day_start
from crewday.core.pagination import MAX_PAGE_SIZE, PageRequest
from crewday.core.schemas import Name
from crewday.notifications.rendering import truncate_text
from crewday.tasks.models import Task
from crewday.tasks.queries import select_tasks

MAX_PREVIEW_LENGTH = 100
# The digest covers today and the previous working day: on Sunday and Monday, that is Friday.
DIGEST_DAYS_BY_WEEKDAY = {0: 3, 6: 2}


class SendMessageArguments(Arguments):
    recipient: Name | None = None
    text: MessageText | None = None


def describe_chat(context: ToolContext, chat: ChatRead) -> str:
    count = context.formatter.translate("chats.unread", count=chat.unread_count)
    preview = truncate_text(chat.last_message.text, MAX_PREVIEW_LENGTH) if chat.last_message else ""
    return f"{count} · {preview}" if preview else count


async def summarize_unread_chats(context: ToolContext) -> tuple[str, list[RecordLink]]:
    page = await list_chats(
        context.session, context.caller, ChatFilter(is_unread=True), PageRequest(limit=MAX_PAGE_SIZE)
    )
    if not page.items:
        return context.formatter.translate("chats.none"), []
    text = context.formatter.translate_plural("chats.count", sum(chat.unread_count for chat in page.items))
    return text, [build_chat_link(chat.id, chat.title, describe_chat(context, chat)) for chat in page.items]


async def summarize_task_changes(context: ToolContext) -> tuple[str, list[RecordLink]]:
    caller, formatter = context.caller, context.formatter
    first_day = context.today - timedelta(days=DIGEST_DAYS_BY_WEEKDAY.get(context.today.weekday(), 1))
    since = get_day_start(first_day, caller.time_zone)
    has_new_comment = (
        select(Comment.id)
        .where(Comment.task_id == Task.id, Comment.author_id != caller.member_id, Comment.created_at >= since)
        .exists()
    )
    is_own_unedited = (Task.creator_id == caller.member_id) & (
        Task.updated_at < Task.created_at + timedelta(seconds=1)
    )
    was_done_earlier = Task.done_at.is_not(None) & (Task.done_at < since)
    result = await context.session.execute(
        select_tasks(caller)
        .add_columns(has_new_comment.label("has_new_comment"), func.count().over().label("total_count"))
        .where(or_(Task.performer_id == caller.member_id, Task.creator_id == caller.member_id))
        .where(or_(has_new_comment, (Task.updated_at >= since) & ~is_own_unedited & ~was_done_earlier))
        .order_by(Task.updated_at.desc(), Task.id)
        .limit(MAX_LINK_COUNT)
    )
    tasks = result.all()
    links = []
    for task in tasks:
        changes = {
            "digest.done": task.done_at is not None and task.done_at >= since,
            "digest.created": task.created_at >= since and task.creator_id != caller.member_id,
            "digest.commented": task.has_new_comment,
        }
        keys = [key for key, has_happened in changes.items() if has_happened] or ["digest.updated"]
        links.append(build_task_link(task.id, task.title, " · ".join(map(formatter.translate, keys))))
    day = formatter.format_date(first_day, "MMMMd")
    if not tasks:
        return formatter.translate("digest.none", day=day), []
    return formatter.translate_plural("digest.count", tasks[0].total_count, day=day), links


async def list_unread_chats(context: ToolContext, _arguments: Arguments) -> Reply:
    return context.build_list_reply(*await summarize_unread_chats(context))


async def get_digest(context: ToolContext, _arguments: Arguments) -> Reply:
    chat_text, chat_links = await summarize_unread_chats(context)
    task_text, task_links = await summarize_task_changes(context)
    return Reply(f"{chat_text} {task_text}", chat_links[:MAX_LINK_COUNT] + task_links)


async def propose_message(context: ToolContext, arguments: SendMessageArguments) -> Reply:
    if not arguments.recipient:
        raise context.build_question("recipient", "questions.recipient")
    colleagues = [member for member in await list_members(context) if member.id != context.caller.member_id]
    chats = await list_group_chats(context)
    names = match_person_names(split_words(arguments.recipient), (member.name for member in colleagues))
    names += match_titles(arguments.recipient, (chat.name for chat in chats))
    names = [name for name in names if name == arguments.recipient] or names
    recipient = pick_candidate(context, "recipient", arguments.recipient, colleagues + chats, names)
    if not arguments.text:
        raise context.build_question("text", "questions.text")
    is_group_chat = any(chat.id == recipient.id for chat in chats)
    action = SendMessageAction(recipient=recipient, is_group_chat=is_group_chat, text=arguments.text)
    return Reply(context.formatter.translate("proposals.send_message"), action=action)
