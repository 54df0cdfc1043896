from datetime import timedelta

import pytest
from sqlalchemy import func, select

from twoshores.auth.models import ClientRequest, EmailCode, Session
from twoshores.extensions import db
from twoshores.jobs import CLEANUP_JOB, run_job
from twoshores.passkeys.models import PasskeyChallenge


def count_rows(app, model):
    with app.app_context():
        return db.session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize(
    ("model", "retention_period", "row_count"),
    [
        (PasskeyChallenge, timedelta(minutes=5), 1),
        (ClientRequest, timedelta(hours=1), 2),
        (EmailCode, timedelta(days=1), 1),
        (Session, timedelta(days=180), 1),
    ],
)
@pytest.mark.parametrize("is_expired", [False, True])
def test_rows_are_deleted_after_their_retention_period(
    app, client, owner, advance_time, model, retention_period, row_count, is_expired
):
    client.post("/auth/email-code", json={"email": owner.email})
    client.post("/auth/passkey-options")
    advance_time(retention_period + timedelta(minutes=1 if is_expired else -1))

    run_job(app, CLEANUP_JOB)

    assert count_rows(app, model) == (0 if is_expired else row_count)
