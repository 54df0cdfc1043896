from datetime import UTC, timedelta
from threading import Event
from unittest.mock import Mock

import pytest
from apscheduler.schedulers.background import BackgroundScheduler

from twoshores.jobs import Job, run_job, schedule_jobs, try_job_lock


def build_job(function, name="test_job"):
    return Job(name, function, timedelta(hours=1))


def test_job_runs_as_soon_as_the_scheduler_starts(app):
    has_run = Event()
    scheduler = BackgroundScheduler(timezone=UTC)
    schedule_jobs(scheduler, app, [build_job(has_run.set)])

    scheduler.start()
    has_run.wait(timeout=30)
    scheduler.shutdown()

    assert has_run.is_set()


@pytest.mark.parametrize(("locked_name", "call_count"), [("test_job", 0), ("other_job", 1)])
def test_job_is_skipped_only_while_its_own_lock_is_held(app, locked_name, call_count):
    job = build_job(Mock())

    with app.app_context(), try_job_lock(build_job(Mock(), locked_name)):
        run_job(app, job)

    assert job.function.call_count == call_count


def test_failed_job_releases_its_lock(app):
    job = build_job(Mock(side_effect=[RuntimeError, None]))
    with pytest.raises(RuntimeError):
        run_job(app, job)

    run_job(app, job)

    assert job.function.call_count == 2
