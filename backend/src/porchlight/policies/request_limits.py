"""Limits that protect the server. All of them lie above what a person can do in the app."""

from porchlight.policies.quotas import DAY, MINUTE, Quota

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_FRAME_BYTES = 64 * 1024
MAX_FRAMES_PER_SECOND = 100
MAX_QUEUED_EVENT_COUNT = 256
MAX_SOCKETS_PER_MEMBER = 10

MEMBER_REQUEST_QUOTA = Quota(count=1200, window=MINUTE)
# These bound how many profiles one account can copy. Discover and Swipe, the lists of strangers, share the first.
SEARCH_PAGE_QUOTAS = (Quota(count=60, window=MINUTE), Quota(count=1000, window=DAY))
PROFILE_READ_QUOTAS = (Quota(count=120, window=MINUTE), Quota(count=2000, window=DAY))
SOCKET_AUTH_TIMEOUT_SECONDS = 10
# The app sends `ping` well within this time.
SOCKET_IDLE_TIMEOUT_SECONDS = 120
