from tests.images.helpers import create_jpeg


def list_names(members):
    return [member["name"] for member in members]


async def upload_profile_photo(client, content=None):
    return await client.put("/me/photo", files={"file": ("me.jpg", content or create_jpeg())})
