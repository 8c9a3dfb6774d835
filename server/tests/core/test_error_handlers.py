async def test_exhausted_pool_answers_503_with_retry_after(
    anonymous_client, single_connection_database
):
    async with single_connection_database.engine.connect():
        response = await anonymous_client.get("/health")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")


async def test_exhausted_pool_recovers(anonymous_client, single_connection_database):
    async with single_connection_database.engine.connect():
        await anonymous_client.get("/health")

    response = await anonymous_client.get("/health")

    assert response.status_code == 200


async def test_unknown_route_has_the_error_shape(anonymous_client):
    response = await anonymous_client.get("/dev/members")

    assert response.json() == {"code": "not_found", "message": "Not Found", "fields": None}


async def test_unparsable_json_names_the_body(anonymous_client):
    response = await anonymous_client.post(
        "/auth/code/request", content="{", headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])
