from enum import StrEnum

from fastapi import UploadFile
from pydantic import Field

from topset.core.schemas import Schema
from topset.images.encoding import INPUT_FORMATS, MAX_INPUT_PIXELS

MAX_UPLOAD_BYTES = 10 * 1024 * 1024


class ImageSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class ImageInput(Schema):
    """A multipart body. Subclass it to add fields."""

    file: UploadFile = Field(
        description=f"{', '.join(INPUT_FORMATS)}; at most {MAX_INPUT_PIXELS} pixels",
        json_schema_extra={"maxLength": MAX_UPLOAD_BYTES},
    )
