import asyncio
import socket
from dataclasses import replace

import pytest

from centroid.gateways.mailer import Mail, MailerError, SmtpMailer
from tests.gateways.smtp_listener import HOST, SmtpListener, write_self_signed_certificate

MAIL = Mail(recipient="mina@example.com", subject="Café 🎉", body="Olá, José")
# The most threads that asyncio's default executor has on any machine.
DEFAULT_THREAD_LIMIT = 32


def count_finished_tasks(tasks):
    return sum(task.done() for task in tasks)


def create_mailer(port, **options):
    defaults = {"security": "none", "username": None, "password": None}
    return SmtpMailer(host=HOST, port=port, sender="centroid@example.com", **defaults | options)


@pytest.fixture
def certificate_path(tmp_path):
    path = tmp_path / "certificate.pem"
    write_self_signed_certificate(path)
    return path


@pytest.fixture
async def listener():
    async with SmtpListener() as listener:
        yield listener


async def test_mail_arrives_with_its_text_intact(listener):
    await create_mailer(listener.port).send_mail(MAIL)

    [message] = listener.messages
    assert (message["From"], message["To"]) == ("centroid@example.com", "mina@example.com")
    assert (message["Subject"], message.get_content()) == ("Café 🎉", "Olá, José\r\n")


@pytest.mark.parametrize(
    "subject", ["Moved\r\nBcc: other@example.com", "=?utf-8?q?Moved=0D=0ABcc:_other@example.com?="]
)
async def test_subject_cannot_add_a_header(listener, subject):
    await create_mailer(listener.port).send_mail(replace(MAIL, subject=subject))

    [message] = listener.messages
    assert (message["Bcc"], listener.recipients) == (None, ["mina@example.com"])


async def test_recipient_with_an_encoded_word_is_refused(listener):
    mail = replace(MAIL, recipient="=?utf-8?q?other?=@example.com")

    with pytest.raises(MailerError, match="recipient"):
        await create_mailer(listener.port).send_mail(mail)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mailer_logs_in_over_tls(security, certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))

    async with SmtpListener(security, certificate_path) as listener:
        mailer = create_mailer(listener.port, security=security, username="app", password="secret")
        await mailer.send_mail(MAIL)

    assert (listener.logins, listener.recipients) == ([("app", "secret")], ["mina@example.com"])


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_untrusted_certificate_is_refused(security, certificate_path):
    async with SmtpListener(security, certificate_path) as listener:
        with pytest.raises(MailerError, match="SSLCertVerificationError"):
            await create_mailer(listener.port, security=security).send_mail(MAIL)


async def test_starttls_does_not_fall_back_to_plain_text(listener):
    with pytest.raises(MailerError, match="SMTPNotSupportedError"):
        await create_mailer(listener.port, security="starttls").send_mail(MAIL)


async def test_refusal_does_not_quote_the_recipient(listener):
    listener.is_refusing_recipients = True

    with pytest.raises(MailerError) as error:
        await create_mailer(listener.port).send_mail(MAIL)

    assert MAIL.recipient not in str(error.value)


async def test_unresponsive_server_times_out():
    with socket.create_server((HOST, 0)) as server:
        mailer = create_mailer(server.getsockname()[1], timeout_seconds=0.05)

        with pytest.raises(MailerError):
            await mailer.send_mail(MAIL)


async def test_unresponsive_server_does_not_delay_other_threaded_work():
    with socket.create_server((HOST, 0)) as server:
        mailer = create_mailer(server.getsockname()[1])
        sends = [asyncio.create_task(mailer.send_mail(MAIL)) for _ in range(DEFAULT_THREAD_LIMIT)]

        finished_count = await asyncio.create_task(asyncio.to_thread(count_finished_tasks, sends))

    await asyncio.gather(*sends, return_exceptions=True)
    assert finished_count == 0


async def test_connection_check_logs_in_and_sends_nothing(listener):
    await create_mailer(listener.port, username="app", password="secret").check_connection()

    assert (listener.logins, listener.messages) == ([("app", "secret")], [])
