from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps

from test.factories.images import encode_test_image
from topset.images.encoding import decode_image, encode_image


def reencode_image(content):
    return Image.open(BytesIO(encode_image(BytesIO(content)).content))


@pytest.mark.parametrize(
    ("mode", "image_format"), [("L", "JPEG"), ("CMYK", "JPEG"), ("P", "PNG"), ("I;16", "PNG"), ("RGBA", "WEBP")]
)
def test_small_image_becomes_an_rgb_jpeg_of_the_same_size(mode, image_format):
    image = reencode_image(encode_test_image(Image.new(mode, (30, 20)), image_format))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (30, 20))


def test_transparent_pixels_become_white():
    image = reencode_image(encode_test_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert image.getpixel((4, 4)) == (255, 255, 255)


def test_comment_xmp_and_color_profile_are_removed():
    icc_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = reencode_image(encode_test_image(comment="At home", xmp=b"<x/>", icc_profile=icc_profile))

    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_incompressible_image_fits_2_mb():
    noise = Image.frombytes("RGB", (2048, 2048), Random(0).randbytes(3 * 2048 * 2048))

    assert len(encode_image(BytesIO(encode_test_image(noise, quality=95))).content) <= 2_000_000


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_exif_orientation_is_applied(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_test_image(Image.frombytes("L", (6, 4), Random(0).randbytes(24)), exif=exif)

    expected = ImageOps.exif_transpose(Image.open(BytesIO(content))).convert("RGBA")
    assert decode_image(BytesIO(content)).tobytes() == expected.tobytes()
