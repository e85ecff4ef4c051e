from datetime import timedelta

import structlog
from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.core.receipts import StoreUnavailableError
from porchlight.models.subscriptions import Subscription
from porchlight.modules.subscriptions.service import reverify_subscription

INTERVAL = timedelta(minutes=1)
BATCH_SIZE = 1000

logger = structlog.get_logger()


async def run_job(context: Context) -> None:
    due_subscriptions = select(Subscription).where(Subscription.next_verification_at <= context.now())
    statement = due_subscriptions.order_by(Subscription.next_verification_at).limit(BATCH_SIZE)
    async with context.database.read() as session:
        subscriptions = (await session.scalars(statement)).all()
    for subscription in subscriptions:
        try:
            await reverify_subscription(context, subscription)
        except StoreUnavailableError:
            # The row stays due, so the next run asks again.
            logger.warning("store_unavailable", source=subscription.source)
