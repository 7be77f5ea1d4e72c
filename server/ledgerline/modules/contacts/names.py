"""Derives the name that `{first_name}` greets a client with."""

_TITLES = frozenset({"mr", "mrs", "ms", "miss", "mx", "dr", "prof", "rev", "hon", "sir"})
_SUFFIXES = frozenset(
    {"jr", "sr", "ii", "iii", "iv", "md", "phd", "dds", "esq", "cpa", "cfa", "cfp", "llc", "inc"}
)
_CONJUNCTIONS = frozenset({"and", "&"})
_SURNAME_PARTICLES = frozenset(
    {"da", "de", "del", "della", "den", "der", "di", "du", "la", "le", "los", "st", "van", "von"}
)
_ENTITY_WORDS = frozenset({"the", "family", "household", "trust", "estate", "foundation"})


def derive_first_name(name: str | None) -> str | None:
    """Return "Ruth" for "Ruth Feldman", "Dr. Ruth Feldman" and "Feldman, Ruth".

    "Mrs. Feldman", "R. Feldman" and "The Feldman Family" have no first name, so a greeting is
    blocked instead of reading "Hi Mrs.", "Hi R." or "Hi The".
    """
    parts = [part.split() for part in (name or "").split(",")]
    parts = [words for words in parts if words and _normalize_word(words[0]) not in _SUFFIXES]
    if not parts:
        return None
    is_surname_first = len(parts) > 1 and _is_surname(parts[0])
    words = parts[1] if is_surname_first else parts[0]
    if any(_normalize_word(word) in _ENTITY_WORDS for word in words):
        return None
    name_words = [word for word in words if _normalize_word(word) not in _TITLES | _CONJUNCTIONS]
    has_only_surname = not is_surname_first and len(name_words) == 1 < len(words)
    if has_only_surname or not name_words or _is_initial(name_words[0]):
        return None
    return name_words[0]


def _is_surname(words: list[str]) -> bool:
    name_words = [word for word in map(_normalize_word, words) if word not in _SUFFIXES]
    return all(word in _SURNAME_PARTICLES for word in name_words[:-1])


def _is_initial(word: str) -> bool:
    return len(word) == 2 and word.endswith(".")


def _normalize_word(word: str) -> str:
    return word.replace(".", "").lower()
