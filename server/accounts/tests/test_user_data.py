"""Fails when a model is left out of the purge or the guest merge. See accounts/data_policy.py."""

from importlib import import_module

from django.apps import apps

from accounts.data_policy import get_policies
from accounts.tests.clients import sign_in_by_email

MODELS = apps.get_models(include_auto_created=True)


def create_rows_in_every_app(user):
    for app_name in sorted({model._meta.app_config.name for model in MODELS}):
        import_module(f"{app_name}.tests.factories").create_user_data(user)


def read_tables():
    return {model._meta.label: list(model.objects.order_by("pk").values()) for model in MODELS}


def count_rows_outside_accounts():
    tables = read_tables()
    return {label: len(tables[label]) for label in tables if not label.startswith("accounts.")}


def test_every_model_is_named_by_a_policy():
    assert {model for policy in get_policies() for model in policy.models} == set(MODELS)


def test_the_factories_create_a_row_in_every_table(email_account):
    create_rows_in_every_app(email_account)

    assert [label for label, rows in read_tables().items() if not rows] == []


def test_deletion_erases_every_row_of_the_user_and_no_other(
    email_account, account_client, other_user, django_capture_on_commit_callbacks
):
    create_rows_in_every_app(other_user)
    expected_tables = {
        label: [row for row in rows if email_account.id not in row.values()]
        for label, rows in read_tables().items()
    }
    create_rows_in_every_app(email_account)

    with django_capture_on_commit_callbacks(execute=True):
        account_client.delete("/me")

    assert read_tables() == expected_tables


def test_a_merge_keeps_every_row_of_the_guest(guest_user, api_client, email_account):
    create_rows_in_every_app(guest_user)
    expected_row_counts = count_rows_outside_accounts()

    sign_in_by_email(api_client)

    assert count_rows_outside_accounts() == expected_row_counts


def test_a_merge_leaves_the_guest_id_only_in_the_list_of_merged_ids(
    guest_user, api_client, email_account
):
    create_rows_in_every_app(guest_user)

    sign_in_by_email(api_client)

    columns = {
        f"{label}.{column}"
        for label, rows in read_tables().items()
        for row in rows
        for column, value in row.items()
        if guest_user.id.hex in str(value).replace("-", "")
    }
    assert columns == {"accounts.User.merged_user_ids"}
