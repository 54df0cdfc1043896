from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.receipts.photos import create_photo, encode_image
from twoshores.errors import ApiError
from twoshores.receipts.images import convert_photo

FORMATS = ["JPEG", "PNG", "WEBP", "HEIF"]


def convert_to_image(content):
    return Image.open(BytesIO(convert_photo(BytesIO(content)).image))


def get_refusal(content):
    with pytest.raises(ApiError) as error:
        convert_photo(BytesIO(content))
    return error.value.status, error.value.body.code


@pytest.mark.parametrize("image_format", FORMATS)
def test_orientation_is_applied_once(image_format):
    source = Image.new("RGB", (128, 64), "white")
    source.paste("black", (0, 0, 64, 64))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = convert_to_image(encode_image(source, image_format, exif=exif.tobytes())).convert("L")

    assert image.size == (64, 128)
    assert [image.getpixel((32, y)) for y in (16, 112)] == pytest.approx([0, 255], abs=5)


@pytest.mark.parametrize("image_format", FORMATS)
def test_metadata_is_stripped(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "SENTINEL"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "SENTINEL"
    content = create_photo(
        image_format=image_format, exif=exif.tobytes(), xmp=b"SENTINEL", comment="SENTINEL"
    )

    files = convert_photo(BytesIO(content))

    assert b"SENTINEL" in content
    for stored in (files.image, files.thumbnail):
        assert [marker for marker, _ in Image.open(BytesIO(stored)).applist] == ["APP0"]


def test_jpeg_with_an_embedded_second_image_is_accepted():
    content = create_photo(
        image_format="MPO", save_all=True, append_images=[Image.new("RGB", (8, 8))]
    )

    assert convert_to_image(content).size == (64, 48)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((4032, 3024), (2000, 1500)),
        ((700, 4000), (700, 4000)),
        ((1, 9000), (1, 4096)),
        ((1, 1), (1, 1)),
    ],
)
def test_image_is_downsized_but_never_enlarged(size, expected_size):
    assert convert_to_image(encode_image(Image.new("L", size))).size == expected_size


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_gray"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("LA", (0, 0), "PNG", 255),
        ("P", (128, 128, 128), "PNG", 128),
        ("I;16", 32896, "PNG", 128),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
def test_color_mode_keeps_its_appearance(mode, color, image_format, expected_gray):
    image = convert_to_image(encode_image(Image.new(mode, (8, 8), color), image_format))

    assert image.convert("L").getpixel((4, 4)) == expected_gray


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_file_is_refused(image_format):
    content = create_photo((256, 256), image_format)

    assert get_refusal(content[: len(content) // 2]) == (422, "image_corrupt")


def test_tiled_heic_without_its_last_tiles_is_refused():
    content = create_photo((256, 256), "HEIF", tile_size=64)

    assert get_refusal(content[: len(content) * 3 // 4]) == (422, "image_corrupt")


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_data_after_the_image_is_ignored(image_format):
    content = create_photo(image_format=image_format) + b"Trailer of a motion photo"

    assert convert_to_image(content).size == (64, 48)


@pytest.mark.parametrize(
    "content",
    [b"", b"Milk 1.20", b"%PDF-1.7", create_photo(image_format="GIF")],
    ids=["empty", "text", "PDF", "GIF"],
)
def test_other_file_type_is_refused(content):
    assert get_refusal(content) == (415, "image_unsupported")


@pytest.mark.parametrize("size", [(10000, 6001), (14000, 14000)])
def test_image_over_60_megapixels_is_refused(size):
    content = encode_image(Image.new("1", size), "PNG")

    assert get_refusal(content) == (413, "image_too_many_pixels")
