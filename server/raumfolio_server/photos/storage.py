"""Photo files. Paths consist only of ids that the server generated."""

import shutil
from contextlib import suppress
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os


def _get_inquiry_directory(photo_directory: Path, inquiry_id: UUID) -> Path:
    return photo_directory / inquiry_id.hex[:2] / str(inquiry_id)


def get_photo_path(photo_directory: Path, *, inquiry_id: UUID, photo_id: UUID) -> Path:
    return _get_inquiry_directory(photo_directory, inquiry_id) / f"{photo_id}.jpg"


async def write_photo(path: Path, content: bytes) -> None:
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)


async def read_photo(path: Path) -> bytes:
    async with aiofiles.open(path, "rb") as file:
        return await file.read()


async def delete_photo(path: Path) -> None:
    with suppress(FileNotFoundError):
        await aiofiles.os.remove(path)


def delete_inquiry_photos(photo_directory: Path, *, inquiry_id: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(_get_inquiry_directory(photo_directory, inquiry_id))
