from porchlight.core.schemas import ApiModel


class PrivacyUpdate(ApiModel):
    hide_visits: bool
    hide_profile: bool
