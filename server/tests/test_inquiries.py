from uuid import uuid4

import pytest

from raumfolio_server.inquiries.models import Inquiry
from tests.helpers import (
    get_inquiry,
    get_invalid_fields,
    list_rows,
    post_inquiry,
    run_concurrently,
    submit_inquiry,
)

pytestmark = pytest.mark.usefixtures("company_id")


def test_submission_returns_the_remote_id_and_sent(client, session_factory):
    response = post_inquiry(client)

    [inquiry] = list_rows(session_factory, Inquiry)
    assert response.status_code == 201
    assert response.json() == {"remoteId": str(inquiry.id), "status": "sent"}


def test_status_of_a_new_inquiry(client, remote_id):
    assert get_inquiry(client, remote_id) == {
        "status": "sent",
        "statusHistory": [{"status": "sent", "at": "2027-01-08T14:20:00Z"}],
        "company": client.get("/companies").json()[0],
        "appointment": None,
        "companyMessage": None,
        "declineReason": None,
    }


def test_repeated_id_returns_the_same_remote_id(client):
    local_id = str(uuid4())

    assert submit_inquiry(client, id=local_id) == submit_inquiry(client, id=local_id)


def test_repeated_id_succeeds_after_the_company_is_deactivated(client, company_id, run_cli):
    overrides = {"id": str(uuid4()), "companyId": company_id}
    remote_id = submit_inquiry(client, **overrides)
    run_cli("companies", "deactivate", company_id)

    assert submit_inquiry(client, **overrides) == remote_id


def test_concurrent_submissions_create_one_inquiry(client, session_factory):
    local_id = str(uuid4())

    remote_ids = run_concurrently(lambda _: submit_inquiry(client, id=local_id), 50)

    [inquiry] = list_rows(session_factory, Inquiry)
    assert set(remote_ids) == {str(inquiry.id)}


def test_the_same_id_on_another_device_is_another_inquiry(client):
    local_id = str(uuid4())
    first_remote_id = submit_inquiry(client, id=local_id)
    client.headers["X-Device-Id"] = str(uuid4())

    assert submit_inquiry(client, id=local_id) != first_remote_id


def test_inquiry_of_another_device_is_not_found(client, remote_id):
    response = client.get(f"/inquiries/{remote_id}", headers={"X-Device-Id": str(uuid4())})

    assert response.status_code == 404


def test_status_is_not_cacheable(client, remote_id):
    assert client.get(f"/inquiries/{remote_id}").headers["Cache-Control"] == "no-store"


def test_device_id_is_required(client):
    del client.headers["X-Device-Id"]

    assert get_invalid_fields(post_inquiry(client)) == ["X-Device-Id"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("description", "x" * 20),
        ("description", "🚰" * 2000),
        ("contactName", "x" * 80),
        ("contactPhone", "123456"),
        ("contactPhone", "1-" * 20),
        ("contactPhone", "\u202a+49\u00a089.123\u2011456\u202c"),
        ("preferredDates", []),
        ("photoCount", 5),
        ("floorLabel", None),
    ],
    ids=lambda value: str(value)[:16],
)
def test_boundary_value_is_accepted(client, field, value):
    assert post_inquiry(client, **{field: value}).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "1"),
        ("tradeCategory", "magic"),
        ("companyId", "00000000-0000-4000-8000-000000000000"),
        ("description", "x" * 19),
        ("description", " " * 30),
        ("description", "x" * 2001),
        ("urgency", "now"),
        ("preferredDates", ["2027-02-30"]),
        ("contactName", " "),
        ("contactName", "x" * 81),
        ("contactPhone", "(12) 3-45"),
        ("contactPhone", "1" * 21),
        ("contactPhone", "call 123456"),
        ("siteAddress", ""),
        ("postalCode", ""),
        ("photoCount", 6),
    ],
    ids=lambda value: str(value)[:16],
)
def test_invalid_value_is_reported_at_its_field(client, field, value):
    assert get_invalid_fields(post_inquiry(client, **{field: value})) == [field]
