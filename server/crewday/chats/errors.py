from crewday.core.errors import ConflictError


class ClientChatExistsError(ConflictError):
    """The client has a chat that the caller is not in. `serverRecord.memberIds` lists who can add them."""

    code = "client_chat_exists"


class RecipientDeactivatedError(ConflictError):
    code = "recipient_deactivated"
