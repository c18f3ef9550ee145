from datetime import timedelta

import pytest

from raumfolio_server.localization import Language, load_texts
from tests.helpers import (
    FailingMailSender,
    create_company,
    run_concurrently,
    submit_inquiry,
    upload_photo,
)

pytestmark = pytest.mark.usefixtures("clock", "company_id")


def test_submission_enqueues_a_delivery_job(client, job_queue):
    submit_inquiry(client)

    assert job_queue.job_count == 1


def test_mail_links_to_the_reply_page(deliver_mails, reply_path):
    [mail] = deliver_mails()

    assert f"\nhttps://trades.example.com{reply_path}\n" in mail.text_body
    assert f'href="https://trades.example.com{reply_path}"' in mail.html_body


def test_mail_goes_to_the_company_in_its_language(client, session_factory, deliver_mails):
    company_id = create_company(session_factory, language="de", email="buero@example.com")
    remote_id = submit_inquiry(client, companyId=company_id)

    [mail] = deliver_mails()

    assert mail.recipient == "buero@example.com"
    assert mail.subject == f"Dringende Anfrage {remote_id[:8].upper()}: Sanitär"
    assert "Wunschtermine: Di., 19. Jan. 2027" in mail.text_body


def test_locales_define_the_same_keys():
    def list_keys(language):
        tables = {name: keys for name, keys in load_texts(language).items() if type(keys) is dict}
        return {(name, key) for name, keys in tables.items() for key in keys}

    assert list_keys(Language.GERMAN) == list_keys(Language.ENGLISH)


def test_user_text_is_escaped_only_in_the_html_body(client, deliver_mails):
    submit_inquiry(client, description="<b>Tap & drain</b> are both leaking")

    [mail] = deliver_mails()

    assert "&lt;b&gt;Tap &amp; drain" in mail.html_body
    assert "<b>Tap & drain" in mail.text_body


def test_mail_waits_for_the_last_photo(client, deliver_mails):
    remote_id = submit_inquiry(client, photoCount=2)
    upload_photo(client, remote_id, "photo-1")
    assert deliver_mails() == []

    upload_photo(client, remote_id, "photo-2")

    assert len(deliver_mails()) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(599, 0), (600, 1)])
def test_mail_waits_ten_minutes_for_missing_photos(
    client, clock, deliver_mails, elapsed_seconds, expected_count
):
    submit_inquiry(client, photoCount=1)

    clock.shift(timedelta(seconds=elapsed_seconds))

    assert len(deliver_mails()) == expected_count


def test_late_photo_causes_no_second_mail(client, clock, deliver_mails):
    remote_id = submit_inquiry(client, photoCount=1)
    clock.shift(timedelta(minutes=10))
    deliver_mails()

    upload_photo(client, remote_id).raise_for_status()

    assert len(deliver_mails()) == 1


def test_concurrent_workers_send_each_mail_once(client, deliver_mails):
    for _ in range(10):
        submit_inquiry(client)

    run_concurrently(lambda _: deliver_mails(), 4)

    assert len(deliver_mails()) == 10


def test_failed_mail_is_retried_after_a_delay(remote_id, clock, deliver_mails):
    deliver_mails(FailingMailSender())
    assert deliver_mails() == []

    clock.shift(timedelta(seconds=30))

    assert len(deliver_mails()) == 1


def test_retry_delay_is_capped_during_a_long_outage(remote_id, clock, deliver_mails):
    for _ in range(20):
        deliver_mails(FailingMailSender())
        clock.shift(timedelta(minutes=16))

    assert len(deliver_mails()) == 1


def test_inquiry_without_a_company_causes_no_mail(client, deliver_mails):
    submit_inquiry(client, postalCode="99999")

    assert deliver_mails() == []


def test_inquiry_closed_by_the_operator_causes_no_mail(remote_id, run_cli, deliver_mails):
    run_cli("inquiries", "set-status", remote_id, "declined")

    assert deliver_mails() == []
