import pytest

from ledgerline.modules.accounts.schemas import get_timezone_names
from tests.support.accounts import get_json
from tests.support.calls import CELL_NUMBER, set_cell_number

BOOKING_LINK = "https://book.example.com/alex"


def update_profile(member, **fields):
    return get_json(member.patch("/me", json=fields))


def test_omitted_field_is_unchanged(advisor):
    update_profile(advisor, bookingLink=BOOKING_LINK)

    assert update_profile(advisor, name="Alexandra Morgan")["bookingLink"] == BOOKING_LINK


def test_null_clears_the_booking_link(advisor):
    update_profile(advisor, bookingLink=BOOKING_LINK)

    assert update_profile(advisor, bookingLink=None)["bookingLink"] is None


@pytest.mark.parametrize(
    "link",
    [
        "book.example.com",
        "ftp://book.example.com",
        "https://",
        "https:book.example.com",
        "https://book.example.com/alex morgan",
        "https://book.exam\nple.com",
    ],
)
def test_booking_link_that_a_client_could_not_open_is_refused(advisor, link):
    assert advisor.patch("/me", json={"bookingLink": link}).status_code == 422


def test_on_call_presence_cannot_be_chosen(advisor):
    assert advisor.patch("/me", json={"chosenPresence": "on_call"}).status_code == 422


def test_unknown_timezone_is_refused(advisor):
    assert advisor.patch("/me", json={"timezone": "Eastern"}).status_code == 422


def test_each_listed_timezone_is_valid(advisor):
    assert set() < set(get_json(advisor.get("/timezones"))) <= get_timezone_names()


def test_teammates_do_not_receive_the_cell_number(advisor, teammate):
    set_cell_number(advisor)

    update_profile(advisor, chosenPresence="busy")

    assert CELL_NUMBER not in f"{teammate.list_all('/teammates')}{teammate.list_events()}"
