"""Encrypted files in the media directory, written and read in chunks."""

import logging
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import IO

from cryptography.cobblestone import Cobblestone256Decryptor, Cobblestone256Encryptor

from kairan.attachments.errors import StorageUnavailableError
from kairan.core.encryption import derive_key
from kairan.core.settings import get_settings

CHUNK_BYTES = 256 * 1024

logger = logging.getLogger(__name__)


def generate_storage_key() -> str:
    return secrets.token_hex(16)


def get_thumbnail_key(storage_key: str) -> str:
    return f"{storage_key}.thumbnail"


def get_file_path(storage_key: str) -> Path:
    return get_settings().media_directory / storage_key[:2] / storage_key


def derive_file_key() -> bytes:
    return derive_key(get_settings().encryption_key.get_secret_value(), "files")


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("File operation in MEDIA_DIRECTORY failed: %s", error)
        raise StorageUnavailableError from error


@convert_storage_errors()
def write_file(storage_key: str, content: IO[bytes]) -> None:
    # With `storage_key` as the context, a file that is moved to another key does not decrypt.
    encryptor = Cobblestone256Encryptor(derive_file_key(), storage_key.encode())
    path = get_file_path(storage_key)
    path.parent.mkdir(parents=True, exist_ok=True)
    content.seek(0)
    with path.open("xb") as file:
        while chunk := content.read(CHUNK_BYTES):
            file.write(encryptor.update(chunk))
        file.write(encryptor.finalize())


@convert_storage_errors()
def read_file(storage_key: str) -> Iterator[bytes]:
    """Open the file at once, and return its chunks, which need no app context."""
    decryptor = Cobblestone256Decryptor(derive_file_key(), storage_key.encode())
    return decrypt_chunks(get_file_path(storage_key).open("rb"), decryptor)


def decrypt_chunks(file: IO[bytes], decryptor: Cobblestone256Decryptor) -> Iterator[bytes]:
    with file:
        while chunk := file.read(CHUNK_BYTES):
            yield decryptor.update(chunk)
    yield decryptor.finalize()


@convert_storage_errors()
def delete_files(storage_key: str) -> None:
    """Delete the file of `storage_key` and its thumbnail. Idempotent."""
    for key in (storage_key, get_thumbnail_key(storage_key)):
        get_file_path(key).unlink(missing_ok=True)
