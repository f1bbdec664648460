from http import HTTPStatus

from flask import request

from kairan.auth.schemas import SendCodeRequest
from kairan.core.encryption import get_text_cipher
from kairan.core.rate_limits import limiter
from kairan.core.settings import get_settings
from kairan.core.validation import parse_request


def get_address_rate_key() -> str:
    """Hash the request's e-mail address, so that the limiter's storage holds no address."""
    email = parse_request(SendCodeRequest, request.json).email
    return get_text_cipher().compute_hash(email).hex()


limit_codes_per_address = limiter.limit(
    lambda: get_settings().code_rate_limit_per_address,
    key_func=get_address_rate_key,
    error_message="Too many codes were sent to this address.",
)

limit_codes_per_ip = limiter.limit(
    lambda: get_settings().code_rate_limit_per_ip,
    error_message="Too many codes were requested from this network.",
)

limit_wrong_invites = limiter.limit(
    lambda: get_settings().wrong_code_rate_limit,
    key_func=get_address_rate_key,
    deduct_when=lambda response: response.status_code == HTTPStatus.NOT_FOUND,
    error_message="Too many wrong invite codes.",
)
