"""The development server: python -m dev --help"""

from gevent import monkey

# psycopg and the standard library choose their blocking calls when they are imported.
monkey.patch_all()

from dev.server import run_server  # noqa: E402

run_server(prog_name="python -m dev")
