from crewday.core.errors import ConflictError


class WorkspaceHasMembersError(ConflictError):
    code = "workspace_has_members"
