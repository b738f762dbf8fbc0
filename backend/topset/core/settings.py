from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql://", repr=False)


class Settings(DatabaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    secret_key: SecretStr = Field(min_length=32)
    club_name: str = Field(min_length=1)
    club_time_zone: ZoneInfo
    media_directory: Path
    # The address at which phones and browsers reach this server; the base of links in mail.
    public_url: HttpUrl
    # Required with more than one worker, so that socket events reach the clients of the others.
    redis_url: str | None = Field(default=None, pattern=r"^rediss?://", repr=False)
    bcrypt_rounds: int = Field(default=12, ge=4, le=20)

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path
