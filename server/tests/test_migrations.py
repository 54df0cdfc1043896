from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import CheckConstraint, inspect

from twoshores.extensions import Base, db


def test_migrations_build_the_schema_of_the_models(app):
    with app.app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Base.metadata) == []


def test_migrations_build_the_check_constraints_of_the_models(app):
    """Alembic's comparison leaves check constraints out."""
    tables = Base.metadata.sorted_tables
    with app.app_context():
        inspector = inspect(db.session.connection())
        names = {
            row["name"] for table in tables for row in inspector.get_check_constraints(table.name)
        }

    assert names == {
        constraint.name
        for table in tables
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }
