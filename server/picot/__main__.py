"""Operator commands: `python -m picot serve` and `python -m picot set-plan`."""

import asyncio
import sys
from argparse import ArgumentParser
from datetime import UTC, date, datetime, time

from picot.accounts.service import find_user
from picot.billing.plans import Plan
from picot.database import open_standalone_session
from picot.production import ProductionSettings
from picot.schemas import normalize_email
from picot.serving import add_server_arguments, run_server
from picot.settings import DatabaseSettings, exit_on_invalid_settings


def parse_expiry(text: str) -> datetime:
    return datetime.combine(date.fromisoformat(text), time(23, 59, 59), UTC)


def build_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m picot")
    commands = parser.add_subparsers(dest="command", required=True)
    add_server_arguments(commands.add_parser("serve", help="run the API server"))
    plan_parser = commands.add_parser("set-plan", help="set the plan of an existing account")
    plan_parser.add_argument("email", type=normalize_email)
    plan_parser.add_argument("plan", type=str.lower, choices=[plan.value for plan in Plan])
    plan_parser.add_argument(
        "--expires",
        type=parse_expiry,
        metavar="YYYY-MM-DD",
        help="last day of the plan, in UTC (default: no expiry)",
    )
    return parser


async def set_plan(email: str, plan: Plan, expires_at: datetime | None) -> None:
    async with open_standalone_session(DatabaseSettings().database_url) as session:
        user = await find_user(session, email)
        if user is None:
            sys.exit(f"No account has the address {email}.")
        user.plan = plan
        user.plan_expires_at = expires_at
    print(f"{email}: plan {plan}, expires {expires_at or 'never'}")


def main() -> None:
    arguments = build_parser().parse_args()
    with exit_on_invalid_settings():
        if arguments.command == "serve":
            # Validates the environment once, before any worker starts.
            ProductionSettings()
            run_server(
                "picot.production:create_production_app", arguments.host, arguments.port, arguments.workers
            )
        else:
            asyncio.run(set_plan(arguments.email, Plan(arguments.plan), arguments.expires))


if __name__ == "__main__":
    main()
