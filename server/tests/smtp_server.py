"""A real SMTP server on the loopback interface."""

from contextlib import contextmanager
from email import message_from_bytes, policy
from types import SimpleNamespace

from aiosmtpd.controller import Controller

from dev.processes import LOOPBACK_HOST, STARTUP_TIMEOUT_SECONDS, find_free_port

SENDER = "Picot <no-reply@example.com>"


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def record_message(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@contextmanager
def run_smtp_server(**options):
    """Yields the handler and the port. `options` go to aiosmtpd."""
    handler = RecordingHandler()
    controller = Controller(
        SimpleNamespace(handle_DATA=handler.record_message),
        LOOPBACK_HOST,
        find_free_port(),
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield handler, controller.port
    finally:
        controller.stop()
