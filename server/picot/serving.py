"""Runs an application factory under Uvicorn."""

from argparse import ArgumentParser

import uvicorn

# A client sends only its token over the WebSocket.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def add_server_arguments(parser: ArgumentParser) -> None:
    parser.add_argument("--host", default="127.0.0.1", help="interface to bind (default: %(default)s)")
    parser.add_argument("--port", type=int, default=8000, help="port to bind (default: %(default)s)")
    parser.add_argument("--workers", type=int, default=1, help="process count (default: %(default)s)")


def run_server(factory_path: str, host: str, port: int, worker_count: int) -> None:
    uvicorn.run(
        factory_path,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        # Otherwise browsers and iOS keep responses on disk, where an account deletion does not reach them.
        headers=[("Cache-Control", "no-store")],
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # Uvicorn's access and info lines hold URLs and client addresses.
        access_log=False,
        log_level="warning",
    )
