"""Converts an uploaded image to the stored JPEGs: upright, in sRGB and without metadata."""

import io
import struct
from dataclasses import dataclass

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from porchlight.core.errors import ApiError, ErrorCode
from porchlight.policies.media import MAX_IMAGE_DIMENSION, MAX_THUMBNAIL_DIMENSION, MAX_UPLOAD_PIXEL_COUNT

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
Image.MAX_IMAGE_PIXELS = MAX_UPLOAD_PIXEL_COUNT

# The JPEG decoder also opens MPO, which is how Pillow names an iPhone's JPEG.
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF")
JPEG_QUALITY = 85

_DECODING_ERRORS = (OSError, EOFError, RuntimeError, SyntaxError, ValueError, struct.error)
_SRGB_PROFILE = ImageCms.createProfile("sRGB")


@dataclass(frozen=True)
class Renditions:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def create_renditions(data: bytes) -> Renditions:
    """Decode `data` and encode both renditions. This blocks, so call it in a worker thread."""
    try:
        image = decode_image(data)
    except Image.DecompressionBombError:
        message = f"image exceeds MAX_UPLOAD_PIXEL_COUNT={MAX_UPLOAD_PIXEL_COUNT}"
        raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message) from None
    except _DECODING_ERRORS:
        message = f"file is not a complete image in one of the formats {', '.join(SUPPORTED_FORMATS)}"
        raise ApiError(422, ErrorCode.INVALID_IMAGE, message) from None
    thumbnail = image.resize(get_reduced_size(image, MAX_THUMBNAIL_DIMENSION), reducing_gap=1)
    return Renditions(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def get_reduced_size(image: Image.Image, max_dimension: int) -> tuple[int, int]:
    scale = min(1, max_dimension / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def decode_image(data: bytes) -> Image.Image:
    image: Image.Image = Image.open(io.BytesIO(data), formats=SUPPORTED_FORMATS)
    # Pillow itself raises only at twice its limit.
    if image.width * image.height > MAX_UPLOAD_PIXEL_COUNT:
        raise Image.DecompressionBombError
    # A JPEG decodes at 1/2, 1/4 or 1/8 scale if that still covers the requested size in both dimensions.
    image.draft(None, get_reduced_size(image, MAX_IMAGE_DIMENSION))
    image.load()
    image = convert_to_resizable_mode(image).resize(get_reduced_size(image, MAX_IMAGE_DIMENSION), reducing_gap=2)
    return convert_to_srgb(apply_orientation(image))


def convert_to_resizable_mode(image: Image.Image) -> Image.Image:
    """Return `image` with 8 bits a channel, and with an alpha channel in place of a palette or a transparent colour."""
    if image.mode.startswith("I"):
        return image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        return image if image.mode == "RGBA" else image.convert("RGBA")
    return image if image.mode in ("RGB", "L", "CMYK") else image.convert("RGB")


def apply_orientation(image: Image.Image) -> Image.Image:
    """Rotate `image` by its EXIF orientation. Malformed EXIF does not invalidate the pixels."""
    try:
        return ImageOps.exif_transpose(image)
    except (*_DECODING_ERRORS, TypeError):
        return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the colour profile of `image` if it is usable, and composite transparency on white."""
    profile_data = image.info.get("icc_profile")
    if image.mode == "RGBA":
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    if not profile_data:
        return image.convert("RGB")
    try:
        profile = ImageCms.getOpenProfile(io.BytesIO(profile_data))
        transform = ImageCms.buildTransform(profile, _SRGB_PROFILE, image.mode, "RGB")
    except ImageCms.PyCMSError:
        return image.convert("RGB")
    return transform.apply(image)


def encode_jpeg(image: Image.Image) -> bytes:
    # The encoder copies a comment and XMP from `info`.
    image.info.clear()
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
