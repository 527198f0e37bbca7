import re

from picot.mail import MailDeliveryError


def extract_code(text):
    return re.search(r"\b\d{8}\b", text).group()


class RecordingMailer:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def send_message(self, message):
        if not self.is_available:
            raise MailDeliveryError
        self.messages.append(message)

    def get_last_code(self):
        return extract_code(self.messages[-1].text)
