from typing import Annotated

from pydantic import Field

from twoshores.schemas import ApiSchema

EncodedBytes = Annotated[str, Field(pattern=r"^[!-~]{1,255}$")]


class NewPin(ApiSchema):
    pin_hash: EncodedBytes
    pin_salt: EncodedBytes
    pin_length: Annotated[int, Field(strict=True, ge=4, le=6)]


class PinInput(NewPin):
    current_pin_hash: EncodedBytes | None = None
    """Required if the profile has a PIN."""


class PinRemoval(ApiSchema):
    current_pin_hash: EncodedBytes
