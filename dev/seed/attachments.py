"""Task attachments and profile photos. The pictures are drawn here, so the repository holds none."""

from io import BytesIO

from PIL import Image, ImageDraw, ImageFont
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.files.models import StoredFile
from crewday.files.service import store_file
from crewday.profile_photos.models import ProfilePhoto
from crewday.task_attachments.models import TaskAttachment
from dev.seed.demo import Demo

# member: background, hair, clothes
PORTRAIT_COLORS = {
    "marta": ("#FDE68A", "#7C2D12", "#0F766E"),
    "lucja": ("#DDD6FE", "#1F2937", "#BE185D"),
    "iryna": ("#BAE6FD", "#B45309", "#1E3A8A"),
}
DELIVERY_PRICES = "Method,Up to 5 kg,Up to 25 kg\nCourier,15.99,24.99\nParcel locker,11.99,16.99\n"


def encode_png(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def draw_portrait(background: str, hair: str, clothes: str) -> bytes:
    image = Image.new("RGB", (800, 800), background)
    canvas = ImageDraw.Draw(image)
    canvas.rounded_rectangle((210, 130, 590, 640), 190, hair)
    canvas.ellipse((130, 570, 670, 1050), clothes)
    canvas.rounded_rectangle((345, 460, 455, 640), 55, "#E8B590")
    canvas.ellipse((265, 200, 535, 540), "#F5CBA7")
    canvas.chord((245, 150, 555, 400), 168, 356, hair)
    for left in (335, 441):
        canvas.ellipse((left, 355, left + 24, 383), "#1F2937")
    canvas.arc((350, 400, 450, 475), 25, 155, "#9A3412", 10)
    return encode_png(image)


def draw_wireframe(title: str, labels: list[str], accent: str) -> bytes:
    image = Image.new("RGB", (1200, 900), "#F1F5F9")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 1200, 130), accent)
    canvas.text((600, 65), title, "white", ImageFont.load_default(56), "mm")
    for index, label in enumerate(labels):
        top = 190 + index * 170
        canvas.rounded_rectangle((200, top, 1000, top + 130), 24, "white", "#CBD5E1", 3)
        canvas.text((240, top + 65), label, "#334155", ImageFont.load_default(44), "lm")
    canvas.rounded_rectangle((200, 720, 1000, 830), 24, accent)
    canvas.text((600, 775), "Pay now", "white", ImageFont.load_default(44), "mm")
    return encode_png(image)


async def seed_attachments(session: AsyncSession, demo: Demo) -> None:
    async def store(member_key: str, name: str, content: bytes) -> StoredFile:
        uploader_id = demo.members[member_key].id
        return await store_file(
            session, workspace_id=demo.workspace.id, uploader_id=uploader_id, name=name, content=content
        )

    for member_key, colors in PORTRAIT_COLORS.items():
        file = await store(member_key, "portrait.png", draw_portrait(*colors))
        session.add(ProfilePhoto(member_id=file.uploader_id, file_key=file.id))

    checkout = draw_wireframe("Checkout", ["Address", "Delivery", "Payment"], "#0F766E")
    declined = draw_wireframe("Card declined", ["Try another card", "Bank transfer", "BLIK"], "#B91C1C")
    deposit = draw_wireframe("Deposit", ["Tour", "Travellers", "20% today"], "#1D4ED8")
    for title, member_key, name, content in [
        ("Checkout page layout", "marta", "Checkout.png", checkout),
        ("Checkout page layout", "marta", "Declined card.png", declined),
        ("Checkout page layout", "piotr", "Delivery prices.csv", DELIVERY_PRICES.encode()),
        ("Connect the booking form to payments", "marta", "Deposit step.png", deposit),
    ]:
        file = await store(member_key, name, content)
        session.add(
            TaskAttachment(
                workspace_id=file.workspace_id,
                task_id=demo.tasks[title].id,
                file_key=file.id,
                creator_id=file.uploader_id,
            )
        )
