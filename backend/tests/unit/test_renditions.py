import io
import random
import struct
import zlib

import pytest
from PIL import ExifTags, Image, ImageCms

from porchlight.core.errors import ApiError, ErrorCode
from porchlight.modules.media.renditions import create_renditions
from tests.support.images import encode_image


def convert_image(image, image_format="JPEG", **options):
    return Image.open(io.BytesIO(create_renditions(encode_image(image, image_format, **options)).content))


def get_refusal_code(data):
    with pytest.raises(ApiError) as error:
        create_renditions(data)
    return error.value.body.code


def encode_png_header(width, height):
    """Return a PNG that declares its size and holds no pixels."""
    chunks = [b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0), b"IDAT"]
    encoded_chunks = [struct.pack(f">I{len(chunk)}sI", len(chunk) - 4, chunk, zlib.crc32(chunk)) for chunk in chunks]
    return b"\x89PNG\r\n\x1a\n" + b"".join(encoded_chunks)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
def test_supported_format_is_stored_as_jpeg(image_format):
    stored_image = convert_image(Image.new("RGB", (80, 64), "blue"), image_format)

    assert (stored_image.format, stored_image.size) == ("JPEG", (80, 64))


@pytest.mark.parametrize(
    ("size", "expected_size"), [((4000, 3000), (1600, 1200)), ((900, 1800), (800, 1600)), ((9000, 2), (1600, 1))]
)
def test_large_image_is_reduced_to_1600_pixels(size, expected_size):
    assert convert_image(Image.new("RGB", size)).size == expected_size


def test_thumbnail_is_reduced_to_640_pixels():
    renditions = create_renditions(encode_image(Image.new("RGB", (2000, 1000))))

    assert Image.open(io.BytesIO(renditions.thumbnail)).size == (640, 320)


def test_exif_orientation_is_applied():
    image = Image.new("RGB", (80, 40), "black")
    image.paste("white", (0, 0, 40, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    stored_image = convert_image(image, exif=exif).convert("L")

    assert stored_image.size == (40, 80)
    assert [stored_image.getpixel((20, 10)), stored_image.getpixel((20, 70))] == pytest.approx([255, 0], abs=4)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"

    renditions = create_renditions(encode_image(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in renditions.content + renditions.thumbnail


def test_colour_profile_is_applied():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = srgb_profile.replace(b"rXYZ", b"TEMP").replace(b"bXYZ", b"rXYZ").replace(b"TEMP", b"bXYZ")

    stored_image = convert_image(Image.new("RGB", (16, 16), "red"), "PNG", icc_profile=swapped_profile)

    assert stored_image.getpixel((8, 8)) == pytest.approx((0, 0, 255), abs=4)


def test_malformed_colour_profile_is_ignored():
    stored_image = convert_image(Image.new("RGB", (16, 16), "red"), icc_profile=b"malformed")

    assert stored_image.getpixel((8, 8)) == pytest.approx((255, 0, 0), abs=4)


def test_transparency_becomes_white():
    assert convert_image(Image.new("RGBA", (16, 16), (0, 0, 0, 0)), "PNG").getpixel((8, 8)) == (255, 255, 255)


def test_16_bit_grey_keeps_its_brightness():
    stored_image = convert_image(Image.new("I;16", (16, 16), 0x4000), "PNG")

    assert stored_image.getpixel((8, 8)) == pytest.approx((64, 64, 64), abs=2)


@pytest.mark.parametrize("size", [(11_000, 11_000), (60_000, 60_000)])
@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_more_than_120_megapixels_are_refused_before_decoding(size):
    assert get_refusal_code(encode_png_header(*size)) is ErrorCode.PAYLOAD_TOO_LARGE


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "HEIF"])
def test_truncated_image_is_refused(image_format):
    data = encode_image(Image.frombytes("RGB", (64, 64), random.Random(0).randbytes(64 * 64 * 3)), image_format)

    assert get_refusal_code(data[: len(data) // 2]) is ErrorCode.INVALID_IMAGE


def test_unsupported_format_is_refused():
    assert get_refusal_code(encode_image(image_format="TIFF")) is ErrorCode.INVALID_IMAGE
