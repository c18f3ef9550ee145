from collections.abc import Mapping

from fastapi.responses import HTMLResponse

from raumfolio_server.inquiries.models import Inquiry
from raumfolio_server.localization import Language, render_template
from raumfolio_server.replies import forms
from raumfolio_server.replies.service import get_reply_path

# The URL is the credential: keep it and the content out of referrers, caches and search engines.
PRIVATE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": (
        "default-src 'self'; script-src 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
}


def render_reply_page(
    inquiry: Inquiry,
    *,
    form: forms.ReplyForm | None = None,
    errors: Mapping[str, str] | None = None,
    status_code: int = 200,
) -> HTMLResponse:
    html = render_template(
        "reply/inquiry.html",
        inquiry.company.language if inquiry.company else Language.ENGLISH,
        inquiry=inquiry,
        reply_path=get_reply_path(inquiry),
        form=form or forms.build_initial_form(inquiry),
        errors=errors or {},
        date_range=forms.get_date_range(inquiry),
        max_message_length=forms.MAX_MESSAGE_LENGTH,
    )
    return HTMLResponse(html, status_code, PRIVATE_HEADERS)


def render_error_page(status_code: int, accept_language: str) -> HTMLResponse:
    language = Language.GERMAN if accept_language.startswith("de") else Language.ENGLISH
    text_key = "invalid_link" if status_code == 404 else "request_failed"
    html = render_template("reply/error.html", language, text_key=text_key)
    return HTMLResponse(html, status_code, PRIVATE_HEADERS)
