from crewday.members.models import Role

# Each is named for its relation to `workspace.member`.
VIEWERS = ["person", "manager", "other_manager", "colleague", "admin"]


async def get_viewer(workspace, viewer):
    if viewer == "other_manager":
        return await workspace.add_member(Role.MANAGER, department_id=await workspace.add_department())
    return workspace.member if viewer == "person" else getattr(workspace, viewer)


def list_viewer_cases(statuses_by_operation):
    """Expand a table with one status per entry of `VIEWERS` into pytest parameters."""
    return [
        (operation_id, viewer, status)
        for operation_id, statuses in statuses_by_operation.items()
        for viewer, status in zip(VIEWERS, statuses, strict=True)
    ]
