from picot.settings import Settings
from tests.constants import WEB_APP_ORIGIN


def test_cors_origins_are_comma_separated(settings, monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://Staging.example.com/, http://localhost:8081,")

    loaded_settings = Settings(**settings.model_dump(exclude_unset=True))

    assert loaded_settings.allowed_origins == [
        WEB_APP_ORIGIN,
        "https://staging.example.com",
        "http://localhost:8081",
    ]
