"""Converts an upload into upright JPEG files without metadata. Every function here is CPU-bound."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageCms
from PIL.JpegImagePlugin import JpegImageFile

from topset.images.errors import InvalidImageError, TooManyPixelsError

INPUT_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_OUTPUT_BYTES = 2_000_000
MAX_EDGE_PIXELS = 2048
MAX_JPEG_PIXELS = 25_000_000
# Only JPEG decodes at a reduced scale, so the other formats need a lower limit to bound memory.
MAX_UNSCALED_PIXELS = MAX_EDGE_PIXELS**2
MIN_REDUCED_EDGE_PIXELS = 1440
THUMBNAIL_EDGE_PIXELS = 480
INITIAL_JPEG_QUALITY = 85
JPEG_QUALITY_STEP = 15

# ImageOps.exif_transpose rewrites every EXIF tag, so one malformed tag would make it reject a valid photo.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def decode_image(file: BinaryIO) -> Image.Image:
    """Return the upright RGB or RGBA image in `file`, scaled down to MAX_EDGE_PIXELS."""
    try:
        with Image.open(file, formats=INPUT_FORMATS) as source:
            # Only the header has been read at this point.
            max_pixels = MAX_JPEG_PIXELS if isinstance(source, JpegImageFile) else MAX_UNSCALED_PIXELS
            if source.width * source.height > max_pixels:
                raise Image.DecompressionBombError
            is_landscape = source.width > source.height
            source.draft(None, (MIN_REDUCED_EDGE_PIXELS, 1) if is_landscape else (1, MIN_REDUCED_EDGE_PIXELS))
            source.load()
            # An opaque image needs no conversion, which would copy it at full size.
            is_opaque_rgb = source.mode == "RGB" and not source.has_transparency_data
            image = source if is_opaque_rgb else source.convert("RGBA")
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        transposition = TRANSPOSITIONS_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
        return image if transposition is None else image.transpose(transposition)
    except Image.DecompressionBombError as error:
        message = f"file must have at most {MAX_JPEG_PIXELS} pixels as JPEG, or {MAX_UNSCALED_PIXELS} otherwise"
        raise TooManyPixelsError(message) from error
    except Exception as error:
        # Pillow's decoders report damaged data with many unrelated exception classes.
        raise InvalidImageError(f"file must be a complete image in one of {', '.join(INPUT_FORMATS)}") from error


def flatten_to_srgb(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a new white image, which drops the transparency and all metadata."""
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image if image.mode == "RGBA" else None)
    if icc_profile := image.info.get("icc_profile"):
        # A grayscale, CMYK or damaged profile does not apply to RGB pixels, which then stay as decoded.
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(canvas, BytesIO(icc_profile), ImageCms.createProfile("sRGB"), inPlace=True)
    return canvas


def encode_jpeg(image: Image.Image, quality: int = INITIAL_JPEG_QUALITY) -> bytes:
    """Encode `image`, lowering `quality` until the result fits MAX_OUTPUT_BYTES."""
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    if output.tell() > MAX_OUTPUT_BYTES:
        return encode_jpeg(image, quality - JPEG_QUALITY_STEP)
    return output.getvalue()


def encode_image(file: BinaryIO) -> EncodedImage:
    image = flatten_to_srgb(decode_image(file))
    content = encode_jpeg(image)
    width, height = image.size
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedImage(content, encode_jpeg(image), width, height)
