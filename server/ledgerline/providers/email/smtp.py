from email.message import EmailMessage
from email.utils import formatdate, make_msgid

from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from ledgerline.providers.smtp import SmtpSecurity, SmtpServer, connect_smtp, create_tls_context


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: SmtpSecurity = SmtpSecurity.STARTTLS
    username: str | None = None
    password: SecretStr | None = None
    from_address: str


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        password = settings.password.get_secret_value() if settings.password else None
        self._from_address = settings.from_address
        self._server = SmtpServer(
            settings.host, settings.port, settings.security, settings.username, password
        )

    def send_email(self, *, to: str, subject: str, text: str) -> None:
        message = EmailMessage()
        message["From"] = self._from_address
        message["To"] = to
        message["Subject"] = subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._from_address.rpartition("@")[2])
        message.set_content(text)
        with connect_smtp(self._server, create_tls_context(self._server.host)) as connection:
            connection.send_message(message)
