import base64
from pathlib import Path
from typing import Annotated, Literal

from flask import current_app
from limits import parse_many
from pydantic import AfterValidator, Field, HttpUrl, SecretBytes, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

ENCRYPTION_KEY_BYTES = 32


def validate_rate_limit(text: str) -> str:
    """Raise `ValueError` for a malformed `text`, which Flask-Limiter would treat as no limit."""
    parse_many(text)
    return text


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class Settings(BaseSettings):
    """Server configuration. Each field reads the environment variable of the same name."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    # Required in the environment. Only code can pass None, which runs everything in one process.
    redis_url: str | None
    secret_key: SecretStr = Field(min_length=32)
    encryption_key: SecretBytes
    media_directory: Path
    trusted_proxy_count: int = Field(default=0, ge=0)

    code_rate_limit_per_address: RateLimit = "5 per 15 minutes"
    code_rate_limit_per_ip: RateLimit = "300 per hour"
    wrong_code_rate_limit: RateLimit = "10 per 15 minutes"
    write_rate_limit: RateLimit = "300 per minute"
    upload_rate_limit: RateLimit = "60 per minute"

    @field_validator("encryption_key", mode="before")
    @classmethod
    def decode_encryption_key(cls, encoded_key: str) -> bytes:
        key = base64.b64decode(encoded_key)
        if len(key) != ENCRYPTION_KEY_BYTES:
            raise ValueError(f"must decode to {ENCRYPTION_KEY_BYTES} bytes, got {len(key)}")
        return key


class SmtpSettings(BaseSettings):
    model_config = Settings.model_config

    smtp_host: str
    smtp_port: int
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str


class PushSettings(BaseSettings):
    model_config = Settings.model_config

    push_gateway_url: HttpUrl | None = None
    push_gateway_token: SecretStr | None = None
    push_gateway_timeout_seconds: float = Field(default=5, gt=0)
    ios_bundle_identifier: str = "app.kairan.mobile"


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
