"""Derives the name that `{first_name}` greets a client with."""

_TITLES = frozenset({"mr", "mrs", "ms", "miss", "mx", "dr", "prof", "rev", "hon", "sir"})
_SUFFIXES = frozenset(
    {"jr", "sr", "ii", "iii", "iv", "md", "phd", "dds", "esq", "cpa", "cfa", "cfp", "llc", "inc"}
)
_CONJUNCTIONS = frozenset({"and", "&"})


def derive_first_name(name: str | None) -> str | None:
    """Return "Ruth" for "Ruth Feldman", "Dr. Ruth Feldman" and "Feldman, Ruth".

    "Mrs. Feldman" has no first name, so a greeting is blocked instead of reading "Hi Mrs.".
    """
    parts = [part.split() for part in (name or "").split(",")]
    parts = [words for words in parts if words and _normalize_word(words[0]) not in _SUFFIXES]
    if not parts:
        return None
    is_surname_first = len(parts) > 1 and len(parts[0]) == 1
    words = parts[1] if is_surname_first else parts[0]
    name_words = [word for word in words if _normalize_word(word) not in _TITLES | _CONJUNCTIONS]
    has_only_surname = not is_surname_first and len(name_words) == 1 < len(words)
    return None if has_only_surname or not name_words else name_words[0]


def _normalize_word(word: str) -> str:
    return word.replace(".", "").lower()
