"""Converts a search request to the parameters of the search statement. Each optional parameter has one condition."""

from datetime import datetime

from sqlalchemy import ColumnElement, bindparam, cast

from porchlight.core.errors import FieldError, InvalidRequestError
from porchlight.models.profiles import Profile
from porchlight.modules.discover.schemas import SearchRequest
from porchlight.modules.members.account import Member
from porchlight.policies.discovery import RECENT_ACTIVITY_WINDOW, get_latest_birth_date
from porchlight.policies.distance import BAND_RADIUS_KM
from porchlight.policies.messaging import NEW_ACCOUNT_DURATION
from porchlight.policies.search_area import get_cell_groups

# As literals, so that the planner sees a rare hobby and reads `ix_profiles_hobbies` instead of every rank.
_HOBBIES = bindparam("hobbies", type_=Profile.hobbies.type, literal_execute=True)

FILTER_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "born_until": Profile.birth_date <= bindparam("born_until"),
    "born_after": Profile.birth_date > bindparam("born_after"),
    "leanings": Profile.leaning.in_(bindparam("leanings")),
    "religions": Profile.religion.in_(bindparam("religions")),
    "educations": Profile.education.in_(bindparam("educations")),
    "hobbies": Profile.hobbies.overlap(cast(_HOBBIES, Profile.hobbies.type)),
    "active_after": Profile.last_active_at > bindparam("active_after"),
    "created_after": Profile.created_at > bindparam("created_after"),
}


def build_parameters(viewer: Member, request: SearchRequest, now: datetime) -> dict[str, object]:
    today = now.date()
    optional_parameters = {
        "born_until": request.min_age and get_latest_birth_date(request.min_age, today),
        "born_after": request.max_age and get_latest_birth_date(request.max_age + 1, today),
        "leanings": sorted(request.leanings or []),
        "religions": sorted(request.religions or []),
        "educations": sorted(request.educations or []),
        "hobbies": sorted(request.hobbies or []),
        "active_after": request.is_recently_active and now - RECENT_ACTIVITY_WINDOW,
        "created_after": request.is_new_member and now - NEW_ACCOUNT_DURATION,
    }
    parameters: dict[str, object] = {
        "now": now,
        "viewer_id": viewer.id,
        "viewer_gender": viewer.profile.gender,
        "genders": sorted(request.genders or viewer.profile.seeking),
        **{name: value for name, value in optional_parameters.items() if value},
    }
    if request.distance_band in BAND_RADIUS_KM:
        if viewer.profile.geohash5 is None:
            raise InvalidRequestError(FieldError(field="distanceBand", reason="requires the viewer's geohash5"))
        groups = get_cell_groups(viewer.profile.geohash5, BAND_RADIUS_KM[request.distance_band])
        parameters.update(
            first_cells=[group.first_cell for group in groups],
            last_cells=[group.last_cell for group in groups],
            cell_masks=[group.mask for group in groups],
        )
    return parameters
