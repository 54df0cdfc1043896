"""Converting an uploaded file to upright, downsized JPEG files without metadata."""

import math
import struct
from dataclasses import dataclass
from http import HTTPStatus
from io import SEEK_END, BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from twoshores.errors import ApiError, ErrorCode, InvalidFieldError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
MAX_INPUT_PIXELS = 60_000_000
# A limit on the area keeps a long, narrow receipt legible.
MAX_STORED_PIXELS = 3_000_000
MAX_STORED_EDGE = 4096
MAX_THUMBNAIL_EDGE = 400
JPEG_QUALITY = 80
# A size of 1 means that the 64-bit size after the type applies.
HEIF_BOX_HEADER = struct.Struct(">I4sQ")
MAX_HEIF_BOX_COUNT = 100

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False, decode_threads=2)


@dataclass(frozen=True)
class ReceiptFiles:
    image: bytes
    thumbnail: bytes


def convert_photo(file: IO[bytes]) -> ReceiptFiles:
    """Raises a 4xx error unless `file` is a complete image within the limits."""
    try:
        verify_photo(file)
        image = decode_photo(file)
    except UnidentifiedImageError:
        raise ApiError(
            HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            ErrorCode.IMAGE_UNSUPPORTED,
            "file is not a JPEG, PNG, WebP or HEIC image",
            "file",
        ) from None
    except Image.DecompressionBombError:
        raise build_pixel_limit_error() from None
    # The decoders share no exception type.
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError):
        message = "file is truncated or corrupt"
        raise InvalidFieldError("file", message, ErrorCode.IMAGE_CORRUPT) from None
    thumbnail = image.resize(calculate_reduced_size(image, MAX_THUMBNAIL_EDGE))
    return ReceiptFiles(image=encode_jpeg(image), thumbnail=encode_jpeg(thumbnail))


def verify_photo(file: IO[bytes]) -> None:
    """Run the checks that need no pixel data."""
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_INPUT_PIXELS:
            raise build_pixel_limit_error()
        image.verify()
        if image.format == "HEIF":
            verify_heif_length(file)


def verify_heif_length(file: IO[bytes]) -> None:
    """Raise EOFError if the media box is cut off. libheif would leave missing tiles blank."""
    file_size = file.seek(0, SEEK_END)
    offset = 0
    for _ in range(MAX_HEIF_BOX_COUNT):
        file.seek(offset)
        header = file.read(HEIF_BOX_HEADER.size)
        if len(header) < HEIF_BOX_HEADER.size:
            return
        size, box_type, extended_size = HEIF_BOX_HEADER.unpack(header)
        offset += extended_size if size == 1 else size
        if offset > file_size and box_type == b"mdat":
            raise EOFError(f"The media box ends at byte {offset} of {file_size}")
        # Some cameras append data that is not a box.
        if offset >= file_size:
            return


def decode_photo(file: IO[bytes]) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        size = calculate_reduced_size(source, MAX_STORED_EDGE)
        # JPEG can decode at a fraction of its size, in a fraction of the memory.
        source.draft(None, size)
        orientation = source.getexif().get(ExifTags.Base.Orientation)
        image = convert_to_rgb(source).resize(size, reducing_gap=2)
    # The encoder would copy entries of `info`, such as a JPEG comment.
    image.info.clear()
    image.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def calculate_reduced_size(image: Image.Image, max_edge: int) -> tuple[int, int]:
    width, height = image.size
    area_scale = math.sqrt(MAX_STORED_PIXELS / (width * height))
    scale = min(1, area_scale, max_edge / max(width, height))
    return max(1, round(width * scale)), max(1, round(height * scale))


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("RGB")
    if image.has_transparency_data:
        foreground = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return image if image.mode == "RGB" else image.convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def build_pixel_limit_error() -> ApiError:
    return ApiError(
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        ErrorCode.IMAGE_TOO_MANY_PIXELS,
        f"file has more than {MAX_INPUT_PIXELS} pixels",
        "file",
    )
