import hmac
import os

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from flask import current_app
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

KEY_VERSION = b"\x01"
NONCE_BYTES = 12
HEADER_BYTES = len(KEY_VERSION) + NONCE_BYTES


def derive_key(master_key: bytes, purpose: str) -> bytes:
    """Derive an independent 32-byte key for `purpose` from `master_key`."""
    return HKDF(SHA256(), length=32, salt=None, info=purpose.encode()).derive(master_key)


class TextCipher:
    """AES-GCM with the stored layout: key version, nonce, ciphertext, tag."""

    def __init__(self, master_key: bytes) -> None:
        self._aes_gcm = AESGCM(derive_key(master_key, "text"))
        self._hash_key = derive_key(master_key, "lookup")

    def encrypt(self, text: str) -> bytes:
        nonce = os.urandom(NONCE_BYTES)
        return KEY_VERSION + nonce + self._aes_gcm.encrypt(nonce, text.encode(), KEY_VERSION)

    def decrypt(self, data: bytes) -> str:
        key_version, nonce, ciphertext = data[:1], data[1:HEADER_BYTES], data[HEADER_BYTES:]
        return self._aes_gcm.decrypt(nonce, ciphertext, key_version).decode()

    def compute_hash(self, text: str) -> bytes:
        """Return the keyed hash by which `text` is looked up or compared without being stored."""
        return hmac.digest(self._hash_key, text.encode(), "sha256")


def get_text_cipher() -> TextCipher:
    cipher: TextCipher = current_app.extensions["text_cipher"]
    return cipher


class EncryptedText(TypeDecorator[str]):
    """A text column that is encrypted before it reaches PostgreSQL, so SQL cannot compare it."""

    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else get_text_cipher().encrypt(value)

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else get_text_cipher().decrypt(value)
