from crewday.core.settings import get_settings
from crewday.files.settings import get_file_settings
from crewday.files.storage import get_store


async def test_health_reports_each_dependency(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"status": "ok", "database": True, "redis": True, "storage": True}


async def test_health_is_degraded_without_redis(anonymous_client, monkeypatch, tmp_path):
    monkeypatch.setattr(get_settings(), "redis_url", f"unix://{tmp_path}/missing.sock")

    response = await anonymous_client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"status": "degraded", "database": True, "redis": False, "storage": True}


async def test_health_is_degraded_without_the_files_directory(anonymous_client, monkeypatch, tmp_path):
    get_store()
    monkeypatch.setattr(get_file_settings(), "files_directory", tmp_path / "unmounted")

    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "degraded", "database": True, "redis": True, "storage": False}
