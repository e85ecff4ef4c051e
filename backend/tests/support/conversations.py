from tests.support.responses import get_items


async def get_only_conversation(member):
    [conversation] = get_items(await member.client.get("/conversations"))
    return conversation


async def list_bodies(member, conversation_id):
    return [item["body"] for item in get_items(await member.client.get(f"/conversations/{conversation_id}/messages"))]
