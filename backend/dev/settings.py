from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import Field, SecretStr

from topset.core.settings import Settings


class DevSettings(Settings):
    """Local defaults for the settings that production requires. The environment still overrides them."""

    database_url: str = Field(default="postgresql://localhost/topset_dev", pattern=r"^postgresql://")
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    club_name: str = "Riverside Strength Club"
    club_time_zone: ZoneInfo = ZoneInfo("Europe/Berlin")
    media_directory: Path = Path(__file__).parent.parent / ".media"
    # HOST=0.0.0.0 exposes the server, test logins included, to a phone on the same network.
    host: str = "127.0.0.1"
    port: int = 8000
