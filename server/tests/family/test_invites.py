from datetime import timedelta

import pytest

from tests.api_user import ApiUser, get_error
from tests.concurrency import run_concurrently
from tests.family.sharing import create_link, get_family, post_invite, post_link_action


def test_invite_creates_a_pending_link_to_the_normalized_address(owner):
    link = create_link(owner, " Viewer@Example.com ")

    assert link == {
        "id": link["id"],
        "ownerUid": owner.uid,
        "ownerEmail": "owner@example.com",
        "viewerUid": None,
        "inviteEmail": "viewer@example.com",
        "status": "pending",
        "createdAt": link["createdAt"],
    }


def test_mail_names_the_owner_in_its_body_only(owner, mailbox):
    create_link(owner, "viewer@example.com")

    (message,) = mailbox.messages
    assert message.recipient == "viewer@example.com"
    assert message.subject == "You're invited to view shared accounts in Two Shores"
    assert message.body.startswith("owner@example.com has invited you")
    assert "Sign in with this address: viewer@example.com" in message.body


def test_newcomer_finds_the_invitation_after_signing_up(app, owner):
    link = create_link(owner, "newcomer@example.com")

    newcomer = ApiUser.create(app, "newcomer@example.com")

    assert get_family(newcomer) == {"members": [], "invitations": [link], "owners": []}


def test_second_invite_resends_the_pending_link(owner, mailbox):
    links = [create_link(owner, "viewer@example.com") for _ in range(2)]

    assert get_family(owner)["members"] == [links[0]] == [links[1]]
    assert len(mailbox.messages) == 2


@pytest.mark.parametrize(
    ("email", "expected"),
    [
        ("OWNER@example.com", (422, "invite_to_self", "email")),
        ("viewer@example.com", (409, "invite_not_pending", None)),
        ("viewer", (422, "invalid_input", "email")),
        ("a@example.com\r\nBcc: b@example.com", (422, "invalid_input", "email")),
    ],
)
def test_unusable_address_is_refused(owner, active_link, email, expected):
    assert get_error(post_invite(owner, email)) == expected


def test_only_the_owner_can_resend(owner, viewer):
    link = create_link(owner, viewer.email)

    assert get_error(post_link_action(viewer, link, "resend")) == (403, "forbidden", None)


def test_resends_and_revoked_links_count_towards_20_mails_a_day(owner, advance_time):
    link = create_link(owner, "viewer@example.com")
    statuses = [post_link_action(owner, link, "resend").status_code for _ in range(20)]
    owner.delete("family", link)

    refused = post_invite(owner, "second@example.com")
    advance_time(timedelta(days=1))
    accepted = post_invite(owner, "third@example.com")

    assert statuses == [200] * 19 + [429]
    assert get_error(refused) == (429, "rate_limited", None)
    assert get_family(owner)["members"] == [accepted.json]


def test_owner_has_at_most_20_open_links(owner, advance_time):
    links = [create_link(owner, f"viewer{index}@example.com") for index in range(20)]
    advance_time(timedelta(days=1))

    refused = post_invite(owner, "extra@example.com")
    owner.delete("family", links[0])
    accepted = post_invite(owner, "extra@example.com")

    assert get_error(refused) == (409, "viewer_limit_reached", None)
    assert accepted.status_code == 200


def test_concurrent_invites_create_one_link(owner):
    links = run_concurrently([lambda: create_link(owner, "viewer@example.com")] * 4)

    assert get_family(owner)["members"] * 4 == links


def test_failed_delivery_changes_no_link_and_uses_no_quota(owner, mailbox):
    link = create_link(owner, "viewer@example.com")
    mailbox.is_refusing = True

    responses = [post_invite(owner, "second@example.com") for _ in range(20)]
    responses.append(post_link_action(owner, link, "resend"))

    assert {get_error(response) for response in responses} == {(503, "mail_unavailable", None)}
    assert get_family(owner)["members"] == [link]
