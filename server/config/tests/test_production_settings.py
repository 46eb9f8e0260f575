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


def test_refuses_to_start_and_names_every_missing_variable():
    result = run_management_command("check", **{**ENVIRONMENT, "SECRET_KEY": "", "EMAIL_URL": ""})

    assert result.returncode == 1
    assert "Missing environment variables: SECRET_KEY, EMAIL_URL" in result.stderr
