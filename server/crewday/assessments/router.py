from uuid import UUID

from crewday.assessments import service
from crewday.assessments.schemas import AssessmentCreate, AssessmentPage, AssessmentRead, AssessmentUpdate
from crewday.auth.dependencies import ManagerCaller, MemberCaller
from crewday.core.pagination import PageParameters
from crewday.core.routing import Session, create_router

router = create_router("assessments")


@router.get("/members/{member_id}/assessments")
async def list_assessments(
    session: Session, caller: MemberCaller, member_id: UUID, page: PageParameters
) -> AssessmentPage:
    return await service.list_assessments(session, caller, member_id, page)


@router.post("/members/{member_id}/assessments", status_code=201)
async def create_assessment(
    session: Session, caller: ManagerCaller, member_id: UUID, body: AssessmentCreate
) -> AssessmentRead:
    return await service.create_assessment(session, caller, member_id, body)


@router.get("/assessments/{assessment_id}")
async def get_assessment(session: Session, caller: MemberCaller, assessment_id: UUID) -> AssessmentRead:
    return await service.read_assessment(session, caller, assessment_id)


@router.patch("/assessments/{assessment_id}")
async def update_assessment(
    session: Session, caller: ManagerCaller, assessment_id: UUID, body: AssessmentUpdate
) -> AssessmentRead:
    return await service.update_assessment(session, caller, assessment_id, body)


@router.delete("/assessments/{assessment_id}", status_code=204)
async def delete_assessment(session: Session, caller: ManagerCaller, assessment_id: UUID) -> None:
    await service.delete_assessment(session, caller, assessment_id)
