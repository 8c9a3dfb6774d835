import sys

from structlog.testing import capture_logs

from centroid.core.logs import describe_exception


async def test_request_log_names_the_route_instead_of_the_url(client, member):
    with capture_logs() as logs:
        await client.get(f"/members/{member.id}?q=private")

    assert [(log["route"], log["status"]) for log in logs] == [("/members/{member_id}", 200)]


async def test_each_response_has_its_own_request_id(anonymous_client):
    responses = [await anonymous_client.get("/config") for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


def test_exception_is_described_without_its_message():
    try:
        raise ValueError("mina@example.org")
    except ValueError:
        [description] = describe_exception(sys.exc_info())

    assert description["type"] == "ValueError"
    assert "mina" not in str(description)
