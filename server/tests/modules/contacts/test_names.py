import pytest

from ledgerline.modules.contacts.names import derive_first_name


@pytest.mark.parametrize(
    ("name", "expected_first_name"),
    [
        ("Ruth Feldman", "Ruth"),
        ("Ruth", "Ruth"),
        ("Dr. Ruth Feldman", "Ruth"),
        ("Feldman, Ruth A.", "Ruth"),
        ("Tom Becker, Jr.", "Tom"),
        ("Becker Jr., Tom", "Tom"),
        ("Mr. and Mrs. Becker", None),
        ("Mrs. Feldman", None),
        ("De Luca, Maria", "Maria"),
        ("van der Berg, Anna", "Anna"),
        ("Ruth Feldman, Trustee", "Ruth"),
        ("R. Feldman", None),
        ("The Feldman Family", None),
        ("Feldman Family Trust", None),
        (None, None),
    ],
)
def test_first_name_is_derived_from_the_name(name, expected_first_name):
    assert derive_first_name(name) == expected_first_name
