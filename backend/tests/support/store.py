from datetime import datetime


async def buy_plan(member, plan="m1"):
    """Pay in the fake store and return the receipt, which the server has not seen yet."""
    return (await member.client.post("/dev/store/purchases", json={"plan": plan})).raise_for_status().json()["receipt"]


async def submit_receipt(member, receipt):
    return await member.client.post("/subscriptions", json={"receipt": receipt})


async def apply_store_action(member, action, is_server_notified=True):
    body = {"action": action, "isServerNotified": is_server_notified}
    (await member.client.post("/dev/store/actions", json=body)).raise_for_status()


async def get_entitlement(member):
    account = await member.get_me()
    return account["isUpgraded"], account["subscription"] and account["subscription"]["status"]


async def get_period_end(member):
    return datetime.fromisoformat((await member.get_me())["subscription"]["periodEnd"])
