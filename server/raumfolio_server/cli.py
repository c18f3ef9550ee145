"""Entry point of the operator's command line: raumfolio-server"""

import click

from raumfolio_server.companies.commands import companies_group
from raumfolio_server.crashes.commands import crashes_group
from raumfolio_server.inquiries.commands import inquiries_group

cli = click.Group(
    help="Operate the Raumfolio server whose database is at DATABASE_URL.",
    commands=[companies_group, inquiries_group, crashes_group],
)
