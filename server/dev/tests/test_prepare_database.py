import pytest

from common.tests.commands import run_management_command


@pytest.mark.parametrize(
    ("variable", "url_template"),
    [("DATABASE_URL", "mysql://root@127.0.0.1:{}/aroha"), ("REDIS_URL", "redis://127.0.0.1:{}/0")],
)
def test_an_unreachable_service_is_reported_in_one_line(closed_port, variable, url_template):
    environment = {variable: url_template.format(closed_port)}

    result = run_management_command("prepare_database", **environment)

    assert result.returncode == 1
    assert [variable in line for line in result.stderr.splitlines()] == [True]
