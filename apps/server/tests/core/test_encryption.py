import pytest
from cryptography.exceptions import InvalidTag
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from kairan.core.database import db
from kairan.core.encryption import TextCipher
from tests.support.factories import create_post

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


def test_post_text_is_not_stored_in_plaintext(store, employee):
    create_post(store, employee, title="marker", body="marker")

    title, body = db.session.execute(text("SELECT title, body FROM posts")).one()

    assert b"marker" not in title + body
