from porchlight.policies.quotas import HOUR, Quota

EXPORT_QUOTA = Quota(count=20, window=HOUR)
