"""The application factory."""

from functools import partial

from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from twoshores import health
from twoshores.auth import routes as auth_routes
from twoshores.config import Settings, build_flask_config, load_settings
from twoshores.connections import commit_read_transaction
from twoshores.deletion import routes as deletion_routes
from twoshores.errors import register_error_handlers
from twoshores.extensions import MIGRATIONS_DIRECTORY, compress, db, migrate
from twoshores.family import routes as family_routes
from twoshores.jobs import jobs_cli
from twoshores.json_provider import JsonProvider
from twoshores.ledger import routes as ledger_routes
from twoshores.mail import mail
from twoshores.openapi import complete_document
from twoshores.passkeys import routes as passkey_routes
from twoshores.pin import routes as pin_routes
from twoshores.rates import routes as rates_routes
from twoshores.rates.commands import rates_cli
from twoshores.receipts import routes as receipt_routes
from twoshores.sync import routes as sync_routes
from twoshores.sync.live import register_live_updates

BLUEPRINTS = (
    auth_routes.blueprint,
    auth_routes.public_blueprint,
    deletion_routes.blueprint,
    family_routes.blueprint,
    health.blueprint,
    ledger_routes.blueprint,
    passkey_routes.blueprint,
    passkey_routes.public_blueprint,
    pin_routes.blueprint,
    receipt_routes.blueprint,
    rates_routes.blueprint,
    sync_routes.blueprint,
)


def create_app(settings: Settings | None = None) -> APIFlask:
    """Build the application. Without `settings`, they are read from the environment."""
    settings = settings or load_settings()
    # The default documentation page loads scripts from a CDN.
    app = APIFlask(
        "twoshores",
        title="Two Shores API",
        version="1.0.0",
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]
    )
    app.json = JsonProvider(app)
    app.config.update(build_flask_config(settings))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=settings.trusted_proxy_count
    )

    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    compress.init_app(app)
    mail.init_app(app)
    register_live_updates(app, settings)

    register_error_handlers(app)
    app.spec_processor(partial(complete_document, app))
    app.after_request(add_security_headers)
    app.after_request(commit_read_transaction)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(jobs_cli)
    app.cli.add_command(rates_cli)
    return app


def add_security_headers(response: Response) -> Response:
    response.headers["Strict-Transport-Security"] = "max-age=31536000"
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
