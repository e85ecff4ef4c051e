from datetime import timedelta

from porchlight.policies.quotas import HOUR, WEEK, Quota

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_UPLOAD_PIXEL_COUNT = 120_000_000
MAX_IMAGE_DIMENSION = 1600
MAX_THUMBNAIL_DIMENSION = 640

UPLOAD_QUOTA = Quota(count=120, window=HOUR)
# An onboarding draft and a queued image message hold their keys until the member returns.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=7)
# Counts stored images by upload time. Its window covers the lifetime above, so it also caps the unattached uploads.
STORAGE_QUOTA = Quota(count=500, window=WEEK)
