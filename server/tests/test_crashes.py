import pytest
from sqlalchemy import text

from tests.helpers import DEVICE_ID, build_crash_body, get_invalid_fields


def test_crash_report_is_stored_without_the_device_id(client, session_factory):
    client.post("/crash", json=build_crash_body(deviceId=DEVICE_ID))

    with session_factory() as session:
        row_text = session.scalars(text("SELECT crash_reports::text FROM crash_reports")).one()
    assert "TypeError" in row_text
    assert DEVICE_ID not in row_text


@pytest.mark.parametrize("stack_frames", [["frame"] * 101, ["x" * 501]])
def test_stack_size_is_bounded(client, stack_frames):
    response = client.post("/crash", json=build_crash_body(stackFrames=stack_frames))

    assert get_invalid_fields(response) == ["stackFrames"]
