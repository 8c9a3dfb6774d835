from centroid.core.body_limit import MAX_JSON_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


def create_endless_body(sent_chunks):
    async def generate_chunks():
        while True:
            sent_chunks.append(b" " * 1024)
            yield sent_chunks[-1]

    return generate_chunks()


async def test_body_declared_too_large_is_refused_unread(anonymous_client):
    sent_chunks = []
    headers = JSON_HEADERS | {"Content-Length": str(MAX_JSON_BYTES + 1)}

    response = await anonymous_client.post(
        "/auth/code/request", content=create_endless_body(sent_chunks), headers=headers
    )

    assert (response.status_code, sent_chunks) == (413, [])


async def test_streamed_body_is_refused_at_the_limit(anonymous_client):
    sent_chunks = []

    response = await anonymous_client.post(
        "/auth/code/request", content=create_endless_body(sent_chunks), headers=JSON_HEADERS
    )

    assert (response.status_code, len(sent_chunks)) == (413, 65)
