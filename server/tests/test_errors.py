import json

import pytest
from sqlalchemy.orm import sessionmaker

from raumfolio_server.database import create_database_engine
from raumfolio_server.settings import DatabaseSettings
from tests.helpers import build_crash_body, build_inquiry_body, get_invalid_fields, post_inquiry

UNSTORABLE_CHARACTERS = [pytest.param("\0", id="nul"), pytest.param("\ud83d", id="surrogate")]


def post_raw_json(client, path, content):
    return client.post(path, content=content, headers={"Content-Type": "application/json"})


def test_validation_error_has_the_documented_shape(client):
    assert post_inquiry(client, description="Fuse trips").json() == {
        "code": "validation_failed",
        "message": "Request validation failed.",
        "fieldErrors": [
            {
                "field": "description",
                "code": "string_too_short",
                "message": "String should have at least 20 characters",
            }
        ],
    }


def test_unknown_route_has_the_documented_shape(client):
    expected_body = {"code": "not_found", "message": "Not Found", "fieldErrors": []}

    assert client.get("/unknown").json() == expected_body


@pytest.mark.parametrize("character", UNSTORABLE_CHARACTERS)
@pytest.mark.parametrize(
    "field",
    ["description", "contactName", "contactPhone", "siteAddress", "postalCode", "floorLabel"],
)
def test_unstorable_character_in_an_inquiry_is_a_field_error(client, field, character):
    body = build_inquiry_body(floorLabel="Basement")
    body[field] += character

    assert get_invalid_fields(post_raw_json(client, "/inquiries", json.dumps(body))) == [field]


@pytest.mark.parametrize("character", UNSTORABLE_CHARACTERS)
def test_unstorable_character_in_a_crash_report_is_a_field_error(client, character):
    body = dict.fromkeys(build_crash_body(), character) | {"stackFrames": [character]}

    assert get_invalid_fields(post_raw_json(client, "/crash", json.dumps(body))) == list(body)


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"42", b'{"id": "\xff"}', b"[" * 50_000],
    ids=["empty", "truncated", "array", "number", "invalid-utf8", "deeply-nested"],
)
def test_malformed_json_is_a_bad_request(client, content):
    response = post_raw_json(client, "/inquiries", content)

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize("path", ["/inquiries", "/crash"])
def test_oversized_body_is_rejected(client, path, is_chunked):
    content = b" " * 100_000

    response = post_raw_json(client, path, iter([content]) if is_chunked else content)

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.fixture
def unreachable_database(app, tmp_path):
    settings = DatabaseSettings(database_url=f"postgresql:///missing?host={tmp_path}")
    app.state.session_factory = sessionmaker(create_database_engine(settings))


def test_unreachable_database_is_a_503(client, unreachable_database):
    response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_reply_page_reports_an_outage_as_html(client, unreachable_database):
    response = client.get("/reply/token", headers={"Accept-Language": "de-DE"})

    assert response.status_code == 503
    assert "<h1>Das hat nicht geklappt</h1>" in response.text


def test_reply_link_without_a_token_shows_the_invalid_link_page(client):
    assert "<h1>This link does not work</h1>" in client.get("/reply/").text


def test_rate_limited_reply_page_keeps_retry_after(client, settings, clock):
    settings.requests_per_minute_per_address = 1
    client.get("/reply/token")

    assert client.get("/reply/token").headers["Retry-After"] == "60"
