from tests.api_user import require_success


def post_invite(owner, email):
    return owner.client.post("/family/invite", json={"email": email})


def create_link(owner, email):
    return require_success(post_invite(owner, email))


def post_link_action(user, link, action):
    return user.client.post(f"/family/{link['id']}/{action}")


def create_active_link(owner, viewer):
    return require_success(post_link_action(viewer, create_link(owner, viewer.email), "accept"))


def get_family(user):
    return require_success(user.client.get("/family"))


def request_shared_page(viewer, owner, cursor=None):
    return viewer.client.get(f"/shared/{owner.uid}", query_string={"cursor": cursor})


def get_shared_page(viewer, owner, cursor=None):
    return require_success(request_shared_page(viewer, owner, cursor))


def set_pin(user):
    body = {"pinHash": "a1" * 32, "pinSalt": "b2" * 16, "pinLength": 4}
    assert user.client.put("/profile/pin", json=body).status_code == 200
