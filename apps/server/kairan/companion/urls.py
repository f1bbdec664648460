"""Field types for the addresses that the app opens in a browser."""

from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, HttpUrl, ValidationError

from kairan.core.schemas import RequiredText


def parse_https_url(text: str) -> str:
    """Return `text` as a browser normalizes it, so that both agree on its scheme and host."""
    try:
        url = HttpUrl(text)
    except ValidationError:
        raise ValueError("Enter a full address, such as https://example.com.") from None
    if url.scheme != "https":
        raise ValueError("Use a secure address that starts with https://.")
    if url.username or url.password:
        raise ValueError("Use an address without a user name or password.")
    return str(url)


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


HttpsUrl = Annotated[RequiredText, Field(max_length=2000), AfterValidator(parse_https_url)]
OptionalHttpsUrl = Annotated[HttpsUrl | None, BeforeValidator(convert_blank_to_none)]
