from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageDraw
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.chats.creation import build_external_id
from crewday.chats.models import Chat, ChatKind, ChatMember
from crewday.core.clock import get_now
from crewday.files.service import store_file
from crewday.messages.models import Message, MessageKind
from dev.seed.chat_scripts import CHAT_SCRIPTS, ChatScript, Line
from dev.seed.demo import Demo

PALETTE = ["#2F7D4F", "#A8D5A2", "#FFF3D6", "#F6B352", "#E4572E"]
DELIVERY_RULES = (
    "Delivery rules\n\nOrders placed before 14:00 ship the same day.\nDelivery is free from 60 EUR."
)


def draw_palette() -> Image.Image:
    image = Image.new("RGB", (1000, 600), "#FAF7F0")
    for index, color in enumerate(PALETTE):
        left = 50 + index * 184
        ImageDraw.Draw(image).rounded_rectangle((left, 60, left + 164, 540), radius=36, fill=color)
    return image


def draw_delivery_rules() -> Image.Image:
    image = Image.new("RGB", (1240, 1754), "white")
    ImageDraw.Draw(image).text((120, 140), DELIVERY_RULES, fill="black", font_size=40, spacing=20)
    return image


async def store_attachment(session: AsyncSession, demo: Demo, line: Line) -> UUID | None:
    if line.file_name is None:
        return None
    content = BytesIO()
    if line.file_name.endswith(".pdf"):
        draw_delivery_rules().save(content, "PDF")
    else:
        draw_palette().save(content, "PNG")
    file = await store_file(
        session,
        workspace_id=demo.workspace.id,
        uploader_id=demo.members[line.sender].id,
        name=line.file_name,
        content=content.getvalue(),
    )
    return file.id


def build_chat(demo: Demo, script: ChatScript) -> Chat:
    member_ids = [demo.members[key].id for key in script.members]
    chat = Chat(
        id=uuid4(),
        workspace_id=demo.workspace.id,
        title=script.title,
        creator_id=member_ids[0],
        revision=len(script.lines),
        last_sequence=len(script.lines),
        last_activity_at=get_now() - timedelta(minutes=script.lines[-1].minutes_ago),
    )
    if client := demo.clients.get(script.title):
        chat.kind, chat.client_id, key_ids = ChatKind.CLIENT, client.id, [client.id]
    elif script.title:
        chat.kind, key_ids = ChatKind.TEAM, [chat.id]
    else:
        chat.kind, key_ids = ChatKind.PERSONAL, member_ids
    chat.external_id = build_external_id(chat.kind, *key_ids)
    return chat


async def seed_messages(session: AsyncSession, demo: Demo, chat: Chat, lines: list[Line]) -> None:
    message_ids = [uuid4() for _ in lines]
    for index, line in enumerate(lines):
        message = Message(
            id=message_ids[index],
            chat_id=chat.id,
            sequence=index + 1,
            revision=index + 1,
            kind=MessageKind.CALL if line.call else MessageKind.TEXT,
            details=line.call.model_dump(mode="json") if line.call else None,
            sender_id=demo.members[line.sender].id,
            text=line.text,
            mention_ids=[member.id for member in demo.members.values() if f"@{member.name}" in line.text],
            reply_to_id=None if line.reply_to is None else message_ids[line.reply_to],
            file_key=await store_attachment(session, demo, line),
            created_at=get_now() - timedelta(minutes=line.minutes_ago),
        )
        session.add(message)
        await session.flush()


async def seed_chats(session: AsyncSession, demo: Demo) -> None:
    for script in CHAT_SCRIPTS:
        chat = build_chat(demo, script)
        session.add(chat)
        await session.flush()
        for key in script.members:
            unread_count = script.unread_counts.get(key, 0)
            session.add(
                ChatMember(
                    chat_id=chat.id,
                    member_id=demo.members[key].id,
                    read_sequence=chat.last_sequence - unread_count,
                    unread_count=unread_count,
                )
            )
        await seed_messages(session, demo, chat, script.lines)
