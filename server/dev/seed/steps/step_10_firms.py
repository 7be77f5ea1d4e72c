from dev.seed.context import SeedContext
from dev.seed.firms import connect_archiver
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Presence, Role
from ledgerline.modules.accounts.schemas import NewUser

# Each member is (name, role, business number, presence).
FIRMS = {
    ("Harbor Point Wealth", "America/New_York"): [
        ("Alex Morgan", Role.ADMIN, "+12125550100", Presence.AVAILABLE),
        ("Jordan Park", Role.MEMBER, "+12125550101", Presence.AVAILABLE),
        ("Sofia Alvarez", Role.ADMIN, "+12125550102", Presence.BUSY),
        ("Marcus Chen", Role.MEMBER, "+12125550103", Presence.AWAY),
        ("Renee Dubois", Role.MEMBER, "+12125550104", Presence.AVAILABLE),
    ],
    ("Cascade Ridge Advisors", "America/Los_Angeles"): [
        ("Taylor Brooks", Role.ADMIN, "+15035550100", Presence.AVAILABLE),
        ("Nina Petrov", Role.MEMBER, "+15035550101", Presence.AVAILABLE),
    ],
}


def seed(context: SeedContext) -> None:
    for index, ((firm_name, timezone), members) in enumerate(FIRMS.items()):
        with context.begin_at(context.get_past_time(60 - index, "09:00")) as transaction:
            team = accounts.create_team(transaction, name=firm_name, timezone=timezone)
            connect_archiver(transaction, team)
            for name, role, business_number, presence in members:
                first_name = name.split()[0].lower()
                new_user = NewUser(
                    name=name,
                    email=f"{first_name}@example.com",
                    role=role,
                    business_number=business_number,
                )
                user = accounts.create_user(transaction, team, new_user)
                user.chosen_presence = presence
                user.booking_link = f"https://meet.example.com/{first_name}"
