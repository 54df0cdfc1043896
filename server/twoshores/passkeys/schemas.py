"""The JSON forms of WebAuthn, limited to the fields that react-native-passkey always sends."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from twoshores.schemas import ApiSchema, Timestamp

Base64Url = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]*={0,2}$")]


class RelyingParty(ApiSchema):
    id: str
    name: str


class PasskeyUser(ApiSchema):
    id: Base64Url
    name: str
    display_name: str


class CredentialParameters(ApiSchema):
    type: Literal["public-key"]
    alg: int


class CredentialDescriptor(ApiSchema):
    type: Literal["public-key"]
    id: Base64Url


class AuthenticatorSelection(ApiSchema):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyCreationOptions(ApiSchema):
    challenge: Base64Url
    rp: RelyingParty
    user: PasskeyUser
    pub_key_cred_params: list[CredentialParameters]
    timeout: int
    exclude_credentials: list[CredentialDescriptor]
    authenticator_selection: AuthenticatorSelection
    attestation: Literal["none"]


class PasskeyRequestOptions(ApiSchema):
    challenge: Base64Url
    rp_id: str
    timeout: int
    user_verification: Literal["required"]


class AuthenticatorResponse(ApiSchema):
    client_data_json: Base64Url = Field(alias="clientDataJSON")


class AttestationResponse(AuthenticatorResponse):
    attestation_object: Base64Url


class AssertionResponse(AuthenticatorResponse):
    authenticator_data: Base64Url
    signature: Base64Url
    user_handle: Base64Url | None = None


class PasskeyRegistration(ApiSchema):
    id: Base64Url
    response: AttestationResponse


class PasskeyAssertion(ApiSchema):
    id: Base64Url
    response: AssertionResponse


class Passkey(ApiSchema):
    id: UUID
    device_name: str
    """The device name of the session that added the passkey."""
    created_at: Timestamp
    last_used_at: Timestamp | None


class PasskeyList(ApiSchema):
    passkeys: list[Passkey]
