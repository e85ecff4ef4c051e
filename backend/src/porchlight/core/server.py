from typing import Any

from porchlight.policies.request_limits import MAX_FRAME_BYTES

UVICORN_OPTIONS: dict[str, Any] = {
    # The access log pairs client addresses with member ids.
    "access_log": False,
    "log_config": None,
    "server_header": False,
    "ws_max_size": MAX_FRAME_BYTES,
    # Compression costs several times the CPU and memory of the small frames that it would shrink.
    "ws_per_message_deflate": False,
    "timeout_graceful_shutdown": 10,
    # On a busy host a worker takes longer to start than the default of 5 seconds, and would be replaced in a loop.
    "timeout_worker_healthcheck": 30,
}
