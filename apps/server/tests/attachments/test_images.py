import random
import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, TiffTags

from tests.support.files import build_image, download_file, upload_file


def download_image(client, user, attachment, suffix=""):
    return Image.open(BytesIO(download_file(client, user, attachment["id"], suffix).data))


def build_rotated_exif_with_gps():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35, 39, 29)}
    return exif.tobytes()


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_image_is_served_upright_without_exif(client, employee, image_format, suffix):
    content = build_image(image_format, (400, 300), exif=build_rotated_exif_with_gps())
    attachment = upload_file(client, employee, content).json

    image = download_image(client, employee, attachment, suffix)

    assert image.size == (attachment["width"], attachment["height"]) == (300, 400)
    assert dict(image.getexif()) == {}


def test_photo_with_a_mistyped_exif_entry_is_served_upright(client, employee):
    # Some cameras write such entries, which Pillow reads but cannot write.
    entries = [
        struct.pack("<HHII", ExifTags.Base.Orientation, TiffTags.SHORT, 1, 6),
        struct.pack("<HHI4s", ExifTags.Base.XResolution, TiffTags.ASCII, 3, b"72"),
    ]
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries))
    content = build_image(size=(400, 300), exif=header + b"".join(entries) + bytes(4))

    attachment = upload_file(client, employee, content).json

    assert (attachment.get("width"), attachment.get("height")) == (300, 400)


def test_comment_and_xmp_are_removed(client, employee):
    content = build_image(comment="Harbor Street", xmp=b"<location>Harbor Street</location>")
    attachment = upload_file(client, employee, content).json

    assert b"Harbor Street" not in download_file(client, employee, attachment["id"]).data


@pytest.mark.parametrize("file_name", ["shelf.jpg", "shelf.HEIC"])
def test_heic_is_served_as_jpeg(client, employee, file_name):
    attachment = upload_file(client, employee, build_image("HEIF"), file_name).json

    assert (attachment["mime"], attachment["fileName"]) == ("image/jpeg", "shelf.jpg")
    assert download_image(client, employee, attachment).format == "JPEG"


@pytest.mark.parametrize(
    ("image_format", "mode", "expected_mode"),
    [("JPEG", "CMYK", "RGB"), ("PNG", "LA", "RGBA"), ("WEBP", "RGBA", "RGBA")],
)
def test_color_mode_is_one_that_phones_show(client, employee, image_format, mode, expected_mode):
    attachment = upload_file(client, employee, build_image(image_format, mode=mode)).json

    assert download_image(client, employee, attachment).mode == expected_mode


def test_16_bit_grayscale_scan_keeps_its_brightness(client, employee):
    content = BytesIO()
    Image.new("I;16", (400, 300), 0x4000).save(content, "PNG")

    attachment = upload_file(client, employee, content.getvalue()).json

    assert download_image(client, employee, attachment).getpixel((0, 0)) == (0x40, 0x40, 0x40)


def test_gif_keeps_its_animation(client, employee):
    content = build_image("GIF", append_images=[Image.new("RGB", (400, 300), "white")])
    attachment = upload_file(client, employee, content).json

    assert download_image(client, employee, attachment).n_frames == 2


def test_thumbnail_of_incompressible_image_is_under_100_kb(client, employee):
    noise = Image.frombytes("RGB", (1024, 1024), random.Random(0).randbytes(3 * 1024 * 1024))
    content = BytesIO()
    noise.save(content, "JPEG")
    attachment = upload_file(client, employee, content.getvalue()).json

    assert len(download_file(client, employee, attachment["id"], "/thumbnail").data) < 100_000


@pytest.mark.parametrize(("height", "expected_status"), [(7000, 201), (7001, 413)])
def test_pixel_limit_is_70_million(client, employee, height, expected_status):
    content = build_image(size=(10_000, height), mode="L")

    assert upload_file(client, employee, content).status_code == expected_status


def test_truncated_image_is_refused_as_damaged(client, employee):
    response = upload_file(client, employee, build_image()[:700])

    assert response.status_code == 415
    assert "damaged" in response.json["message"]
