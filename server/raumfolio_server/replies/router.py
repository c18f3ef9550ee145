"""The company's reply page. Mail scanners fetch links, so only POST changes an inquiry."""

from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Response
from fastapi.responses import RedirectResponse

from raumfolio_server.dependencies import AppSettings, SessionFactory
from raumfolio_server.errors import NotFoundError
from raumfolio_server.inquiries.models import InquiryStatus
from raumfolio_server.inquiries.transitions import change_status, is_transition_allowed
from raumfolio_server.photos import storage
from raumfolio_server.replies import forms, pages, service

router = APIRouter(include_in_schema=False)


@router.api_route("/reply/{token}", methods=["GET", "HEAD"])
def get_reply_page(token: str, session_factory: SessionFactory) -> Response:
    with session_factory.begin() as session:
        inquiry = service.get_inquiry_by_token(session, token=token)
        return pages.render_reply_page(inquiry)


@router.post("/reply/{token}")
def submit_reply(
    token: str,
    form: Annotated[forms.ReplyForm, Form()],
    session_factory: SessionFactory,
) -> Response:
    with session_factory.begin() as session:
        inquiry = service.get_inquiry_by_token(session, token=token, for_update=True)
        if not is_transition_allowed(inquiry.status, form.status):
            return pages.render_reply_page(inquiry, errors={"status": "conflict"}, status_code=409)
        if errors := forms.validate_form(form, inquiry):
            return pages.render_reply_page(inquiry, form=form, errors=errors, status_code=422)
        change_status(
            inquiry,
            status=form.status,
            # The form for DONE has no message field.
            message=None if form.status == InquiryStatus.DONE else form.message,
            appointment=forms.parse_appointment(form),
        )
        return RedirectResponse(service.get_reply_path(inquiry), 303, pages.PRIVATE_HEADERS)


def resolve_photo_path(
    token: str, photo_id: UUID, settings: AppSettings, session_factory: SessionFactory
) -> Path:
    with session_factory.begin() as session:
        inquiry = service.get_inquiry_by_token(session, token=token)
        if photo_id not in {photo.id for photo in inquiry.photos}:
            raise NotFoundError(f"Photo photo_id={photo_id} was not found.")
        return storage.get_photo_path(
            settings.photo_directory, inquiry_id=inquiry.id, photo_id=photo_id
        )


@router.get("/reply/{token}/photos/{photo_id}")
async def get_reply_photo(path: Annotated[Path, Depends(resolve_photo_path)]) -> Response:
    content = await storage.read_photo(path)
    return Response(content, media_type="image/jpeg", headers=pages.PRIVATE_HEADERS)
