import asyncio
from concurrent.futures import ThreadPoolExecutor
from typing import Annotated
from uuid import uuid4

from fastapi import APIRouter, BackgroundTasks, File
from fastapi.concurrency import run_in_threadpool

from raumfolio_server.dependencies import (
    AppJobQueue,
    AppSettings,
    ClientAddress,
    DeviceId,
    RemoteId,
    SessionFactory,
)
from raumfolio_server.errors import DomainError
from raumfolio_server.inquiries.service import get_inquiry
from raumfolio_server.photos import service, storage
from raumfolio_server.photos.images import sanitize_image
from raumfolio_server.photos.schemas import PhotoUploadRequest, PhotoUploadResponse
from raumfolio_server.rate_limits.service import enforce_hourly_limits

router = APIRouter(tags=["inquiries"])

# Bounds the memory held by decoded images, and leaves the request threads to other routes.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="image")


@router.post("/inquiries/{remoteId}/photos", status_code=201)
async def upload_photo(
    remote_id: RemoteId,
    upload: Annotated[PhotoUploadRequest, File()],
    device_id: DeviceId,
    client_address: ClientAddress,
    settings: AppSettings,
    session_factory: SessionFactory,
    job_queue: AppJobQueue,
    background_tasks: BackgroundTasks,
) -> PhotoUploadResponse:
    """Attach a photo. A repeated photoKey returns the first response; a sixth photo is a 409."""
    photo_id = uuid4()
    response = PhotoUploadResponse(photo_key=upload.photo_key)

    def admit_upload() -> bool:
        """Check ownership and rate limits. Return False if photo_key is already stored."""
        with session_factory.begin() as session:
            inquiry = get_inquiry(session, remote_id=remote_id, device_id=device_id)
            if service.has_photo(inquiry, photo_key=upload.photo_key):
                return False
            enforce_hourly_limits(
                session,
                {
                    f"photos:device:{device_id}": settings.hourly_photos_per_device,
                    f"photos:address:{client_address}": settings.hourly_photos_per_address,
                },
            )
            return True

    def commit_photo() -> bool:
        with session_factory.begin() as session:
            return service.add_photo(
                session, remote_id=remote_id, photo_id=photo_id, photo_key=upload.photo_key
            )

    if not await run_in_threadpool(admit_upload):
        return response

    content = await upload.file.read()
    jpeg = await asyncio.wrap_future(image_executor.submit(sanitize_image, content))
    path = storage.get_photo_path(settings.photo_directory, inquiry_id=remote_id, photo_id=photo_id)
    try:
        await storage.write_photo(path, jpeg)
        is_added = await run_in_threadpool(commit_photo)
    # A database error keeps the file, because the commit may have succeeded.
    except (OSError, DomainError):
        await storage.delete_photo(path)
        raise
    if is_added:
        background_tasks.add_task(job_queue.enqueue_mail_delivery)
    else:
        await storage.delete_photo(path)
    return response
