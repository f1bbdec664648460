import secrets

from kairan.api_keys.models import ApiKey
from kairan.api_keys.queries import list_api_keys
from kairan.api_keys.schemas import CreatedApiKey
from kairan.core.database import db
from kairan.core.encryption import get_text_cipher
from kairan.core.errors import InvalidFieldError
from kairan.users.access import require_hq_admin
from kairan.users.models import User

MAX_API_KEY_COUNT = 20
SECRET_PREFIX = "kairan_"
SECRET_BYTES = 24
SECRET_SUFFIX_LENGTH = 4


def create_api_key(user: User, name: str) -> CreatedApiKey:
    require_hq_admin(user)
    if len(list_api_keys(user.org_id)) >= MAX_API_KEY_COUNT:
        message = f"You can have at most {MAX_API_KEY_COUNT} keys. Revoke one first."
        raise InvalidFieldError(None, message)

    secret = SECRET_PREFIX + secrets.token_hex(SECRET_BYTES)
    api_key = ApiKey(
        org_id=user.org_id,
        name=name,
        secret_hash=get_text_cipher().compute_hash(secret),
        secret_suffix=secret[-SECRET_SUFFIX_LENGTH:],
    )
    db.session.add(api_key)
    db.session.commit()
    return CreatedApiKey(id=api_key.id, name=name, secret=secret)


def revoke_api_key(api_key: ApiKey) -> None:
    db.session.delete(api_key)
    db.session.commit()
