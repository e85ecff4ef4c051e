"""Limits that protect the server. All of them lie above what a person can do in the app."""

from porchlight.policies.quotas import DAY, MINUTE, Quota

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_FRAME_BYTES = 64 * 1024
MAX_FRAMES_PER_SECOND = 100
MAX_QUEUED_EVENT_COUNT = 256
MAX_SOCKETS_PER_MEMBER = 10

MEMBER_REQUEST_QUOTA = Quota(count=1200, window=MINUTE)
# Pages of Discover and Swipe, the only lists of strangers. It bounds how many profiles one account can copy.
SEARCH_QUOTA = Quota(count=1000, window=DAY)
SOCKET_AUTH_TIMEOUT_SECONDS = 10
# The app sends `ping` well within this time.
SOCKET_IDLE_TIMEOUT_SECONDS = 120
