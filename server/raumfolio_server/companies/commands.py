from pathlib import Path
from uuid import UUID

import click

from raumfolio_server.companies import csv_import, service
from raumfolio_server.console import open_session, print_table


@click.group("companies")
def companies_group() -> None:
    """Maintain the trade directory."""


@companies_group.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option(
    "--encoding",
    default="utf-8-sig",
    help="Encoding of FILE. Default: UTF-8. Excel's plain CSV on Windows is cp1252.",
)
def import_companies(file: Path, encoding: str) -> None:
    """Create and update companies from a CSV file: all rows or none."""
    try:
        csv_text = file.read_text(encoding=encoding)
    except LookupError as error:
        raise click.BadParameter(str(error), param_hint="--encoding") from error
    except UnicodeError as error:
        raise click.ClickException(
            f'{file} is not in the encoding {encoding}. Save it as "CSV UTF-8", or pass '
            '--encoding cp1252 (Excel\'s plain "CSV") or --encoding utf-16 ("Unicode Text").'
        ) from error
    with open_session() as session:
        result = csv_import.import_companies(session, csv_text=csv_text)
    for header in result.ignored_headers:
        click.echo(f"Ignored the unknown column {header!r}.", err=True)
    click.echo(f"{result.created_count} created, {result.updated_count} updated.")


@companies_group.command("list")
def list_companies() -> None:
    """List all companies, inactive ones included."""
    with open_session() as session:
        print_table(
            ["ID", "NAME", "STATE", "EMAIL", "PHONE", "LANGUAGE", "TRADES", "PREFIXES", "AREA"],
            [
                [
                    company.id,
                    company.name,
                    "active" if company.is_active else "inactive",
                    company.email,
                    company.phone,
                    company.language,
                    ",".join(company.trades),
                    ",".join(company.postal_code_prefixes),
                    company.service_area,
                ]
                for company in service.list_all_companies(session)
            ],
        )


@companies_group.command("deactivate")
@click.argument("company_id", type=click.UUID)
def deactivate_company(company_id: UUID) -> None:
    """Remove a company from the directory. It can still answer its open inquiries."""
    with open_session() as session:
        name = service.set_company_active(session, company_id=company_id, is_active=False).name
    click.echo(f"Deactivated {name}.")


@companies_group.command("activate")
@click.argument("company_id", type=click.UUID)
def activate_company(company_id: UUID) -> None:
    """Return a deactivated company to the directory."""
    with open_session() as session:
        name = service.set_company_active(session, company_id=company_id, is_active=True).name
    click.echo(f"Activated {name}.")
