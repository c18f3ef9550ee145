from typing import Annotated

from fastapi import UploadFile
from pydantic import Field

from raumfolio_server.schemas import ApiModel, Storable


class PhotoUploadRequest(ApiModel):
    photo_key: Annotated[
        str, Field(min_length=1, max_length=200, description="The idempotency key."), Storable
    ]
    file: UploadFile = Field(description="A JPEG, PNG or WebP image of at most 10 MB.")


class PhotoUploadResponse(ApiModel):
    photo_key: str
