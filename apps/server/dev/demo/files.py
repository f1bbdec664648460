"""Demo photos and documents. Each function returns an upload that is ready to be attached."""

from io import BytesIO
from pathlib import Path
from textwrap import fill
from typing import Literal

from PIL import Image, ImageDraw

from kairan.attachments.models import Attachment
from kairan.attachments.service import create_attachment
from kairan.users.models import User

# Each PNG is the output of `rsvg-convert --width 1200` for the SVG beside it.
PICTURE_DIRECTORY = Path(__file__).parent / "pictures"
A4_SIZE_AT_100_DPI = (827, 1169)


def create_demo_photo(owner: User, name: Literal["retail-shelf", "winter-drinks"]) -> Attachment:
    with (PICTURE_DIRECTORY / f"{name}.png").open("rb") as file:
        return create_attachment(owner, file, name.replace("-", " ").capitalize())


def create_demo_document(owner: User, title: str, text: str) -> Attachment:
    """Create a one-page PDF that is named after `title`."""
    page = Image.new("L", A4_SIZE_AT_100_DPI, "white")
    canvas = ImageDraw.Draw(page)
    canvas.text((80, 90), title, font_size=40)
    canvas.multiline_text((80, 170), fill(text, width=58), font_size=22, spacing=12)
    content = BytesIO()
    page.save(content, "PDF", resolution=100)
    return create_attachment(owner, content, title)
