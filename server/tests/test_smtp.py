import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from dev.processes import LOOPBACK_HOST, find_free_port
from picot.mail import MailDeliveryError, MailMessage, SmtpMailer
from picot.settings import SmtpSettings
from tests.constants import EMAIL
from tests.smtp_server import SENDER, run_smtp_server

MESSAGE = MailMessage(to=EMAIL, subject="Subject", text="Гердан <b>📿</b>")


async def send_message(port, security="none", **overrides):
    settings = SmtpSettings(
        smtp_host=LOOPBACK_HOST, smtp_port=port, smtp_security=security, smtp_sender=SENDER, **overrides
    )
    await SmtpMailer(settings).send_message(MESSAGE)


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate authority this process trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    return context


async def test_message_arrives_as_plain_text():
    with run_smtp_server() as (handler, port):
        await send_message(port)

    [received] = handler.messages
    assert (received["From"], received["To"], received["Subject"]) == (SENDER, EMAIL, MESSAGE.subject)
    assert (received.get_content_type(), received.get_content().strip()) == ("text/plain", MESSAGE.text)


async def test_mailer_authenticates_after_starttls(tls_context):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"picot", b"secret"), handled=False)

    options = {"tls_context": tls_context, "auth_required": True, "authenticator": check_credentials}
    with run_smtp_server(**options) as (handler, port):
        await send_message(port, "starttls", smtp_username="picot", smtp_password="secret")

    assert len(handler.messages) == 1


async def test_mailer_supports_implicit_tls(tls_context):
    with run_smtp_server(ssl_context=tls_context) as (handler, port):
        await send_message(port, "tls")

    assert len(handler.messages) == 1


async def test_server_without_starttls_is_a_delivery_error():
    with run_smtp_server() as (_handler, port), pytest.raises(MailDeliveryError):
        await send_message(port, "starttls")


async def test_rejected_message_is_a_delivery_error():
    with run_smtp_server() as (handler, port):
        handler.reply = "451 Try again later"

        with pytest.raises(MailDeliveryError):
            await send_message(port)


async def test_unreachable_server_is_a_delivery_error():
    with pytest.raises(MailDeliveryError):
        await send_message(find_free_port())
