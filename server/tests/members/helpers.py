from tests.images.helpers import create_jpeg


def list_names(members):
    return [member["name"] for member in members]


async def upload_profile_photo(client, content=None):
    return await client.put("/me/photo", files={"file": ("me.jpg", content or create_jpeg())})


def list_photo_files(context):
    return sorted(path for path in context.settings.photo_directory.rglob("*") if path.is_file())
