"""The development entry: prepares the database, seeds the test logins and serves with stand-ins."""

import asyncio
import sys
from argparse import ArgumentParser

import asyncpg
from sqlalchemy import make_url

from dev.database import drop_database, prepare_database
from dev.mailer import ConsoleMailer
from dev.seed import EMAIL_BY_PLAN, PASSWORD, seed_users
from dev.settings import DevSettings
from picot.serving import add_server_arguments, run_server
from picot.settings import exit_on_invalid_settings


def main() -> None:
    parser = ArgumentParser(prog="python -m dev", description=__doc__)
    add_server_arguments(parser)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    arguments = parser.parse_args()
    with exit_on_invalid_settings():
        settings = DevSettings()

    try:
        if arguments.reset:
            drop_database(settings.database_url)
        prepare_database(settings.database_url)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)}: start it, or set DATABASE_URL to "
            f"postgresql://user:password@host:port/database ({error!r})."
        )
    asyncio.run(seed_users(settings.database_url))
    ConsoleMailer(settings).reset_messages()

    print(f"Picot API: http://{arguments.host}:{arguments.port}")
    print(f"Test logins: {', '.join(EMAIL_BY_PLAN.values())} (password {PASSWORD})", flush=True)
    run_server("dev.app:create_dev_app", arguments.host, arguments.port, arguments.workers)


if __name__ == "__main__":
    main()
