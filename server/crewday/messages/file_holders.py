from sqlalchemy import ColumnElement, exists

from crewday.auth.caller import Caller
from crewday.chats.models import ChatMember
from crewday.files.holders import FileHolder
from crewday.messages.models import Message


def match_visible_messages(caller: Caller) -> ColumnElement[bool]:
    return exists().where(ChatMember.chat_id == Message.chat_id, ChatMember.member_id == caller.member_id)


FILE_HOLDERS = [FileHolder(Message.file_key, match_visible_messages)]
