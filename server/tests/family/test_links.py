import pytest

from tests.api_user import ApiUser, generate_id, get_error
from tests.family.sharing import (
    create_active_link,
    create_link,
    get_family,
    post_link_action,
    request_shared_page,
)

NO_LINKS = {"members": [], "invitations": [], "owners": []}
FORBIDDEN = (403, "forbidden", None)


def test_accepted_link_is_active_for_both_parties(owner, viewer, active_link):
    assert (active_link["status"], active_link["viewerUid"]) == ("active", viewer.uid)
    assert get_family(owner) == NO_LINKS | {"members": [active_link]}
    assert get_family(viewer) == NO_LINKS | {"owners": [active_link]}


def test_accept_can_be_repeated(viewer, active_link):
    assert post_link_action(viewer, active_link, "accept").json == active_link


def test_only_the_invitee_can_accept(owner, other_user):
    link = create_link(owner, "viewer@example.com")

    assert get_error(post_link_action(owner, link, "accept")) == FORBIDDEN
    assert get_error(post_link_action(other_user, link, "accept")) == FORBIDDEN


def test_unknown_link_cannot_be_accepted(viewer):
    response = post_link_action(viewer, {"id": generate_id()}, "accept")

    assert get_error(response) == (404, "not_found", None)


def test_unrelated_user_cannot_end_a_link(other_user, active_link):
    assert get_error(other_user.delete("family", active_link)) == FORBIDDEN


def test_pending_unrelated_and_reverse_reads_are_forbidden(owner, viewer, other_user):
    create_link(owner, viewer.email)
    create_active_link(other_user, viewer)

    for reader, target in [(viewer, owner), (other_user, owner), (other_user, viewer)]:
        assert get_error(request_shared_page(reader, target)) == FORBIDDEN


@pytest.mark.parametrize("is_accepted", [False, True])
@pytest.mark.parametrize("party", ["owner", "viewer"])
def test_ended_link_gives_no_access(request, owner, viewer, party, is_accepted):
    link = create_active_link(owner, viewer) if is_accepted else create_link(owner, viewer.email)

    statuses = [request.getfixturevalue(party).delete("family", link).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert get_error(post_link_action(viewer, link, "accept")) == FORBIDDEN
    assert get_error(request_shared_page(viewer, owner)) == FORBIDDEN
    assert get_family(owner) == get_family(viewer) == NO_LINKS


def test_revoked_viewer_can_be_invited_again(owner, viewer, active_link):
    owner.delete("family", active_link)

    create_active_link(owner, viewer)

    assert request_shared_page(viewer, owner).status_code == 200


def test_deleting_all_data_keeps_the_links(owner, viewer, active_link):
    owner.client.delete("/data")

    assert get_family(viewer)["owners"] == [active_link]


def test_deleting_a_user_removes_the_links_in_both_directions(app, owner, viewer, other_user):
    create_active_link(owner, viewer)
    create_active_link(viewer, owner)
    create_link(other_user, owner.email)

    assert owner.client.delete("/account").status_code == 204

    successor = ApiUser.create(app, owner.email)
    assert [get_family(user) for user in (viewer, other_user, successor)] == [NO_LINKS] * 3
