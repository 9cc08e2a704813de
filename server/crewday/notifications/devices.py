from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.models import AuthSession
from crewday.notifications.models import Device
from crewday.notifications.schemas import DeviceCreate, DeviceRead


async def register_device(session: AsyncSession, auth_session: AuthSession, body: DeviceCreate) -> DeviceRead:
    """Store a push token, which belongs to whoever registered it last."""
    # Deleting the previous owner's device also drops the pushes that were waiting for it.
    await session.execute(
        delete(Device).where(Device.token == body.token, Device.account_id != auth_session.account_id)
    )
    owner_values = {
        "platform": body.platform,
        "account_id": auth_session.account_id,
        "auth_session_id": auth_session.id,
    }
    result = await session.execute(
        insert(Device)
        .values(token=body.token, **owner_values)
        .on_conflict_do_update(index_elements=[Device.token], set_=owner_values)
        .returning(Device.id, Device.platform)
    )
    return DeviceRead.model_validate(result.one())
