from tests.invoices.factories import MAY, create_draft_of_new_project, create_issued_invoice, run_action
from tests.support.route_example import RouteExample


async def build_draft_example(workspace, suffix="", body=None):
    draft = await create_draft_of_new_project(workspace.admin)
    return RouteExample(f"/invoices/{draft['id']}{suffix}", body)


async def list_invoices(workspace):
    await create_draft_of_new_project(workspace.admin)
    return RouteExample("/invoices")


async def create_invoice(workspace):
    draft = await create_draft_of_new_project(workspace.admin)
    return RouteExample("/invoices", {"projectId": draft["projectId"], **MAY})


async def get_invoice(workspace):
    return await build_draft_example(workspace)


async def update_invoice(workspace):
    draft = await create_draft_of_new_project(workspace.admin)
    return RouteExample(f"/invoices/{draft['id']}", {**MAY, "updatedAt": draft["updatedAt"]})


async def refresh_invoice(workspace):
    return await build_draft_example(workspace, "/refresh")


async def list_invoice_entries(workspace):
    return await build_draft_example(workspace, "/entries")


async def update_invoice_entries(workspace):
    return await build_draft_example(workspace, "/entries", {"isExcluded": False})


async def issue_invoice(workspace):
    return await build_draft_example(workspace, "/issue")


async def download_invoice_pdf(workspace):
    return await build_draft_example(workspace, "/pdf")


async def pay_invoice(workspace):
    invoice = await create_issued_invoice(workspace.admin)
    return RouteExample(f"/invoices/{invoice['id']}/pay")


async def reopen_invoice(workspace):
    invoice = await run_action(workspace.admin, await create_issued_invoice(workspace.admin), "pay")
    return RouteExample(f"/invoices/{invoice['id']}/reopen")


async def void_invoice(workspace):
    invoice = await create_issued_invoice(workspace.admin)
    return RouteExample(f"/invoices/{invoice['id']}/void")


async def get_billing_settings(workspace):
    return RouteExample("/billing-settings")


async def update_billing_settings(workspace):
    settings = await workspace.admin.fetch_json("GET", "/billing-settings")
    return RouteExample("/billing-settings", {"paymentTermDays": 30, "updatedAt": settings["updatedAt"]})


delete_invoice = get_invoice
