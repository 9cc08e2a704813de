from io import BytesIO

from openpyxl import Workbook
from PIL import Image, ImageDraw
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.drives.models import Drive, DriveItem
from crewday.drives.service import create_missing_drives
from crewday.files.service import store_file
from dev.seed.demo import Demo


def draw_artwork(colors: list[str], image_format: str) -> bytes:
    """Draw a sun over two hills, in the sky, sun, far hill and near hill `colors`."""
    sky, sun, far_hill, near_hill = colors
    image = Image.new("RGB", (1600, 1200), sky)
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((900, 220, 1300, 620), sun)
    canvas.ellipse((-500, 560, 1100, 1900), far_hill)
    canvas.ellipse((500, 720, 2200, 2000), near_hill)
    output = BytesIO()
    image.save(output, image_format)
    return output.getvalue()


def build_spreadsheet(*rows: list[object]) -> bytes:
    workbook = Workbook()
    for row in rows:
        workbook.worksheets[0].append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


SUNRISE = ["#FFE8D6", "#F16733", "#6B9080", "#2F5D50"]
NIGHT = ["#1B2A49", "#F6E27F", "#465881", "#00909E"]
SPRING = ["#DFF3E3", "#FFC145", "#8FC93A", "#3E8914"]

# department (None for the company drive), path, creator, age in days, content (None for a directory)
ITEMS = [
    (None, "Brand", "marta", 60, None),
    (None, "Brand/Cover, day.png", "marta", 21, draw_artwork(SUNRISE, "PNG")),
    (None, "Brand/Cover, night.png", "lucja", 20, draw_artwork(NIGHT, "PNG")),
    (None, "Brand/Print", "marta", 19, None),
    (None, "Brand/Print/Poster A2.pdf", "marta", 19, draw_artwork(NIGHT, "PDF")),
    (None, "Umowy i wzory", "olena", 55, None),
    (None, "Umowy i wzory/Wniosek o sprzęt.txt", "olena", 30, "Imię i nazwisko:\nSprzęt:\nKoszt:\n".encode()),
    (None, "Studio poster.pdf", "olena", 14, draw_artwork(SUNRISE, "PDF")),
    (None, "Team trip to Karpaty.jpg", "anna", 3, draw_artwork(SPRING, "JPEG")),
    (
        None,
        "Графік відпусток.xlsx",
        "iryna",
        6,
        build_spreadsheet(["Ім’я", "Дні"], ["Андрій", 14], ["Ірина", 10]),
    ),
    (None, "Old office plan.png", "anna", 45, draw_artwork(NIGHT, "PNG")),
    ("Development", "Online shop", "piotr", 28, None),
    (
        "Development",
        "Online shop/Estimate.xlsx",
        "piotr",
        27,
        build_spreadsheet(["Part", "Hours"], ["Basket", 16]),
    ),
    ("Development", "Online shop/Home banner.jpg", "anna", 2, draw_artwork(SUNRISE, "JPEG")),
    ("Development", "Retro notes.txt", "anna", 4, b"Keep: small pull requests.\nTry: pairing on Fridays.\n"),
    ("Development", "Тест-кейси.csv", "andrii", 8, "Крок,Результат\nДодати товар,Товар у кошику\n".encode()),
    ("Design", "Spring campaign", "marta", 16, None),
    ("Design", "Spring campaign/Łąka, szkic.png", "lucja", 5, draw_artwork(SPRING, "PNG")),
    ("Sales", "Прайс-лист.xlsx", "iryna", 11, build_spreadsheet(["Послуга", "EUR"], ["Дизайн, година", 45])),
]


async def seed_drives(session: AsyncSession, demo: Demo) -> None:
    workspace_id = demo.workspace.id
    await create_missing_drives(session, workspace_id)
    drives = await session.scalars(select(Drive).filter_by(workspace_id=workspace_id))
    drive_ids_by_department_id = {drive.department_id: drive.id for drive in drives}

    items_by_path: dict[str, DriveItem] = {}
    for department_name, path, creator_key, age_days, content in ITEMS:
        parent_path, _, name = path.rpartition("/")
        department_id = demo.departments[department_name].id if department_name else None
        item = DriveItem(
            workspace_id=workspace_id,
            drive_id=drive_ids_by_department_id[department_id],
            parent_id=items_by_path[parent_path].id if parent_path else None,
            name=name,
            is_folder=content is None,
            creator_id=demo.members[creator_key].id,
            created_at=demo.get_instant(-age_days, 12),
        )
        if content:
            file = await store_file(
                session, workspace_id=workspace_id, uploader_id=item.creator_id, name=name, content=content
            )
            item.file_key, item.size, item.mime, item.is_image = file.id, file.size, file.mime, file.is_image
        session.add(item)
        await session.flush()
        items_by_path[path] = item

    trashed_item = items_by_path["Old office plan.png"]
    trashed_item.deleted_at = demo.get_instant(-4, 16)
    trashed_item.deleter_id = trashed_item.creator_id
    trashed_item.trash_root_id = trashed_item.id
