import pytest
from typer.testing import CliRunner

from ledgerline.cli import create_cli
from ledgerline.core.settings import Settings, load_settings
from ledgerline.modules.accounts import service as accounts


def run_create_team(runtime, timezone="America/Chicago"):
    arguments = ["create-team", "--name", "Lakeside", "--timezone", timezone]
    arguments += ["--admin-name", "Dana Whitfield", "--admin-email", "Dana@example.com"]
    arguments += ["--business-number", "(312) 555-0100"]
    return CliRunner().invoke(create_cli(lambda: runtime, ""), arguments)


def test_create_team_creates_an_admin_with_a_business_number(runtime):
    run_create_team(runtime)

    with runtime.begin() as transaction:
        user = accounts.find_active_user_by_email(transaction, "dana@example.com")
    assert (user.role, user.business_number) == ("admin", "+13125550100")


def test_create_team_refuses_an_unknown_timezone(runtime):
    result = run_create_team(runtime, timezone="Central")

    assert "time zone" in result.output
    assert result.exit_code == 2


def test_missing_secret_key_stops_the_process_and_is_named(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(SystemExit, match="SECRET_KEY: Field required"):
        load_settings(Settings)


def test_list_setting_that_is_not_json_stops_the_process_and_is_named(monkeypatch):
    monkeypatch.setenv("CALL_COUNTRY_CODES", "1,44")

    with pytest.raises(SystemExit, match=r"call_country_codes.*must be JSON"):
        load_settings(Settings)
