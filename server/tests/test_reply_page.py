import re
from datetime import timedelta
from itertools import product

import pytest

from tests.helpers import (
    create_company,
    get_inquiry,
    get_reply_path,
    run_concurrently,
    submit_inquiry,
    upload_photo,
)

FORM_FIELDS = {
    "declined": {"message": "Fully booked"},
    "scheduled": {"date": "2027-01-19", "time": "08:30"},
}
STEPS_BY_STATUS = {
    "sent": [],
    "accepted": ["accepted"],
    "scheduled": ["accepted", "scheduled"],
    "done": ["accepted", "scheduled", "done"],
    "declined": ["declined"],
}
ALLOWED_TRANSITIONS = [
    ("sent", "accepted"),
    ("sent", "declined"),
    ("accepted", "scheduled"),
    ("scheduled", "done"),
]
FORBIDDEN_TRANSITIONS = [
    (current, target)
    for current, target in product(STEPS_BY_STATUS, repeat=2)
    if current != target and (current, target) not in ALLOWED_TRANSITIONS
]


@pytest.fixture
def submit_reply(client, reply_path):
    def post_form(status, **fields):
        form = {"status": status, **FORM_FIELDS.get(status, {}), **fields}
        return client.post(reply_path, data=form)

    return post_form


@pytest.fixture
def advance_to_status(submit_reply):
    def submit_steps(status):
        for step in STEPS_BY_STATUS[status]:
            submit_reply(step).raise_for_status()

    return submit_steps


@pytest.fixture
def photo_path(client, remote_id, reply_path):
    upload_photo(client, remote_id)
    return re.search(r'<img src="([^"]+)"', client.get(reply_path).text)[1]


def test_token_has_256_bits(reply_path):
    assert re.fullmatch("/reply/[0-9a-f]{64}", reply_path)


@pytest.mark.parametrize(
    "expected_text",
    ["has burst", "Seestraße 12", "Marlene Vogt", "Tue 19 Jan 2027", 'href="tel:+4989123456"'],
)
def test_page_shows_the_job(client, reply_path, expected_text):
    assert expected_text in client.get(reply_path).text


def test_page_is_in_the_language_of_the_company(client, session_factory):
    remote_id = submit_inquiry(client, companyId=create_company(session_factory, language="de"))

    assert "Annehmen" in client.get(get_reply_path(session_factory, remote_id)).text


def test_page_escapes_user_text(client, session_factory, company_id):
    markup = '"></textarea><script>alert(1)</script>'
    remote_id = submit_inquiry(client, description=markup, contactName=markup, siteAddress=markup)

    response = client.post(
        get_reply_path(session_factory, remote_id), data={"status": "accepted", "message": markup}
    )

    assert response.text.count("&lt;script&gt;") == 4
    assert "<script>" not in response.text


def test_page_is_kept_out_of_caches_and_referrers(client, reply_path):
    headers = client.get(reply_path).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


def test_get_changes_nothing(client, remote_id, reply_path):
    expected = get_inquiry(client, remote_id)

    client.get(reply_path, params={"status": "accepted"})

    assert get_inquiry(client, remote_id) == expected


@pytest.mark.parametrize("token", ["0" * 64, "%00", "%ED%A0%BD", "ä"])
def test_unknown_token_shows_the_invalid_link_page(client, token):
    response = client.get(f"/reply/{token}")

    assert response.status_code == 404
    assert "This link does not work" in response.text


def test_photo_is_served(client, photo_path):
    assert client.get(photo_path).content.startswith(b"\xff\xd8")


def test_photo_is_not_served_for_another_token(client, session_factory, reply_path, photo_path):
    other_path = get_reply_path(session_factory, submit_inquiry(client))

    assert client.get(photo_path.replace(reply_path, other_path)).status_code == 404


@pytest.mark.parametrize(("current", "target"), ALLOWED_TRANSITIONS)
def test_allowed_transition_extends_the_history(
    client, remote_id, advance_to_status, submit_reply, current, target
):
    advance_to_status(current)

    submit_reply(target)

    inquiry = get_inquiry(client, remote_id)
    assert inquiry["status"] == target
    assert [entry["status"] for entry in inquiry["statusHistory"]][-2:] == [current, target]


@pytest.mark.parametrize(("current", "target"), FORBIDDEN_TRANSITIONS)
def test_forbidden_transition_is_a_conflict(
    client, remote_id, advance_to_status, submit_reply, current, target
):
    advance_to_status(current)

    assert submit_reply(target).status_code == 409
    assert get_inquiry(client, remote_id)["status"] == current


@pytest.mark.parametrize("status", ["accepted", "scheduled", "done", "declined"])
def test_repeated_submission_changes_nothing(
    client, clock, remote_id, advance_to_status, submit_reply, status
):
    advance_to_status(status)
    expected = get_inquiry(client, remote_id)
    clock.shift(timedelta(seconds=1))

    assert submit_reply(status).status_code == 200
    assert get_inquiry(client, remote_id) == expected


def test_only_one_of_concurrent_accept_and_decline_succeeds(submit_reply):
    statuses = ["accepted", "declined"]

    responses = run_concurrently(lambda index: submit_reply(statuses[index]), 2)

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_decline_reason_reaches_the_app(client, remote_id, submit_reply):
    submit_reply("declined", message=" Fully booked\r\nuntil May ")

    inquiry = get_inquiry(client, remote_id)
    assert inquiry["companyMessage"] == "Fully booked\nuntil May"
    assert inquiry["declineReason"] == "declined_by_company"


@pytest.mark.parametrize("message", [" ", "x" * 1001, "a\0b"], ids=["blank", "long", "nul"])
def test_decline_needs_a_valid_reason(client, remote_id, submit_reply, message):
    assert submit_reply("declined", message=message).status_code == 422
    assert get_inquiry(client, remote_id)["status"] == "sent"


def test_appointment_in_a_daylight_saving_gap_is_not_converted(client, remote_id, submit_reply):
    submit_reply("accepted")

    submit_reply("scheduled", date="2027-03-28", time="02:30")

    assert get_inquiry(client, remote_id)["appointment"] == "2027-03-28T02:30"


def test_appointment_can_be_changed(client, remote_id, advance_to_status, submit_reply):
    advance_to_status("scheduled")

    submit_reply("scheduled", date="2027-01-21", time="14:00")

    assert get_inquiry(client, remote_id)["appointment"] == "2027-01-21T14:00"


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"date": "2027-02-30"}, "Choose a date."),
        ({"date": "0027-01-19"}, "Choose a date within two years"),
        ({"time": ""}, "Choose a time."),
    ],
)
def test_invalid_appointment_shows_an_error_and_keeps_the_input(
    submit_reply, fields, expected_error
):
    submit_reply("accepted")

    response = submit_reply("scheduled", message="Please clear the cellar", **fields)

    assert expected_error in response.text
    assert "Please clear the cellar</textarea>" in response.text


def test_done_keeps_the_appointment_and_the_message(client, remote_id, submit_reply):
    submit_reply("accepted")
    submit_reply("scheduled", message="Two hours")

    submit_reply("done")

    inquiry = get_inquiry(client, remote_id)
    assert (inquiry["appointment"], inquiry["companyMessage"]) == ("2027-01-19T08:30", "Two hours")


@pytest.mark.parametrize(
    ("status", "elapsed_days", "expected_status_code"),
    [("done", 29, 200), ("done", 30, 404), ("declined", 30, 404), ("scheduled", 90, 200)],
)
def test_link_expires_thirty_days_after_closing(
    client,
    clock,
    reply_path,
    photo_path,
    advance_to_status,
    status,
    elapsed_days,
    expected_status_code,
):
    advance_to_status(status)

    clock.shift(timedelta(days=elapsed_days))

    assert client.get(reply_path).status_code == expected_status_code
    assert client.get(photo_path).status_code == expected_status_code


def test_schedule_form_shows_the_preferred_dates(client, reply_path):
    response = client.post(reply_path, data={"status": "accepted"})

    assert "Preferred dates: Tue 19 Jan 2027" in response.text
