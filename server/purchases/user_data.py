from accounts.data_policy import UserDataPolicy
from accounts.models import User
from purchases.models import Purchase


def merge_purchases(guest: User, account: User) -> None:
    guest.purchases.update(user=account)


def purge_purchases(user: User) -> None:
    user.purchases.all().delete()


POLICY = UserDataPolicy(models=(Purchase,), merge=merge_purchases, purge=purge_purchases)
