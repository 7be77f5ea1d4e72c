"""Finds terms in a text. The composer's hint follows the same rules, in the app's `terms.ts`."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

# Accents, apostrophes and invisible characters, none of which separates words.
IGNORED_PATTERN = re.compile(r"[\u0300-\u036f'’\u00ad\u200b-\u200f\u2060\ufeff]")
WORD_PATTERN = re.compile(r"[^\W_]+|[%$]")
INFLECTION = "(?:s|es|d|ed|ing)?"


def normalize_text(text: str) -> str:
    """Return the words of `text` in lower case, joined by single spaces."""
    letters = IGNORED_PATTERN.sub("", unicodedata.normalize("NFKD", text)).lower()
    return " ".join(WORD_PATTERN.findall(letters))


def find_terms(text: str, terms: Iterable[str]) -> list[str]:
    """Match whole words, ignoring case, accents, punctuation and common endings."""
    words = f" {normalize_text(text)} "
    return [term for term in terms if _compile_pattern(term).search(words)]


@lru_cache(maxsize=4096)
def _compile_pattern(term: str) -> re.Pattern[str]:
    phrase = " ?".join(map(re.escape, normalize_text(term).split()))
    return re.compile(f" {phrase}{INFLECTION} ")
