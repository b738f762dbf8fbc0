from enum import StrEnum

from fastapi import UploadFile
from pydantic import Field

from topset.core.schemas import Schema
from topset.images.encoding import MAX_JPEG_PIXELS, MAX_UNSCALED_PIXELS

MAX_UPLOAD_BYTES = 10 * 1024 * 1024


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class ImageInput(Schema):
    """A multipart body. Subclass it to add fields."""

    file: UploadFile = Field(
        description=f"JPEG of at most {MAX_JPEG_PIXELS} pixels, or PNG or WebP of at most {MAX_UNSCALED_PIXELS}",
        json_schema_extra={"maxLength": MAX_UPLOAD_BYTES},
    )
