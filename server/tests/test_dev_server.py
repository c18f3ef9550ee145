import os
import subprocess
import sys

from dev.app import SAMPLE_COMPANIES_PATH
from dev.databases import SERVER_DIRECTORY
from raumfolio_server.companies.models import TradeCategory


def test_sample_companies_cover_every_trade(run_cli, client):
    run_cli("companies", "import", SAMPLE_COMPANIES_PATH)

    trades = {trade for company in client.get("/companies").json() for trade in company["trades"]}

    assert trades == set(TradeCategory)


def test_production_app_has_no_mailbox(client):
    assert client.get("/dev/mailbox").status_code == 404


def run_dev_server(database_url):
    return subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )


def test_dev_server_with_a_malformed_database_url_exits_with_one_line():
    [line] = run_dev_server("raumfolio_dev").stderr.splitlines()

    assert "DATABASE_URL is not a postgresql:// URL" in line


def test_dev_server_without_postgresql_exits_with_one_line(tmp_path):
    result = run_dev_server(f"postgresql:///missing?host={tmp_path}")

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "start PostgreSQL or set DATABASE_URL" in line
