from sqlalchemy import text

from twoshores.extensions import db

PREPARED_COUNT_QUERY = text("SELECT count(*) FROM pg_prepared_statements")


def count_prepared_statements(app):
    """The pool returns the connection that was used last."""
    with app.app_context():
        count = db.session.scalar(PREPARED_COUNT_QUERY)
        db.session.commit()
    return count


def test_read_request_keeps_the_prepared_statements(app, owner):
    for _ in range(10):
        owner.sync()
    previous_count = count_prepared_statements(app)

    owner.client.get("/health")

    assert count_prepared_statements(app) >= previous_count > 0
