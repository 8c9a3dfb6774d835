"""An SMTP server on a free loopback port that records what it receives."""

import asyncio
import base64
import ssl
from datetime import UTC, datetime, timedelta
from email import message_from_bytes, policy
from ipaddress import ip_address

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

HOST = "127.0.0.1"


def write_self_signed_certificate(path):
    """Write a certificate for HOST, followed by its private key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Test SMTP")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(
            name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1)
        )
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_pem = key.private_bytes(
        pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    path.write_bytes(certificate.public_bytes(pem) + key_pem)


class SmtpListener:
    """Listens inside `async with`. `security` takes the same values as SmtpMailer's."""

    def __init__(self, security="none", certificate_path=None):
        self.security = security
        self.messages = []
        self.recipients = []
        self.logins = []
        self.is_refusing_recipients = False
        self._tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
        if certificate_path:
            self._tls_context.load_cert_chain(certificate_path)

    async def __aenter__(self):
        tls_context = self._tls_context if self.security == "tls" else None
        self._server = await asyncio.start_server(self._serve_client, HOST, 0, ssl=tls_context)
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    async def __aexit__(self, *exception_details):
        self._server.close()

    async def _serve_client(self, reader, writer):
        writer.write(b"220 ready\r\n")
        try:
            while line := await reader.readline():
                await self._handle_command(line.decode().strip(), reader, writer)
        except OSError:
            pass  # The client rejected the certificate or dropped the connection.
        finally:
            writer.close()

    async def _handle_command(self, line, reader, writer):
        command, _, argument = line.partition(" ")
        match command.upper():
            case "EHLO":
                starttls = b"250-STARTTLS\r\n" if self.security == "starttls" else b""
                writer.write(b"250-localhost\r\n" + starttls + b"250 AUTH PLAIN\r\n")
            case "STARTTLS":
                writer.write(b"220 ready\r\n")
                await writer.start_tls(self._tls_context)
            case "AUTH":
                _, username, password = base64.b64decode(argument.split()[1]).decode().split("\0")
                self.logins.append((username, password))
                writer.write(b"235 ok\r\n")
            case "RCPT" if self.is_refusing_recipients:
                writer.write(f"550 unknown {argument}\r\n".encode())
            case "RCPT":
                self.recipients.append(argument.partition("<")[2].removesuffix(">"))
                writer.write(b"250 ok\r\n")
            case "DATA":
                writer.write(b"354 continue\r\n")
                content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(message_from_bytes(content, policy=policy.default))
                writer.write(b"250 ok\r\n")
            case "QUIT":
                writer.write(b"221 closing\r\n")
            case _:
                writer.write(b"250 ok\r\n")
