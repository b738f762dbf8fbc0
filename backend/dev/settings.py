import os
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import Field, HttpUrl, SecretStr

from topset.core.settings import Settings

DEFAULT_PORT = 8000


class DevSettings(Settings):
    """Local defaults for the settings that production requires. The environment still overrides them."""

    database_url: str = Field(default="postgresql://localhost/topset_dev", pattern=r"^postgresql://")
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    club_name: str = "Riverside Strength Club"
    club_time_zone: ZoneInfo = ZoneInfo("Europe/Berlin")
    media_directory: Path = Path(__file__).parent.parent / ".media"
    public_url: HttpUrl = HttpUrl(f"http://localhost:{os.environ.get('PORT', DEFAULT_PORT)}")
    # HOST=0.0.0.0 exposes the server, test logins included, to a phone on the same network.
    host: str = "127.0.0.1"
    port: int = DEFAULT_PORT
