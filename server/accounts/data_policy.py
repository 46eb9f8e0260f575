"""How the rows of each app take part in a guest merge and in a purge.

An app with models defines `POLICY` in its `user_data.py`, and `create_user_data(user)` in its
`tests/factories.py`. accounts/tests/test_user_data.py fails for a model that either omits.
"""

from collections.abc import Callable
from dataclasses import dataclass
from importlib import import_module

from django.apps import apps
from django.db.models import Model
from django.utils.module_loading import module_has_submodule

from accounts.models import User


@dataclass(frozen=True)
class UserDataPolicy:
    """Both functions run in a transaction that holds the row locks of their arguments."""

    models: tuple[type[Model], ...]
    # (guest, account): moves the guest's rows to the account. The guest is deleted afterwards.
    merge: Callable[[User, User], None]
    # (user): deletes the user's rows. The user is deleted afterwards.
    purge: Callable[[User], None]


def get_policies() -> list[UserDataPolicy]:
    return [
        import_module(f"{app.name}.user_data").POLICY
        for app in apps.get_app_configs()
        if module_has_submodule(app.module, "user_data")
    ]
