"""Conversion of an uploaded image into the file and thumbnail that are served."""

import threading
from io import BytesIO
from typing import IO, NamedTuple

import gevent
from PIL import ExifTags, Image, ImageOps
from pillow_heif.as_plugin import register_heif_opener

from kairan.attachments.errors import FileTooLargeError, UnsupportedFileError
from kairan.attachments.file_types import GIF, JPEG, PNG, WEBP, FileType
from kairan.core.errors import ApiError

DECODED_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "HEIF")
MAX_PIXEL_COUNT = 70_000_000
JPEG_QUALITY = 85

THUMBNAIL_TYPE = WEBP
THUMBNAIL_QUALITY = 70
# The longer side in pixels. The first that fits `MAX_THUMBNAIL_BYTES` is used.
THUMBNAIL_SIZES = (1024, 720, 480, 240)
MAX_THUMBNAIL_BYTES = 100_000

# A decoded image can take hundreds of megabytes, so a process decodes one at a time.
decoding_lock = threading.Lock()

register_heif_opener()


class ProcessedImage(NamedTuple):
    file_type: FileType
    content: IO[bytes]
    thumbnail: IO[bytes]
    width: int
    height: int


def process_image(original: IO[bytes]) -> ProcessedImage:
    """Convert `original` on a native thread, so that the worker keeps serving other requests."""
    with decoding_lock:
        result = gevent.get_hub().threadpool.apply(try_convert_image, (original,))
    if isinstance(result, ApiError):
        raise result
    return result


def try_convert_image(original: IO[bytes]) -> ProcessedImage | ApiError:
    """Return a refusal as a value, because the thread pool logs every exception as a crash."""
    try:
        return convert_image(original)
    except Image.DecompressionBombError:
        return FileTooLargeError(f"Photos can be at most {MAX_PIXEL_COUNT // 10**6} megapixels.")
    # The decoders raise many unrelated exception types for malformed input.
    except Exception:
        return UnsupportedFileError("This photo is damaged and can't be opened.")


def convert_image(original: IO[bytes]) -> ProcessedImage:
    source = Image.open(original, formats=DECODED_FORMATS)
    if source.width * source.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"{source.size} exceeds {MAX_PIXEL_COUNT} pixels")

    image = decode_upright_pixels(source)
    if source.format == "GIF":
        # The format has no EXIF data, and encoding it again would drop its animation.
        file_type, content = GIF, original
    elif source.format == "PNG" or image.mode == "RGBA":
        file_type, content = PNG, encode_image(image, "PNG")
    else:
        file_type, content = JPEG, encode_image(image, "JPEG", quality=JPEG_QUALITY)
    width, height = image.size
    return ProcessedImage(file_type, content, shrink_to_thumbnail(image), width, height)


def decode_upright_pixels(source: Image.Image) -> Image.Image:
    """Return `source` as RGB or RGBA, with no metadata except its color profile."""
    apply_orientation(source)
    if source.mode == "I;16":
        # `convert` would clip each value above 255 to white.
        source = source.point(lambda value: value / 256)
    mode = "RGBA" if source.has_transparency_data else "RGB"
    image = source.convert(mode)
    image.info = {"icc_profile": source.info.get("icc_profile") if source.mode == mode else None}
    return image


def apply_orientation(image: Image.Image) -> None:
    # `exif_transpose` serializes the other entries, and raises for one of an unexpected type.
    exif = image.getexif()
    for tag in exif.keys() - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def shrink_to_thumbnail(image: Image.Image) -> BytesIO:
    """Resize `image` in place and return it encoded."""
    for size in THUMBNAIL_SIZES:
        image.thumbnail((size, size))
        thumbnail = encode_image(image, "WEBP", quality=THUMBNAIL_QUALITY)
        if thumbnail.tell() < MAX_THUMBNAIL_BYTES:
            break
    return thumbnail


def encode_image(image: Image.Image, image_format: str, **options: int) -> BytesIO:
    output = BytesIO()
    image.save(output, image_format, icc_profile=image.info.get("icc_profile"), **options)
    return output
