from uuid import uuid4

from click.testing import CliRunner

from raumfolio_server.cli import cli
from tests.helpers import (
    FailingMailSender,
    build_crash_body,
    create_company,
    get_inquiry,
    submit_inquiry,
)


def test_companies_list_includes_inactive_companies(run_cli, session_factory):
    company_id = create_company(session_factory, is_active=False)

    assert f"{company_id}  Isarquell Sanitär  inactive" in run_cli("companies", "list").output


def test_deactivate_removes_the_company_from_the_directory(run_cli, client, company_id):
    run_cli("companies", "deactivate", company_id)

    assert client.get("/companies").json() == []


def test_activate_returns_the_company_to_the_directory(run_cli, client, session_factory):
    run_cli("companies", "activate", create_company(session_factory, is_active=False))

    assert len(client.get("/companies").json()) == 1


def test_deactivate_reports_an_unknown_id(run_cli):
    result = run_cli("companies", "deactivate", uuid4())

    assert result.exit_code == 1
    assert "was not found" in result.output


def test_inquiries_list_filters_by_status(run_cli, client, remote_id):
    declined_id = submit_inquiry(client, postalCode="99999")

    output = run_cli("inquiries", "list", "--status", "declined").output

    assert declined_id in output
    assert remote_id not in output


def test_inquiries_list_shows_failed_mail(run_cli, remote_id, deliver_mails):
    deliver_mails(FailingMailSender())

    assert "pending (failures: 1)" in run_cli("inquiries", "list").output


def test_set_status_schedules_an_appointment(run_cli, client, remote_id):
    run_cli("inquiries", "set-status", remote_id, "accepted")

    run_cli("inquiries", "set-status", remote_id, "scheduled", "--appointment", "2027-01-19 08:30")

    assert get_inquiry(client, remote_id)["appointment"] == "2027-01-19T08:30"


def test_set_status_requires_an_appointment_for_scheduled(run_cli, remote_id):
    result = run_cli("inquiries", "set-status", remote_id, "scheduled")

    assert "--appointment is required" in result.output


def test_set_status_rejects_a_forbidden_transition(run_cli, remote_id):
    result = run_cli("inquiries", "set-status", remote_id, "done")

    assert result.exit_code == 1
    assert "status=sent cannot change to status=done" in result.output


def test_crashes_list_prints_frames_without_control_characters(run_cli, client):
    client.post("/crash", json=build_crash_body(stackFrames=["render\x07Plan"]))

    output = run_cli("crashes", "list").output

    assert output.endswith("TypeError  app 1.0.0  ios 18.2\n    render Plan\n")


def test_database_url_is_required(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)

    result = CliRunner(env={"DATABASE_URL": None}).invoke(cli, ["companies", "list"])

    assert result.exit_code == 1
    assert "Set DATABASE_URL" in result.output
