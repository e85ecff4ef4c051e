from datetime import timedelta

import structlog
from sqlalchemy import select, update

from porchlight.core.context import Context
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
        except Exception as exception:
            logger.warning("subscription_verification_failed", source=subscription.source, exc_info=exception)
            await requeue_subscription(context, subscription)


async def requeue_subscription(context: Context, subscription: Subscription) -> None:
    """Keep `subscription` due, behind the other due rows, so that rows which always fail cannot fill every batch."""
    statement = update(Subscription).where(Subscription.user_id == subscription.user_id)
    async with context.database.begin() as session:
        await session.execute(statement.values(next_verification_at=context.now()))
