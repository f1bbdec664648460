import pytest
from cryptography.exceptions import InvalidTag
from hypothesis import given, settings
from hypothesis import strategies as st

from kairan.core.encryption import TextCipher

CIPHER = TextCipher(bytes(32))


@settings(derandomize=True, deadline=None)
@given(st.text())
def test_decryption_restores_any_text(plaintext):
    assert CIPHER.decrypt(CIPHER.encrypt(plaintext)) == plaintext


def test_equal_texts_have_different_ciphertexts():
    assert CIPHER.encrypt("stock count") != CIPHER.encrypt("stock count")


def test_another_key_cannot_decrypt():
    with pytest.raises(InvalidTag):
        TextCipher(b"1" * 32).decrypt(CIPHER.encrypt("stock count"))
