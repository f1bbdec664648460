from kairan.core.rate_limits import limiter
from kairan.core.settings import get_settings
from kairan.users.access import get_current_user


def get_user_rate_key() -> str:
    return str(get_current_user().id)


# One counter for a user's posts, comments and messages together.
limit_write_rate = limiter.shared_limit(
    lambda: get_settings().write_rate_limit,
    scope="writes",
    key_func=get_user_rate_key,
    error_message="You're sending too quickly.",
)
