from datetime import timedelta

import pytest

from raumfolio_server.crashes.models import CrashReport
from raumfolio_server.inquiries.models import Inquiry
from raumfolio_server.jobs import retention
from raumfolio_server.photos.models import Photo
from raumfolio_server.rate_limits.models import RateLimitCounter
from tests.helpers import (
    build_crash_body,
    list_photo_files,
    list_rows,
    submit_inquiry,
    upload_photo,
)

RETENTION_CASES = [(179, 1), (181, 0)]


@pytest.fixture
def run_retention_after(clock, session_factory, settings):
    def run_retention(days):
        clock.shift(timedelta(days=days))
        retention.delete_expired_data(session_factory, photo_directory=settings.photo_directory)

    return run_retention


@pytest.mark.parametrize(("days", "expected_count"), RETENTION_CASES)
def test_inquiry_and_photos_expire_after_180_days(
    client, remote_id, session_factory, settings, run_retention_after, days, expected_count
):
    upload_photo(client, remote_id)

    run_retention_after(days)

    assert len(list_rows(session_factory, Inquiry)) == expected_count
    assert len(list_rows(session_factory, Photo)) == expected_count
    assert len(list_photo_files(settings)) == expected_count


@pytest.mark.parametrize(("days", "expected_count"), RETENTION_CASES)
def test_crash_report_expires_after_180_days(
    client, session_factory, run_retention_after, days, expected_count
):
    client.post("/crash", json=build_crash_body())

    run_retention_after(days)

    assert len(list_rows(session_factory, CrashReport)) == expected_count


def test_status_change_restarts_the_period(
    client, clock, reply_path, session_factory, run_retention_after
):
    clock.shift(timedelta(days=100))
    client.post(reply_path, data={"status": "accepted"})

    run_retention_after(100)

    assert len(list_rows(session_factory, Inquiry)) == 1


def test_all_batches_are_deleted(client, session_factory, run_retention_after, monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 2)
    for _ in range(5):
        submit_inquiry(client)

    run_retention_after(181)

    assert list_rows(session_factory, Inquiry) == []


def test_expired_rate_limit_counters_are_deleted(remote_id, session_factory, run_retention_after):
    run_retention_after(1)

    assert list_rows(session_factory, RateLimitCounter) == []
