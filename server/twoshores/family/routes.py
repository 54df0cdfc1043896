from http import HTTPStatus
from uuid import UUID

from flask import Response

from twoshores.auth.guard import create_protected_blueprint, get_current_uid
from twoshores.family import models, schemas
from twoshores.family.invites import invite_viewer, resend_invitation
from twoshores.family.links import accept_link, end_link, list_links
from twoshores.family.shared_pages import read_shared_page
from twoshores.json_provider import render_page

blueprint = create_protected_blueprint("family")


@blueprint.get("/family")
@blueprint.output(schemas.Family)
def get_family() -> schemas.Family:
    """List the caller's pending and active links."""
    return list_links(get_current_uid())


@blueprint.post("/family/invite")
@blueprint.input(schemas.InviteInput, arg_name="body")
@blueprint.output(schemas.FamilyLink)
def post_invite(body: schemas.InviteInput) -> models.FamilyLink:
    """Invite a viewer by e-mail."""
    return invite_viewer(get_current_uid(), body.email)


@blueprint.post("/family/<uuid:id>/resend")
@blueprint.output(schemas.FamilyLink)
def post_resend(id: UUID) -> models.FamilyLink:
    """Send a pending invitation again."""
    return resend_invitation(get_current_uid(), id)


@blueprint.post("/family/<uuid:id>/accept")
@blueprint.output(schemas.FamilyLink)
def post_accept(id: UUID) -> models.FamilyLink:
    """Accept an invitation to the caller's address."""
    return accept_link(get_current_uid(), id)


@blueprint.delete("/family/<uuid:id>")
@blueprint.output({}, status_code=HTTPStatus.NO_CONTENT.value)
def remove_link(id: UUID) -> None:
    """End a link: the owner revokes it, and the invitee declines or leaves."""
    end_link(get_current_uid(), id)


@blueprint.get("/shared/<uuid:ownerUid>")
@blueprint.input(schemas.SharedQuery, location="query", arg_name="query")
@blueprint.output(schemas.SharedPage)
def get_shared(ownerUid: UUID, query: schemas.SharedQuery) -> Response:  # noqa: N803
    """Download an owner's shared accounts and their transactions.

    `cursor` is the `nextCursor` of the previous page. Omit it for the first page. The event
    `sharedChanged` follows any change, and calls for a new download from the first page.
    """
    return render_page(read_shared_page(get_current_uid(), ownerUid, query.cursor))
