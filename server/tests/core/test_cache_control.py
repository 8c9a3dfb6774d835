async def test_response_with_notes_may_not_be_stored(client):
    response = await client.get("/saved")

    assert response.headers["Cache-Control"] == "no-store"
