"""Signs ID tokens with a local key, and serves that key in place of Google's certificates."""

import io
import json
import time

import jwt
import requests
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

CLIENT_ID = "centroid.apps.googleusercontent.com"
KEY_ID = "test-key"


def generate_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


SIGNING_KEY = generate_key()


def sign_id_token(key=SIGNING_KEY, expires_in_seconds=3600, **claims):
    expires_at = int(time.time()) + expires_in_seconds
    defaults = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": "1234567890",
        "email": "mina@gmail.com",
        "email_verified": True,
        "iat": expires_at - 3600,
        "exp": expires_at,
    }
    return jwt.encode(defaults | claims, key, "RS256", headers={"kid": KEY_ID})


class CertificateAdapter(requests.adapters.HTTPAdapter):
    """Answers every request in process, without a connection."""

    status_code = 200

    def create_session(self):
        session = requests.Session()
        session.mount("https://", self)
        return session

    def send(self, request, **options):
        pem = SIGNING_KEY.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        response = requests.Response()
        response.status_code = self.status_code
        response.raw = io.BytesIO(json.dumps({KEY_ID: pem.decode()}).encode())
        return response
