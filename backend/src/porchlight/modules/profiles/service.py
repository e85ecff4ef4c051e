from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from porchlight.core.context import Context
from porchlight.models.likes import Like, Verdict
from porchlight.models.profiles import Profile
from porchlight.modules.likes.queries import find_match_summary
from porchlight.modules.members.account import Member
from porchlight.modules.members.schemas import build_profile_card
from porchlight.modules.profiles.schemas import CommonTraits, ProfileDetail, PublicProfile
from porchlight.modules.visibility.queries import get_visible_photo_keys, get_visible_profile, has_liked
from porchlight.policies.discovery import get_common_leaning, get_common_religion
from porchlight.policies.request_limits import PROFILE_READ_QUOTAS


async def get_profile_detail(context: Context, viewer: Member, member_id: UUID) -> ProfileDetail:
    for quota in PROFILE_READ_QUOTAS:
        await context.rate_limiter.consume("profile_read", quota, viewer.id)
    now = context.now()
    own_verdict = select(Like.verdict).where(Like.from_id == viewer.id, Like.to_id == member_id).scalar_subquery()
    async with context.database.read() as session:
        profile = await get_visible_profile(session, viewer.id, member_id)
        verdict, likes_you = (await session.execute(select(own_verdict, has_liked(member_id, viewer.id)))).one()
        is_mutual = likes_you and verdict is Verdict.HOT
        match = await find_match_summary(session, viewer, member_id, now) if is_mutual else None
    return ProfileDetail(
        profile=_build_public_profile(profile, viewer, now),
        in_common=_build_common_traits(profile, viewer.profile),
        verdict=verdict,
        match=match,
        likes_you=likes_you if viewer.is_upgraded else None,
    )


def _build_public_profile(profile: Profile, viewer: Member, now: datetime) -> PublicProfile:
    return PublicProfile(
        **dict(build_profile_card(profile, viewer.profile.geohash5, now)),
        gender=profile.gender,
        religion=profile.religion,
        education=profile.education,
        hobbies=profile.hobbies,
        bio=profile.bio,
        photo_keys=get_visible_photo_keys(profile),
    )


def _build_common_traits(profile: Profile, viewer_profile: Profile) -> CommonTraits:
    return CommonTraits(
        leaning=get_common_leaning(profile.leaning, viewer_profile.leaning),
        religion=get_common_religion(profile.religion, viewer_profile.religion),
        hobbies=[hobby for hobby in profile.hobbies if hobby in viewer_profile.hobbies],
    )
