"""Rewrites catalog text as the words to speak, and maps them back to the text.

The voice receives numbers and symbols already spelled out, so the aligner never has to guess
how the voice read them.
"""

import re
from dataclasses import dataclass

from wordstair_server.speech.number_readings import NUMBER_RULES

LETTERS = r"(?:[^\W\d_][\u0300-\u036f]*)+"
INITIALISM = r"(?:[A-Za-z]\.){2,}"
WORD_PATTERN = re.compile(rf"{INITIALISM}|{LETTERS}(?:['\u2019]{LETTERS})*")
SYMBOL_PATTERN = re.compile(r"[&+=@%]|(?<=\d)\u2013(?=[$£€\d])|#(?=\d)")
SYMBOL_READINGS = {
    "&": "and",
    "+": "plus",
    "=": "equals",
    "@": "at",
    "%": "percent",
    "\N{EN DASH}": "to",
    "#": "number",
}
# Voices would otherwise run through a dash and say "slash".
PUNCTUATION_REPLACEMENTS = str.maketrans({"\N{EM DASH}": ", ", "\N{EN DASH}": ", ", "/": " "})


@dataclass(frozen=True)
class Token:
    """`text[start_index:end_index]`, which is spoken as the one or more words in `reading`."""

    start_index: int
    end_index: int
    reading: str


def match_token(text: str, index: int) -> Token | None:
    if match := WORD_PATTERN.match(text, index):
        return Token(index, match.end(), match[0].replace("\u2019", "'"))
    if match := SYMBOL_PATTERN.match(text, index):
        return Token(index, match.end(), SYMBOL_READINGS[match[0]])
    for rule in NUMBER_RULES:
        if match := rule.pattern.match(text, index):
            return Token(index, match.end(), rule.read_match(match))
    return None


def tokenize_text(text: str) -> list[Token]:
    tokens = []
    index = 0
    while index < len(text):
        if token := match_token(text, index):
            tokens.append(token)
            index = token.end_index
        else:
            index += 1
    return tokens


def build_spoken_text(text: str) -> str:
    """Replace each token by its reading. Punctuation stays, because it controls intonation."""
    parts: list[str] = []
    previous_end_index = 0
    for token in tokenize_text(text):
        parts += [text[previous_end_index : token.start_index] or " ", token.reading]
        previous_end_index = token.end_index
    parts.append(text[previous_end_index:])
    return "".join(parts).translate(PUNCTUATION_REPLACEMENTS).strip()
