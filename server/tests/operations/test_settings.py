import re
from pathlib import Path

from click.testing import CliRunner

from crewday.cli import cli
from crewday.core.settings import list_settings_classes

MANUAL_PATH = Path(__file__).parents[3] / "docs" / "operations.md"
# Read by uvicorn and by `crewday create-workspace`, not through a settings class.
OTHER_VARIABLES = {"FORWARDED_ALLOW_IPS", "ADMIN_PASSWORD"}


def test_manual_lists_exactly_the_settings_that_exist():
    existing = {
        f"{settings_class.model_config['env_prefix']}{name}".upper()
        for settings_class in list_settings_classes()
        for name in settings_class.model_fields
    }

    documented = set(re.findall(r"^\| `([A-Z][A-Z0-9_]+)` +\|", MANUAL_PATH.read_text(), re.MULTILINE))

    assert documented == existing | OTHER_VARIABLES


def test_command_names_an_invalid_setting_of_any_domain():
    result = CliRunner().invoke(cli, ["migrate"], env={"MAIL_PORT": "smtp"})

    assert result.exit_code == 1
    assert "MAIL_PORT" in result.output


def test_command_does_not_print_a_refused_secret():
    result = CliRunner().invoke(cli, ["migrate"], env={"SECRET_KEY": "too-short-secret"})

    assert "SECRET_KEY" in result.output
    assert "too-short-secret" not in result.output
