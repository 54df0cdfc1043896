import subprocess
from uuid import uuid4

import pytest

from dev.database import create_database, drop_database
from dev.settings import build_settings
from tests.api_user import ApiUser
from twoshores import create_app


@pytest.fixture
def restore_dump(database_url, owner, tmp_path):
    """A function that restores a dump of the database, and returns `owner` on the copy."""
    name = f"twoshores_test_{uuid4().hex}"
    restored_url, dump_path = create_database(name), tmp_path / "backup.dump"

    def dump_and_restore():
        subprocess.run(["pg_dump", "--format=custom", "-f", dump_path, database_url], check=True)
        subprocess.run(["pg_restore", "--no-owner", "-d", restored_url, dump_path], check=True)
        return ApiUser(
            create_app(build_settings(restored_url)), owner.uid, owner.email, owner.token
        )

    yield dump_and_restore
    drop_database(name)


@pytest.mark.parametrize("later_names", [[], ["After the restore"]])
def test_cursor_from_after_the_dump_restarts_the_download(owner, restore_dump, later_names):
    owner.create_account(name="Before the dump")
    restored_owner = restore_dump()
    owner.create_account(name="Lost")
    cursor = owner.sync()["nextCursor"]
    for name in later_names:
        restored_owner.create_account(name=name)

    page = restored_owner.sync(cursor)

    assert page["isCursorUnknown"] is True
    assert [row["name"] for row in page["accounts"]] == ["Before the dump", *later_names]


def test_cursor_from_before_the_dump_continues(owner, restore_dump):
    cursor = owner.sync()["nextCursor"]
    account = owner.create_account()

    page = restore_dump().sync(cursor)

    assert (page["isCursorUnknown"], page["profile"], page["accounts"]) == (False, None, [account])
