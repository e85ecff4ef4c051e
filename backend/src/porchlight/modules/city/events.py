from uuid import UUID

from porchlight.core.context import Context
from porchlight.models.city import CityPresence
from porchlight.modules.city.scenes import SceneKey, SceneUpdate


async def publish_roster_change(context: Context, key: SceneKey) -> None:
    """Make every worker reload the members of a scene before its next snapshot."""
    await context.adapters.broker.publish(key.channel, SceneUpdate(is_roster_changed=True).model_dump_json())


async def refresh_city_visibility(context: Context, user_id: UUID) -> None:
    """Apply a committed change of who may see `user_id`, such as a block, to the scene that they are in."""
    async with context.database.read() as session:
        presence = await session.get(CityPresence, user_id)
    if presence is not None:
        await publish_roster_change(context, SceneKey(presence.location, presence.instance_index))
