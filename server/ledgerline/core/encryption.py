"""Keys derived from SECRET_KEY, one per purpose, and encryption of stored secrets."""

import base64
import hmac

from cryptography.fernet import Fernet

from ledgerline.core.settings import Settings


def derive_key(settings: Settings, purpose: str) -> bytes:
    return hmac.digest(settings.secret_key.get_secret_value().encode(), purpose.encode(), "sha256")


def encrypt_secret(settings: Settings, plaintext: str) -> str:
    return _create_cipher(settings).encrypt(plaintext.encode()).decode()


def decrypt_secret(settings: Settings, ciphertext: str) -> str:
    return _create_cipher(settings).decrypt(ciphertext).decode()


def _create_cipher(settings: Settings) -> Fernet:
    return Fernet(base64.urlsafe_b64encode(derive_key(settings, "stored-secrets")))
