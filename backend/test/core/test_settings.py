import pytest
from pydantic import ValidationError

from topset.main import create_production_app

ENVIRONMENT = {
    "DATABASE_URL": "postgresql://localhost/topset",
    "SECRET_KEY": "k" * 32,
    "CLUB_NAME": "Harbour Gym",
    "CLUB_TIME_ZONE": "America/Los_Angeles",
    "MEDIA_DIRECTORY": "/var/lib/topset/media",
    "PUBLIC_URL": "https://club.example.com",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "club@example.com",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def test_production_reads_its_settings_from_the_environment():
    assert create_production_app().state.settings.club_name == "Harbour Gym"


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_refuses_to_start_without_a_setting(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.removeprefix("SMTP_").lower()):
        create_production_app()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite://"),
        ("SECRET_KEY", "short"),
        ("CLUB_TIME_ZONE", "Mars/Olympus"),
        ("MEDIA_DIRECTORY", ""),
        ("PUBLIC_URL", "club.example.com"),
        ("SMTP_SECURITY", "optional"),
        ("SMTP_SENDER", "club"),
    ],
)
def test_production_refuses_to_start_with_an_invalid_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.removeprefix("SMTP_").lower()):
        create_production_app()


def test_empty_optional_setting_takes_its_default(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "")

    assert create_production_app().state.settings.redis_url is None
