from uuid import uuid4


async def send_gift(sender, recipient, catalog_code="rose", client_id=None):
    body = {"clientId": client_id or str(uuid4()), "toId": recipient.user_id, "catalogCode": catalog_code}
    return await sender.client.post("/gifts", json=body)
