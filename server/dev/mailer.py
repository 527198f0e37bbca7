import json
from dataclasses import asdict

import aiofiles

from picot.mail import MailMessage
from picot.settings import Settings


class ConsoleMailer:
    """Prints each message, and keeps it in a file that all workers share."""

    def __init__(self, settings: Settings) -> None:
        self._path = settings.media_directory / "messages.jsonl"

    def reset_messages(self) -> None:
        self._path.parent.mkdir(parents=True, exist_ok=True)
        self._path.write_text("")

    async def send_message(self, message: MailMessage) -> None:
        print(f"\nMail to {message.to}: {message.subject}\n{message.text}", flush=True)
        async with aiofiles.open(self._path, "a") as file:
            await file.write(json.dumps(asdict(message)) + "\n")

    async def read_messages(self) -> list[MailMessage]:
        """Returns the newest message first."""
        async with aiofiles.open(self._path) as file:
            return [MailMessage(**json.loads(line)) for line in reversed(await file.readlines())]
