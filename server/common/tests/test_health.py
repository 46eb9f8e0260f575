from common.tests.responses import get_error


def test_is_healthy_when_mysql_and_redis_respond(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


def test_is_unhealthy_while_redis_is_down(anonymous_client, redis_outage):
    assert get_error(anonymous_client.get("/health")) == (503, "service_unavailable")
