"""Normalization, generation and formatting of text."""

import re
import secrets
import unicodedata

# Omits the look-alike characters 0, O, 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8

# Whitespace, zero-width characters, dashes, and U+30FC, which a Japanese keyboard types for "-".
CODE_SEPARATORS = re.compile(r"[\s\u200b-\u200f\ufeff\-\u2010-\u2015\u2212\u30fc]")


def fold_text(text: str) -> str:
    """Return `text` without differences of character width, composition and letter case."""
    return unicodedata.normalize("NFKC", text).casefold()


def normalize_code(code: str) -> str:
    return CODE_SEPARATORS.sub("", fold_text(code)).upper()


def generate_code() -> str:
    """Return a random code for an invite or a help store."""
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def format_minutes(minute_count: float) -> str:
    return "a minute" if minute_count == 1 else f"{minute_count:g} minutes"
