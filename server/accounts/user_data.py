from accounts.data_policy import UserDataPolicy
from accounts.models import DeviceToken, EmailCode, ProviderIdentity, User
from accounts.services.deletion import delete_credentials


def merge_profile(guest: User, account: User) -> None:
    account.display_name = account.display_name or guest.display_name
    account.merged_user_ids = [*account.merged_user_ids, str(guest.pk)]
    account.save(update_fields=["display_name", "merged_user_ids"])


POLICY = UserDataPolicy(
    models=(User, DeviceToken, ProviderIdentity, EmailCode),
    merge=merge_profile,
    purge=delete_credentials,
)
