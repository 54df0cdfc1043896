"""A software authenticator that makes real ES256 signatures."""

import json
import os
from hashlib import sha256

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

from tests.api_user import require_success

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    """Like react-native-passkey, it omits `rawId` and `type`."""

    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = os.urandom(16)
        self.rp_id = "localhost"
        self.origin = "https://localhost"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = None

    def create_registration(self, options):
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        data = (
            self.build_authenticator_data(self.flags | HAS_CREDENTIAL_DATA)
            + bytes(16)
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + cbor2.dumps(cose_key)
        )
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def create_assertion(self, options):
        data = self.build_authenticator_data(self.flags)
        client_data = self.build_client_data("webauthn.get", options)
        signed_data = data + sha256(client_data).digest()
        assertion = self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )
        assertion["response"]["userHandle"] = self.user_handle
        return assertion

    def build_authenticator_data(self, flags):
        return sha256(self.rp_id.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def build_client_data(self, ceremony, options):
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def build_credential(self, **fields):
        response = {name: bytes_to_base64url(value) for name, value in fields.items()}
        return {"id": bytes_to_base64url(self.credential_id), "response": response}


def fetch_creation_options(user):
    return require_success(user.client.post("/passkeys/options"))


def fetch_request_options(client):
    return require_success(client.post("/auth/passkey-options"))


def post_passkey(user, authenticator):
    registration = authenticator.create_registration(fetch_creation_options(user))
    return user.client.post("/passkeys", json=registration)


def post_assertion(client, assertion):
    body = {"passkey": assertion, "deviceName": "iPhone", "appName": "Two Shores"}
    return client.post("/auth/verify", json=body)


def sign_in(client, authenticator):
    return post_assertion(client, authenticator.create_assertion(fetch_request_options(client)))
