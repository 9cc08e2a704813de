from crewday.core.errors import ConflictError


class AlreadyMemberError(ConflictError):
    code = "already_member"


class AlreadyInvitedError(ConflictError):
    code = "already_invited"


class MemberDeactivatedError(ConflictError):
    code = "member_deactivated"
