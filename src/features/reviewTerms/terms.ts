/** Follows the server's `flagging/matching.py`, which decides what is flagged. */

import { joinNames } from '@/lib/text';

/** Accents, apostrophes and invisible characters, none of which separates words. */
const IGNORED_PATTERN = /[\u0300-\u036f'’\u00ad\u200b-\u200f\u2060\ufeff]/g;
const WORD_PATTERN = /[\p{L}\p{N}]+|[%$]/gu;
const INFLECTION = '(?:s|es|d|ed|ing)?';

function splitWords(text: string): string[] {
  const letters = text.normalize('NFKD').replace(IGNORED_PATTERN, '').toLowerCase();
  return letters.match(WORD_PATTERN) ?? [];
}

/** Matches whole words, ignoring case, accents, punctuation and common endings. */
export function findTerms(text: string, terms: readonly string[]): string[] {
  const words = ` ${splitWords(text).join(' ')} `;
  return terms.filter((term) => {
    const phrase = splitWords(term).join(' ?').replace(/\$/g, '\\$');
    return new RegExp(` ${phrase}${INFLECTION} `).test(words);
  });
}

export function formatTerms(terms: readonly string[]): string {
  return joinNames(terms.map((term) => `“${term}”`));
}
