from fastapi import Response


class JpegResponse(Response):
    media_type = "image/jpeg"
