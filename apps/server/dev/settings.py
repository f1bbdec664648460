import base64
import os
from pathlib import Path
from typing import Any

from kairan.core.database import parse_database_url
from kairan.core.settings import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"
RAISED_RATE_LIMIT = "1000000 per minute"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///kairan_dev")


def build_dev_settings(database_url: str) -> Settings:
    """Return single-process settings with public keys and raised rate limits."""
    rate_limits: dict[str, Any] = {
        name: RAISED_RATE_LIMIT for name in Settings.model_fields if "rate_limit" in name
    }
    return Settings(
        database_url=database_url,
        redis_url=None,
        secret_key="kairan-development-secret-key-000",
        encryption_key=base64.b64encode(b"kairan-development-only-key-0000"),
        media_directory=DATA_DIRECTORY / str(parse_database_url(database_url).database),
        **rate_limits,
    )
