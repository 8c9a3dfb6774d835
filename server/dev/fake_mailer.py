from dataclasses import dataclass, field

from centroid.gateways.mailer import Mail, MailerError


@dataclass
class FakeMailer:
    """Records mail instead of sending it."""

    sent_mails: list[Mail] = field(default_factory=list)
    is_failing: bool = False

    async def send_mail(self, mail: Mail) -> None:
        await self.check_connection()
        self.sent_mails.append(mail)

    async def check_connection(self) -> None:
        if self.is_failing:
            raise MailerError("FakeMailer.is_failing is set")

    def find_sign_in_code(self, email: str) -> str | None:
        """Return the code of the latest sign-in mail to `email`."""
        for mail in reversed(self.sent_mails):
            code = mail.subject[:6]
            if mail.recipient == email.strip().lower() and code.isdigit():
                return code
        return None
