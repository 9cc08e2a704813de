import pytest
import time_machine

from crewday.assistant.settings import get_assistant_settings
from tests.assistant.model_server import serve_scripted_model
from tests.assistant.phrase_sets import NOW


@pytest.fixture(autouse=True)
def clock():
    """Every test starts on Tuesday 4 May 2027 at 10:00 UTC."""
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture
async def model_server(monkeypatch):
    async with serve_scripted_model() as server:
        monkeypatch.setattr(get_assistant_settings(), "assistant_model_url", server.url)
        yield server
