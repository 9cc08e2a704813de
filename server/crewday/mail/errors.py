from crewday.core.errors import ConflictError


class MailNotConfiguredError(ConflictError):
    code = "mail_not_configured"
