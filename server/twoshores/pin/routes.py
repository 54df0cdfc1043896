from twoshores.auth.guard import create_protected_blueprint, get_current_session, get_current_uid
from twoshores.ledger import models
from twoshores.ledger.schemas import Profile
from twoshores.pin import schemas, service

blueprint = create_protected_blueprint("pin")


@blueprint.put("/profile/pin")
@blueprint.input(schemas.PinInput, arg_name="body")
@blueprint.output(Profile)
def put_pin(body: schemas.PinInput) -> models.Profile:
    """Set or change the PIN."""
    return service.set_pin(get_current_uid(), body)


@blueprint.post("/profile/pin/remove")
@blueprint.input(schemas.PinRemoval, arg_name="body")
@blueprint.output(Profile)
def post_pin_removal(body: schemas.PinRemoval) -> models.Profile:
    """Remove the PIN. Private accounts become ordinary, unshared ones."""
    return service.remove_pin(get_current_uid(), body.current_pin_hash)


@blueprint.post("/profile/pin/reset")
@blueprint.input(schemas.NewPin, arg_name="body")
@blueprint.output(Profile)
def post_pin_reset(body: schemas.NewPin) -> models.Profile:
    """Replace a forgotten PIN, within 5 minutes of signing in. The owner gets an e-mail."""
    return service.reset_pin(get_current_session(), body)
