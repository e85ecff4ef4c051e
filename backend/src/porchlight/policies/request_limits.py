"""Limits that protect the server. All of them lie above what a person can do in the app."""

from porchlight.policies.quotas import MINUTE, Quota

MAX_JSON_BODY_BYTES = 64 * 1024
MAX_FRAME_BYTES = 64 * 1024
MAX_FRAMES_PER_SECOND = 100
MAX_QUEUED_EVENT_COUNT = 256
MAX_SOCKETS_PER_MEMBER = 10

MEMBER_REQUEST_QUOTA = Quota(count=1200, window=MINUTE)
