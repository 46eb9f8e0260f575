from contextlib import closing
from typing import Any

import MySQLdb
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from redis import RedisError

from common.redis_client import get_redis


class Command(BaseCommand):
    help = "Checks that MySQL and Redis are reachable, creates the database and migrates it."
    # Model checks connect to the database, which may not exist yet.
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        check_redis()
        create_database()
        call_command("migrate", interactive=False, verbosity=0)
        self.stdout.write(f"Database {connection.settings_dict['NAME']} is up to date.")


def create_database() -> None:
    parameters = connection.get_connection_params()
    quoted_name = connection.ops.quote_name(parameters.pop("database", ""))
    try:
        with closing(MySQLdb.connect(**parameters)) as server_connection:
            server_connection.cursor().execute(
                f"CREATE DATABASE IF NOT EXISTS {quoted_name} CHARACTER SET utf8mb4"
            )
    except MySQLdb.Error as error:
        raise CommandError(f"Cannot use MySQL; check DATABASE_URL. {error}") from error


def check_redis() -> None:
    try:
        get_redis().ping()
    except (RedisError, ValueError) as error:
        raise CommandError(f"Cannot use Redis; check REDIS_URL. {error}") from error
