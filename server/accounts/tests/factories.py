from accounts.services.email_codes import create_code
from accounts.tokens import issue_token


def create_user_data(user):
    issue_token(user)
    if not user.is_guest:
        user.identities.create(provider="apple", subject=user.pk.hex)
        create_code(user.email, "en")
