"""Inviting a viewer by e-mail."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from twoshores.auth.rate_limits import RateLimit, enforce_rate_limit
from twoshores.auth.users import lock_user
from twoshores.errors import ApiError, ConflictError, ErrorCode, ForbiddenError, InvalidFieldError
from twoshores.extensions import db
from twoshores.family.links import get_locked_link
from twoshores.family.models import FamilyLink, InviteMail
from twoshores.family.signals import notify_parties
from twoshores.mail import send_mail

MAX_VIEWER_COUNT = 20
INVITE_LIMIT = RateLimit(20, timedelta(days=1))

SUBJECT = "You're invited to view shared accounts in Two Shores"
BODY = """\
{owner_email} has invited you to view the accounts they share in Two Shores, a personal finance app.

To see them:

1. Open Two Shores on your phone. Install it first if you don't have it.
2. Sign in with this address: {invite_email}
   We'll e-mail you a code. There is no password to create.
3. Go to the Shared tab and tap Accept.

You don't need to add accounts of your own. You can look at what is shared but can't change it, \
and they see nothing of yours.

If you don't know this person, ignore this e-mail.
"""


def invite_viewer(owner_uid: UUID, email: str) -> FamilyLink:
    """Create a pending link and send its invitation. A pending link to `email` is sent again."""
    owner = lock_user(owner_uid)
    if email == owner.email:
        raise InvalidFieldError("email", "email is the caller's address", ErrorCode.INVITE_TO_SELF)
    open_links = db.session.scalars(
        select(FamilyLink).where(FamilyLink.owner_uid == owner_uid, FamilyLink.status != "revoked")
    ).all()
    if link := next((link for link in open_links if link.invite_email == email), None):
        send_invitation(link)
        return link
    if len(open_links) >= MAX_VIEWER_COUNT:
        message = f"The limit is {MAX_VIEWER_COUNT} pending and active links"
        raise ConflictError(ErrorCode.VIEWER_LIMIT_REACHED, message)

    link = FamilyLink(owner=owner, invite_email=email)
    db.session.add(link)
    db.session.flush()
    send_invitation(link, is_new_link=True)
    notify_parties(link)
    return link


def resend_invitation(owner_uid: UUID, link_id: UUID) -> FamilyLink:
    link = get_locked_link(owner_uid, link_id)
    if link.owner_uid != owner_uid:
        raise ForbiddenError(f"Only the owner of link {link_id} can resend it")
    send_invitation(link)
    return link


def send_invitation(link: FamilyLink, *, is_new_link: bool = False) -> None:
    """Commit, then send. A failed delivery uses no quota, and leaves no new link."""
    if link.status != "pending":
        message = f"The link's status is {link.status}, expected pending"
        raise ConflictError(ErrorCode.INVITE_NOT_PENDING, message)
    enforce_rate_limit(INVITE_LIMIT, InviteMail.sent_at, InviteMail.owner_uid == link.owner_uid)
    invite_mail = InviteMail(owner_uid=link.owner_uid)
    db.session.add(invite_mail)
    body = BODY.format(owner_email=link.owner_email, invite_email=link.invite_email)
    db.session.commit()

    try:
        send_mail(link.invite_email, SUBJECT, body)
    except ApiError:
        db.session.execute(delete(InviteMail).filter_by(id=invite_mail.id))
        if is_new_link:
            db.session.execute(delete(FamilyLink).filter_by(id=link.id, status="pending"))
        db.session.commit()
        raise
