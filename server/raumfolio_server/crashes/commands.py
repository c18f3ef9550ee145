import click

from raumfolio_server.console import format_value, open_session
from raumfolio_server.crashes import service


@click.group("crashes")
def crashes_group() -> None:
    """Read the crash reports of users who opted in."""


@crashes_group.command("list")
@click.option("--limit", type=click.IntRange(min=1), default=20, show_default=True)
def list_crash_reports(limit: int) -> None:
    """List crash reports with their stack frames, newest first."""
    with open_session() as session:
        reports = service.list_crash_reports(session, limit=limit)
        if not reports:
            click.echo("No crash reports.")
        for report in reports:
            summary = [
                report.created_at,
                report.error_type,
                f"app {report.app_version}",
                report.system_version,
            ]
            click.echo("  ".join(format_value(value) for value in summary))
            for frame in report.stack_frames:
                click.echo(f"    {format_value(frame)}")
