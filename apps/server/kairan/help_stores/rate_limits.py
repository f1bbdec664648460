from http import HTTPStatus

from kairan.core.rate_limits import limiter
from kairan.core.settings import get_settings
from kairan.users.rate_limits import get_user_rate_key

limit_wrong_help_codes = limiter.limit(
    lambda: get_settings().wrong_code_rate_limit,
    key_func=get_user_rate_key,
    deduct_when=lambda response: response.status_code == HTTPStatus.NOT_FOUND,
    error_message="Too many wrong help codes.",
)
