"""Counting the SQL statements of a request."""

from sqlalchemy import event

from twoshores.extensions import db


def count_statements(app, send_request):
    """Call `send_request`, which must return a successful response."""
    with app.app_context():
        engine = db.engine
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    response = send_request()
    event.remove(engine, "before_cursor_execute", record_statement)
    assert response.status_code in (200, 204)
    return len(statements)
