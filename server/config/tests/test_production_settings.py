import re

from common.tests.commands import run_management_command

ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": "0123456789abcdef" * 4,
    "ALLOWED_HOSTS": "api.example.com",
}


def test_passes_the_deployment_checks():
    result = run_management_command(
        "check", "--deploy", "--tag", "security", "--fail-level", "WARNING", **ENVIRONMENT
    )

    assert (result.returncode, result.stderr) == (0, "")


def test_names_no_development_module():
    result = run_management_command("diffsettings", **ENVIRONMENT)

    assert (result.returncode, re.findall(r"'dev\b.*", result.stdout)) == (0, [])


def test_refuses_to_start_and_names_every_missing_variable():
    result = run_management_command("check", **{**ENVIRONMENT, "SECRET_KEY": "", "EMAIL_URL": ""})

    assert result.returncode == 1
    assert "Missing environment variables: SECRET_KEY, EMAIL_URL" in result.stderr


def test_accepts_a_secret_key_that_starts_with_a_dollar_sign():
    environment = {**ENVIRONMENT, "SECRET_KEY": f"${ENVIRONMENT['SECRET_KEY']}"}

    assert run_management_command("check", "--tag", "security", **environment).returncode == 0


def test_refuses_to_start_with_a_malformed_rate_limit():
    result = run_management_command("check", **ENVIRONMENT, RATE_LIMIT_READINGS="240/min")

    assert result.returncode == 1
    assert "RATE_LIMIT_READINGS=240/min must have the form" in result.stderr
