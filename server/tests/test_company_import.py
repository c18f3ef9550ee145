from uuid import uuid4

import pytest

from raumfolio_server.companies.models import Company
from tests.helpers import create_company, list_rows

HEADER = "name,email,trades,service_area,postal_code_prefixes"
ROW = 'Müller,info@example.com,"plumbing, heating",München,"01, 80"'


@pytest.fixture
def import_csv(run_cli, tmp_path):
    def write_and_import(text, *options, encoding="utf-8"):
        path = tmp_path / "companies.csv"
        path.write_bytes(text.encode(encoding))
        return run_cli("companies", "import", path, *options)

    return write_and_import


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"{HEADER}\n{ROW}", id="comma"),
        pytest.param(f"\ufeff{HEADER}\r\n{ROW}\r\n", id="bom-crlf"),
        pytest.param(f"\n{HEADER}\n,,,,\n\n{ROW}\n,,,,\n", id="blank-rows"),
        pytest.param(f"sep=,\nDirectory 2027,,,,\n{HEADER}\n{ROW}", id="title-rows"),
        pytest.param(f",{HEADER},notes,,\n1,{ROW},reliable,,", id="extra-columns"),
        pytest.param(
            "NAME;E-Mail;Trades;Service Area;postalCodePrefixes\n"
            ' Müller ;Info@Example.com;Plumbing, Heating;München;"01*;80*"',
            id="semicolon-mixed-case",
        ),
    ],
)
def test_spreadsheet_variants_import_the_same_company(import_csv, session_factory, text):
    assert import_csv(text).stdout == "1 created, 0 updated.\n"

    [company] = list_rows(session_factory, Company)
    assert (company.name, company.email) == ("Müller", "info@example.com")
    assert (company.trades, company.postal_code_prefixes) == (["plumbing", "heating"], ["01", "80"])


def test_unknown_column_is_reported(import_csv):
    result = import_csv(f"{HEADER},Telefon\n{ROW},089 123456")

    assert result.stderr == "Ignored the unknown column 'Telefon'.\n"


def test_unclosed_quote_does_not_drop_the_following_rows(import_csv):
    result = import_csv(f'{HEADER},notes\n{ROW},"reliable\nFunke,a@example.com,other,Berlin,10,')

    assert "Row 2: invalid CSV" in result.stderr


def test_windows_encoding_error_names_the_option(import_csv):
    assert "--encoding cp1252" in import_csv(f"{HEADER}\n{ROW}", encoding="cp1252").output


def test_windows_encoding_is_read_with_the_option(import_csv, session_factory):
    import_csv(f"{HEADER}\n{ROW}", "--encoding", "cp1252", encoding="cp1252")

    assert [company.name for company in list_rows(session_factory, Company)] == ["Müller"]


def test_second_import_updates_by_email(import_csv, session_factory):
    company_id = create_company(session_factory, email="info@example.com")

    assert import_csv(f"{HEADER}\n{ROW}").output == "0 created, 1 updated.\n"

    [company] = list_rows(session_factory, Company)
    assert (str(company.id), company.name) == (company_id, "Müller")


def test_update_keeps_what_the_file_does_not_contain(import_csv, session_factory):
    create_company(session_factory, email="info@example.com", phone="089 123456", is_active=False)

    import_csv(f"{HEADER}\n{ROW}")

    [company] = list_rows(session_factory, Company)
    assert (company.phone, company.language, company.is_active) == ("089 123456", "en", False)


def test_id_column_changes_the_email(import_csv, session_factory, company_id):
    import_csv(f"id,{HEADER}\n{company_id},{ROW}")

    [company] = list_rows(session_factory, Company)
    assert company.email == "info@example.com"


def test_email_of_another_company_is_rejected(import_csv, session_factory, company_id):
    owner_id = create_company(session_factory, email="info@example.com")

    assert f"belongs to id={owner_id}" in import_csv(f"id,{HEADER}\n{company_id},{ROW}").output


def test_one_invalid_row_imports_nothing(import_csv, session_factory):
    result = import_csv(f"{HEADER}\n{ROW}\nFunke,not-an-email,plumbing,Berlin,10")

    assert result.exit_code == 1
    assert list_rows(session_factory, Company) == []


def test_errors_name_every_invalid_row_as_the_spreadsheet_numbers_it(import_csv):
    result = import_csv(
        f'{HEADER}\n\n"Two\nlines",a@example.com,magic,Berlin,10\n,b@example.com,other,Berlin,10'
    )

    assert "Row 3, column trades, value 'magic'" in result.output
    assert "Row 4, column name: the cell is empty." in result.output


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        ("", "The file is empty."),
        ("name,email\nFunke,a@example.com", "Row 1: the header lacks the column trades."),
        (f"{HEADER},Name\n{ROW},Other", "Row 1: the header repeats the column name."),
        (f"{HEADER}\n{ROW}\n{ROW}", "Row 3: same email or id as row 2."),
        (f"{HEADER}\n{ROW},81", "Row 2: 6 cells, but the header has 5."),
        (f"{HEADER}\nFunke,a@example.com,other,Bavaria,80-85", "Row 2, column postal_code_"),
        (f"{HEADER},phone\n{ROW},4.98912E+11", "Row 2, column phone"),
        (f"{HEADER}\n\0{ROW}", "Row 2, column name"),
        (f"id,{HEADER}\n{uuid4()},{ROW}", "Row 2: no company has id="),
    ],
    ids=["empty", "missing", "repeated", "duplicate", "unquoted", "range", "phone", "nul", "id"],
)
def test_error_names_the_cause(import_csv, text, expected_error):
    assert expected_error in import_csv(text).output
