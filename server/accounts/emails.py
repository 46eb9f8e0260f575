from django.core.mail import EmailMessage

from boards.content import read_content


class EmailDeliveryError(Exception):
    """Replaces an SMTP error, whose message can contain the recipient's address."""


def build_code_email(email: str, language: str, code: str) -> EmailMessage:
    template = read_content("email", f"{language}.json")
    return EmailMessage(template["subject"], template["body"].replace("{code}", code), to=[email])


def send_email(message: EmailMessage) -> None:
    try:
        message.send()
    except (OSError, ValueError) as error:  # SMTPException is an OSError.
        smtp_code = getattr(error, "smtp_code", None)
        raise EmailDeliveryError(f"error={type(error).__name__} smtp_code={smtp_code}") from None
