import asyncio
import smtplib
import ssl
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from centroid.core.settings import SmtpSecurity

# EmailMessage decodes RFC 2047 encoded words in header values, line breaks included.
ENCODED_WORD_START = "=?"

# In the default executor, a slow mail server would delay photo reads and DNS lookups.
_executor = ThreadPoolExecutor(max_workers=16, thread_name_prefix="smtp")


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailerError(Exception):
    """The mail server was unreachable or refused the request. The message holds no address."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None: ...

    async def check_connection(self) -> None: ...


@dataclass(frozen=True, kw_only=True)
class SmtpMailer:
    host: str
    port: int
    security: SmtpSecurity
    username: str | None
    password: str | None = field(repr=False)
    sender: str
    timeout_seconds: float = 10

    async def send_mail(self, mail: Mail) -> None:
        await asyncio.wrap_future(_executor.submit(self._send_message, self._build_message(mail)))

    async def check_connection(self) -> None:
        await asyncio.wrap_future(_executor.submit(self._send_noop))

    def _build_message(self, mail: Mail) -> EmailMessage:
        if ENCODED_WORD_START in mail.recipient:
            raise MailerError(f"recipient must not contain {ENCODED_WORD_START!r}")
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = mail.recipient
        # A subject may quote an event title, and a header cannot hold a line break.
        message["Subject"] = " ".join(mail.subject.replace(ENCODED_WORD_START, "= ?").split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.body, cte="quoted-printable")
        return message

    def _send_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            connection.send_message(message)

    def _send_noop(self) -> None:
        with self._open_connection() as connection:
            connection.noop()

    @contextmanager
    def _open_connection(self) -> Iterator[smtplib.SMTP]:
        try:
            with self._create_client() as connection:
                if self.security == "starttls":
                    connection.starttls(context=ssl.create_default_context())
                if self.username:
                    connection.login(self.username, self.password or "")
                yield connection
        except OSError as error:
            # The cause is dropped: SMTP replies quote the recipient, which must stay out of logs.
            raise MailerError(
                f"SMTP request to {self.host}:{self.port} failed with {type(error).__name__}"
            ) from None

    def _create_client(self) -> smtplib.SMTP:
        if self.security == "tls":
            return smtplib.SMTP_SSL(
                self.host,
                self.port,
                timeout=self.timeout_seconds,
                context=ssl.create_default_context(),
            )
        return smtplib.SMTP(self.host, self.port, timeout=self.timeout_seconds)
