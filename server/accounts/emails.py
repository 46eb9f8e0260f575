from django.core.mail import EmailMessage

from boards.content import get_content_path, read_content
from boards.languages import DEFAULT_LANGUAGE


def build_code_email(email: str, language: str, code: str) -> EmailMessage:
    is_translated = get_content_path("email", f"{language}.json").exists()
    template = read_content("email", f"{language if is_translated else DEFAULT_LANGUAGE}.json")
    return EmailMessage(template["subject"], template["body"].replace("{code}", code), to=[email])
