"""The scheduled jobs, and the `flask jobs run` command that runs them."""

from collections.abc import Callable, Iterable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.base import BaseScheduler
from apscheduler.schedulers.blocking import BlockingScheduler
from flask import Flask
from flask.cli import AppGroup, ScriptInfo, pass_script_info
from sqlalchemy import func, select

from twoshores.auth.cleanup import delete_expired_rows
from twoshores.clock import get_current_time
from twoshores.extensions import db
from twoshores.rates.update import update_rates


@dataclass(frozen=True)
class Job:
    name: str
    function: Callable[[], object]
    """Must be idempotent, and commit its own changes."""
    interval: timedelta


RATES_JOB = Job("update_rates", update_rates, timedelta(hours=1))
CLEANUP_JOB = Job("delete_expired_rows", delete_expired_rows, timedelta(hours=1))
JOBS: tuple[Job, ...] = (RATES_JOB, CLEANUP_JOB)

jobs_cli = AppGroup("jobs", help="Run the scheduled jobs.")


@jobs_cli.command("run")
@pass_script_info
def run_scheduler(script_info: ScriptInfo) -> None:
    """Run each job now and then at its interval, until interrupted."""
    scheduler = BlockingScheduler(timezone=UTC)
    schedule_jobs(scheduler, script_info.load_app(), JOBS)
    scheduler.start()


def schedule_jobs(scheduler: BaseScheduler, app: Flask, jobs: Iterable[Job]) -> None:
    for job in jobs:
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            name=job.name,
            seconds=job.interval.total_seconds(),
            next_run_time=get_current_time(),
            # A late run still happens, once. By default it is dropped after one second.
            misfire_grace_time=None,
            coalesce=True,
        )


def run_job(app: Flask, job: Job) -> None:
    """Run `job`, unless another process is running it."""
    with app.app_context(), try_job_lock(job) as is_locked:
        if is_locked:
            job.function()


@contextmanager
def try_job_lock(job: Job) -> Iterator[bool]:
    """Yield whether the advisory lock of `job` was acquired."""
    # The lock has its own connection, because it must outlast the job's commits.
    with db.engine.begin() as connection:
        yield bool(
            connection.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name))))
        )
