"""Configuration from environment variables or a .env file. docs/server.md lists every value."""

from pathlib import Path
from typing import Literal

from pydantic import EmailStr, HttpUrl, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    public_url: HttpUrl
    photo_directory: Path
    requests_per_minute_per_device: PositiveInt = 600
    requests_per_minute_per_address: PositiveInt = 3000
    hourly_inquiries_per_device: PositiveInt = 40
    hourly_inquiries_per_address: PositiveInt = 400
    hourly_photos_per_device: PositiveInt = 400
    hourly_photos_per_address: PositiveInt = 2000
    hourly_crashes_per_address: PositiveInt = 120
    mail_poll_interval_seconds: PositiveFloat = 30

    @field_validator("public_url")
    @classmethod
    def reject_url_path(cls, url: HttpUrl) -> HttpUrl:
        if url.path != "/":
            raise ValueError("PUBLIC_URL must have no path, because reply links start at /reply")
        return url


class BrokerSettings(EnvironmentSettings):
    redis_url: str


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    from_address: EmailStr
