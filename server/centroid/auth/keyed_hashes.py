import hmac

from centroid.core.settings import Settings


def compute_keyed_hash(settings: Settings, address: str) -> str:
    """Return a digest that identifies an email or IP address without revealing it."""
    key = settings.secret_key.get_secret_value().encode()
    # The prefix separates these digests from token signatures, which use the same key.
    return hmac.digest(key, f"address:{address}".encode(), "sha256").hex()
