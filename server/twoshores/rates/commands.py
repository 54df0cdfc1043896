"""The `flask rates` commands."""

import click
from flask.cli import AppGroup

from twoshores.jobs import RATES_JOB, try_job_lock
from twoshores.rates.update import update_rates

rates_cli = AppGroup("rates", help="Manage the stored exchange rates.")


@rates_cli.command("update")
def run_update() -> None:
    """Download the recent rates and one batch of history."""
    with try_job_lock(RATES_JOB) as is_locked:
        if not is_locked:
            raise click.ClickException("Another process is updating the rates")
        result = update_rates()
    click.echo(f"Days stored: {result.stored_day_count}. Days failed: {result.failed_day_count}.")
    if not result.stored_day_count:
        raise click.ClickException("RATES_FEED_URL returned no rates")
