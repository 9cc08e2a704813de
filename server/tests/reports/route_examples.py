from tests.invoices.factories import create_draft_of_new_project
from tests.support.route_example import RouteExample


def define_example(path_template):
    async def build_example(workspace):
        draft = await create_draft_of_new_project(workspace.admin)
        return RouteExample(
            path_template.format(project_id=draft["projectId"], department_id=workspace.department_id)
        )

    return build_example


get_project_report = define_example("/projects/{project_id}/report")
download_project_report = define_example("/projects/{project_id}/report/xlsx")
get_week_report = define_example("/reports/week?date=2027-05-03")
download_week_report = define_example("/reports/week/xlsx")
get_department_report = define_example("/reports/department")
download_department_report = define_example("/reports/department/xlsx?departmentId={department_id}")
get_activity_report = define_example("/reports/activity")
download_activity_report = define_example("/reports/activity/xlsx?departmentId={department_id}")
get_unbilled_report = define_example("/reports/unbilled")
download_unbilled_report = define_example("/reports/unbilled/xlsx")
