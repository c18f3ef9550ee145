from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from tests.helpers import build_crash_body, post_inquiry, submit_inquiry, upload_photo

pytestmark = pytest.mark.usefixtures("clock")


def test_twenty_inquiries_with_five_photos_each_stay_under_the_limits(client):
    remote_ids = [submit_inquiry(client, photoCount=5) for _ in range(20)]

    status_codes = {
        upload_photo(client, remote_id, f"photo-{index}").status_code
        for remote_id in remote_ids
        for index in range(5)
    }

    assert status_codes == {201}


def test_device_limit_answers_429_with_the_seconds_until_the_next_hour(client, settings):
    settings.hourly_inquiries_per_device = 1
    submit_inquiry(client)

    response = post_inquiry(client)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "2400")


def test_limit_resets_after_retry_after(client, settings, clock):
    settings.hourly_inquiries_per_device = 1
    submit_inquiry(client)

    clock.shift(timedelta(seconds=int(post_inquiry(client).headers["Retry-After"])))

    assert post_inquiry(client).status_code == 201


def test_device_limit_does_not_affect_another_device(client, settings):
    settings.hourly_inquiries_per_device = 1
    submit_inquiry(client)
    client.headers["X-Device-Id"] = str(uuid4())

    assert post_inquiry(client).status_code == 201


def test_address_limit_applies_across_devices(client, settings):
    settings.hourly_inquiries_per_address = 1
    submit_inquiry(client)
    client.headers["X-Device-Id"] = str(uuid4())

    assert post_inquiry(client).status_code == 429


def test_address_limit_does_not_affect_another_address(app, client, settings):
    settings.hourly_inquiries_per_address = 1
    submit_inquiry(client)
    other_client = TestClient(app, headers=dict(client.headers), client=("192.0.2.7", 50000))

    assert post_inquiry(other_client).status_code == 201


def test_repeated_submission_is_not_limited(client, settings):
    settings.hourly_inquiries_per_device = 1
    local_id = str(uuid4())
    submit_inquiry(client, id=local_id)

    assert post_inquiry(client, id=local_id).status_code == 201


@pytest.mark.parametrize("setting_name", ["hourly_photos_per_device", "hourly_photos_per_address"])
def test_rejected_uploads_count_toward_the_photo_limit(client, settings, remote_id, setting_name):
    setattr(settings, setting_name, 1)
    upload_photo(client, remote_id, content=b"not an image")

    assert upload_photo(client, remote_id).status_code == 429


def test_crash_reports_are_limited_per_address(client, settings):
    settings.hourly_crashes_per_address = 1
    client.post("/crash", json=build_crash_body())

    assert client.post("/crash", json=build_crash_body()).status_code == 429


@pytest.mark.parametrize(
    "setting_name", ["requests_per_minute_per_device", "requests_per_minute_per_address"]
)
def test_reads_are_limited_until_the_next_minute(client, settings, clock, setting_name):
    setattr(settings, setting_name, 1)
    client.get("/companies")
    clock.shift(timedelta(seconds=15))

    response = client.get("/companies")

    assert (response.status_code, response.headers["Retry-After"]) == (429, "45")


def test_read_limit_resets_in_the_next_minute(client, settings, clock):
    settings.requests_per_minute_per_device = 1
    client.get("/companies")

    clock.shift(timedelta(minutes=1))

    assert client.get("/companies").status_code == 200


def test_limited_device_does_not_exhaust_a_shared_address(client, settings):
    settings.requests_per_minute_per_device = 1
    settings.requests_per_minute_per_address = 2
    for _ in range(3):
        client.get("/companies")

    assert client.get("/companies", headers={"X-Device-Id": str(uuid4())}).status_code == 200


@pytest.mark.parametrize(
    ("first_host", "second_host", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
    ids=["same-network", "other-network", "ipv4-mapped"],
)
def test_ipv6_clients_are_limited_by_network(
    app, settings, first_host, second_host, expected_status
):
    settings.requests_per_minute_per_address = 1
    TestClient(app, client=(first_host, 50000)).get("/companies")

    response = TestClient(app, client=(second_host, 50000)).get("/companies")

    assert response.status_code == expected_status
