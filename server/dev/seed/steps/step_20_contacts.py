from datetime import date

from dev.seed.context import SeedContext
from ledgerline.modules.contacts import service as contacts

# Each contact is (name, phone, birthday).
CONTACTS_BY_OWNER: dict[str, list[tuple[str, str, date | None]]] = {
    "Alex": [
        ("Margaret Okafor", "+12125550134", date(1961, 6, 14)),
        ("Daniel Reyes", "+16465550119", date(1974, 11, 2)),
        ("Tom Becker", "+19145550121", date(1968, 3, 7)),
        ("Linda Becker", "+19145550122", date(1970, 9, 23)),
        ("Priya Nair", "+19175550163", date(1983, 1, 29)),
        ("Walter Hughes", "+12035550187", date(1952, 8, 5)),
        ("Helen Brandt", "+12125550174", date(1957, 2, 18)),
        ("José Marín", "+17185550152", date(1979, 5, 30)),
        ("Grace Lindqvist", "+12015550146", date(1964, 2, 29)),
        ("Samuel Adeyemi", "+13475550128", date(1988, 12, 11)),
        ("Ruth Feldman", "+15165550193", date(1949, 4, 21)),
        ("Kenji Watanabe", "+16465550171", date(1972, 7, 9)),
        ("Beatrice Coleman", "+19735550115", None),
        ("Victor Ionescu", "+12125550158", date(1966, 10, 16)),
    ],
    "Jordan": [
        ("Carla Mendes", "+19175550141", date(1977, 4, 3)),
        ("Howard Stein", "+12125550166", date(1955, 12, 27)),
    ],
    "Sofia": [("Amara Osei", "+16465550137", date(1985, 8, 19))],
    "Taylor": [
        ("Evelyn Shaw", "+15035550142", date(1959, 3, 25)),
        ("Martin Kowalski", "+19715550117", date(1971, 6, 8)),
    ],
    "Nina": [("Owen Gallagher", "+15415550163", date(1981, 10, 1))],
}


def seed(context: SeedContext) -> None:
    for owner_name, owner_contacts in CONTACTS_BY_OWNER.items():
        owner = context.get_user(owner_name)
        with context.begin_at(context.get_past_time(45, "10:00")) as transaction:
            for name, phone, birthday in owner_contacts:
                contact = contacts.get_or_create_contact(transaction, owner, phone)
                contacts.set_name(contact, name)
                contact.birthday = birthday
