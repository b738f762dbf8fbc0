"""Image files in the media directory. The calling feature stores the id and applies its own access rule."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import Response
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.database import run_after_commit, run_on_rollback
from topset.core.errors import NotFoundError
from topset.core.settings import Settings
from topset.images.encoding import encode_image
from topset.images.schemas import ImageSize

# The worker count bounds how many decoded images are in memory at once.
ENCODING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image-encoding")


class JpegResponse(Response):
    media_type = "image/jpeg"


@dataclass(frozen=True)
class StoredImage:
    id: UUID
    width: int
    height: int


def build_file_path(settings: Settings, image_id: UUID, size: ImageSize) -> Path:
    # Subdirectories keep the number of entries in each directory small.
    return settings.media_directory / image_id.hex[:2] / f"{image_id}-{size}.jpg"


async def write_file(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)


async def remove_files(settings: Settings, image_id: UUID) -> None:
    for size in ImageSize:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(build_file_path(settings, image_id, size))


async def store_image(session: AsyncSession, settings: Settings, file: BinaryIO) -> StoredImage:
    """Write `file` in every size. A rollback of `session` removes the files."""
    image = await asyncio.get_running_loop().run_in_executor(ENCODING_EXECUTOR, encode_image, file)
    image_id = uuid4()
    run_on_rollback(session, lambda: remove_files(settings, image_id))
    await write_file(build_file_path(settings, image_id, ImageSize.FULL), image.content)
    await write_file(build_file_path(settings, image_id, ImageSize.THUMBNAIL), image.thumbnail_content)
    return StoredImage(image_id, image.width, image.height)


def delete_image(session: AsyncSession, settings: Settings, image_id: UUID) -> None:
    """Remove the image's files once `session` has committed."""
    run_after_commit(session, lambda: remove_files(settings, image_id))


async def build_image_response(settings: Settings, image_id: UUID, size: ImageSize) -> JpegResponse:
    try:
        async with aiofiles.open(build_file_path(settings, image_id, size), "rb") as file:
            content = await file.read()
    except FileNotFoundError as error:
        raise NotFoundError(f"Image {image_id} does not exist") from error
    return JpegResponse(content)
