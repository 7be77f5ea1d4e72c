from datetime import date

import pytest

from ledgerline.modules.contact_imports import cells
from ledgerline.modules.contact_imports.cells import DateOrder, InvalidCellError
from ledgerline.modules.contact_imports.parsing import parse_rows, suggest_mapping
from ledgerline.modules.contact_imports.table import InvalidFileError, read_table

TODAY = date(2027, 1, 13)
CLEAN_FILE = """First Name,Last Name,Mobile Phone,Birthday
José,Marín,(718) 555-0152,1958-03-07
Zoë,O’Brien,212.555.0134,1961-06-14
"""
EXPECTED_CONTACTS = [
    ("José Marín", "José", "+17185550152", date(1958, 3, 7)),
    ("Zoë O’Brien", "Zoë", "+12125550134", date(1961, 6, 14)),
]


def parse_file(content):
    table = read_table(content.encode() if isinstance(content, str) else content)
    return parse_rows(table, suggest_mapping(table), DateOrder.MONTH_FIRST, TODAY)


def read_contacts(content):
    return [(row.name, row.first_name, row.phone, row.birthday) for row in parse_file(content)]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "utf-16-be", "cp1252"])
def test_encoding_gives_the_clean_result(encoding):
    assert read_contacts(CLEAN_FILE.encode(encoding)) == EXPECTED_CONTACTS


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN_FILE.replace("\n", "\r\n"), id="crlf"),
        pytest.param(CLEAN_FILE.replace("\n", "\r"), id="cr"),
        pytest.param(CLEAN_FILE.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_FILE.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_FILE.replace(",", " , "), id="padding"),
        pytest.param(CLEAN_FILE.replace("\n", "\n\n,,,\n"), id="empty rows"),
        pytest.param(CLEAN_FILE.replace("\n", ",,\n"), id="empty columns"),
        pytest.param(f"Clients, by name\nExported 1/13/2027\n\n{CLEAN_FILE}", id="title"),
        pytest.param(f"Harbor Point,212-555-0100\n{CLEAN_FILE}", id="title with a phone number"),
        pytest.param(CLEAN_FILE.replace("José", "Jo\0sé\u200b"), id="hidden characters"),
        pytest.param(CLEAN_FILE + CLEAN_FILE.splitlines()[0], id="repeated header"),
    ],
)
def test_layout_gives_the_clean_result(content):
    assert read_contacts(content) == EXPECTED_CONTACTS


@pytest.mark.parametrize(
    "header",
    [
        "FirstName,LastName,Cell,DOB",
        "FIRST NAME,LAST NAME,PHONE,BIRTHDATE",
        "first_name,surname,Phone 1 - Value,Date of Birth (MM/DD/YYYY)",
        "Client First Name,Client Last Name,Reach at,Born",
    ],
)
def test_header_spelling_gives_the_clean_result(header):
    _, rows = CLEAN_FILE.split("\n", 1)

    assert read_contacts(f"{header}\n{rows}") == EXPECTED_CONTACTS


def test_mobile_column_wins_over_other_phone_columns():
    [row] = parse_file("Home Phone,Phone,Cell\n2125550101,2125550102,2125550103")

    assert row.phone == "+12125550103"


@pytest.mark.parametrize("header", ["Phone", "Home Phone"])
def test_phone_column_wins_over_a_client_number(header):
    [row] = parse_file(f"Client Number,{header}\n7045550881,2125550102")

    assert row.phone == "+12125550102"


@pytest.mark.parametrize(
    "header", ["Do Not Text", "Do Not Call/Text", "Opt Out of SMS", "Texting Opt-Out", "No Texts"]
)
def test_do_not_text_column_is_recognized(header):
    [row] = parse_file(f"Phone,{header}\n2125550134,Yes")

    assert row.opted_out


def test_file_without_a_header_keeps_its_first_row():
    rows = parse_file("Ruth,5165550193\nTom,9145550121,Westchester")

    assert [row.phone for row in rows] == ["+15165550193", "+19145550121"]


def test_row_number_counts_titles_and_empty_rows():
    [row] = parse_file("Clients\n\nName,Phone\n\nRuth,5165550193")

    assert row.row_number == 5


@pytest.mark.parametrize(
    "cell",
    [
        "1958-03-07",
        "1958/3/7",
        "19580307",
        "1958-03-07T00:00:00Z",
        "3/7/1958",
        "3/7/58",
        "03-07-1958",
        "3/7/1958 12:00:00 AM",
        "March 7, 1958",
        "Friday, March 7th, 1958",
        "7-Mar-58",
    ],
)
def test_date_format_is_read(cell):
    assert cells.parse_date(cell, DateOrder.MONTH_FIRST, TODAY) == date(1958, 3, 7)


@pytest.mark.parametrize(("cell", "expected_year"), [("1/12/27", 2027), ("1/14/27", 1927)])
def test_two_digit_year_is_the_latest_past_one(cell, expected_year):
    assert cells.parse_date(cell, DateOrder.MONTH_FIRST, TODAY).year == expected_year


@pytest.mark.parametrize(
    "cell", ["0001-01-01T00:00:00", "1/1/0001", "1900-01-01", "1/1/1900 12:00:00 AM", "0000-00-00"]
)
def test_databases_default_date_is_empty(cell):
    assert cells.parse_date(cell, DateOrder.MONTH_FIRST, TODAY) is None


@pytest.mark.parametrize(
    "cell",
    ["3/7", "7-Mar", "March 1958", "2/30/1960", "3/7/0058", "21251", "soon", f"Mar {'9' * 30}h"],
)
def test_incomplete_or_impossible_date_is_refused(cell):
    with pytest.raises(InvalidCellError):
        cells.parse_date(cell, DateOrder.MONTH_FIRST, TODAY)


@pytest.mark.parametrize(
    ("date_cells", "expected_order"),
    [
        (["3/7/1958", "12/25/1960"], DateOrder.MONTH_FIRST),
        (["3/7/1958", "25.12.1960"], DateOrder.DAY_FIRST),
        (["3/7/1958", "1960-12-25"], None),
        (["12/25/1960", "25/12/1960"], None),
    ],
)
def test_date_order_is_inferred_only_when_the_file_proves_it(date_cells, expected_order):
    assert cells.infer_date_order(date_cells) == expected_order


@pytest.mark.parametrize("cell", ["2125550134.0", "'+12125550134", '="2125550134"'])
def test_spreadsheet_notation_of_a_number_is_read(cell):
    assert cells.parse_phone(cell) == "+12125550134"


@pytest.mark.parametrize(
    ("line", "expected_problem"),
    [
        ("Ruth,,", "It has no phone number."),
        ("Ruth,555-0193,", "“555-0193” isn’t a complete phone number."),
        ("Ruth,5.16556E+09,", "lost digits in the spreadsheet"),
        ("Ruth,5165550193,4/31/49", "“4/31/49” isn’t a full date"),
        ("Ruth,5165550193,18009", "Format the column as dates"),
        ("Feldman, Ruth,5165550193,4/21/49", "stray comma"),
        (f"{'R' * 121},5165550193,", "over 120 characters"),
    ],
)
def test_rejected_row_names_its_cause(line, expected_problem):
    [row] = parse_file(f"Name,Phone,DOB\n{line}")

    assert expected_problem in row.problem


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "empty"),
        (b"PK\x03\x04\x14\x00\x06\x00\x08\x00\x00\x00\x81\x8d\xff", "isn’t a CSV file"),
        ("Name,Phone", "no rows"),
        ('Name,Phone\n"Ruth,5165550193\nTom,9145550121', "Row 2 has an unmatched quote"),
        ("Name,Phone\n" + "Ruth,5165550193\n" * 20_001, "over 20,000 rows"),
    ],
    ids=["empty", "workbook", "header only", "unmatched quote", "too many rows"],
)
def test_unreadable_file_is_refused_with_its_cause(content, expected_message):
    with pytest.raises(InvalidFileError) as error_info:
        parse_file(content)

    assert expected_message in error_info.value.message
