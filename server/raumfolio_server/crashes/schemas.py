from typing import Annotated

from pydantic import Field

from raumfolio_server.schemas import ApiModel, Storable

StackFrame = Annotated[str, Field(max_length=500), Storable]


class CrashReportRequest(ApiModel):
    error_type: Annotated[str, Field(min_length=1, max_length=100), Storable]
    stack_frames: list[StackFrame] = Field(max_length=100)
    app_version: Annotated[str, Field(min_length=1, max_length=50), Storable]
    system_version: Annotated[
        str, Field(min_length=1, max_length=100, examples=["ios 18.2"]), Storable
    ]
