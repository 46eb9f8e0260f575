from accounts.data_policy import UserDataPolicy
from accounts.models import User
from daily.models import DailyRecord


def merge_daily_records(guest: User, account: User) -> None:
    account_dates = list(account.daily_records.values_list("date", flat=True))
    guest.daily_records.filter(date__in=account_dates).delete()
    guest.daily_records.update(user=account)


def purge_daily_records(user: User) -> None:
    user.daily_records.all().delete()


POLICY = UserDataPolicy(models=(DailyRecord,), merge=merge_daily_records, purge=purge_daily_records)
