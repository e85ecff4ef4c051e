import io

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (80, 60), "red")).save(output, image_format, **options)
    return output.getvalue()


async def upload_image(member, data=None):
    return await member.client.post("/media", files={"file": ("photo.jpg", data or encode_image(), "image/jpeg")})


async def create_upload(member):
    """Upload a small image and return its key."""
    return (await upload_image(member)).raise_for_status().json()["key"]


async def get_media_status(viewer, key):
    return (await viewer.client.get(f"/media/{key}")).status_code


async def send_image(sender, recipient):
    key = await create_upload(sender)
    await sender.send_message(recipient, "", kind="image", mediaKey=key)
    return key
