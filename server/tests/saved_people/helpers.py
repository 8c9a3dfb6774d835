async def list_entries(client):
    return (await client.get("/saved")).json()["items"]


async def list_notes(client):
    return [entry["note"] for entry in await list_entries(client)]
