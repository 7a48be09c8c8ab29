"""Approximate ARPAbet pronunciations for words outside the aligner's dictionary.

They only locate a word between its neighbors. The voice never uses them.
"""

from collections.abc import Callable

MIN_DICTIONARY_PREFIX_LENGTH = 4
MAX_ACRONYM_LENGTH = 5

GRAPHEME_PHONES = {
    "tion": "SH AH N", "sion": "ZH AH N", "ous": "AH S", "igh": "AY",
    "ai": "EY", "au": "AO", "ay": "EY", "ch": "CH", "ck": "K", "ea": "IY", "ee": "IY",
    "er": "ER", "ng": "NG", "oa": "OW", "oi": "OY", "oo": "UW", "ou": "AW", "ph": "F",
    "qu": "K W", "sh": "SH", "th": "TH", "ur": "ER",
    "a": "AE", "b": "B", "c": "K", "d": "D", "e": "EH", "f": "F", "g": "G", "h": "HH", "i": "IH",
    "j": "JH", "k": "K", "l": "L", "m": "M", "n": "N", "o": "OW", "p": "P", "q": "K", "r": "R",
    "s": "S", "t": "T", "u": "AH", "v": "V", "w": "W", "x": "K S", "y": "IY", "z": "Z",
}  # fmt: skip

DictionaryLookup = Callable[[str], str | None]


def transcribe_letters(letters: str, look_up_word: DictionaryLookup) -> list[str]:
    """Transcribe the longest prefix that is a grapheme or a dictionary word, then the rest."""
    for length in range(len(letters), 0, -1):
        prefix = letters[:length]
        phones = GRAPHEME_PHONES.get(prefix)
        if phones is None and length >= MIN_DICTIONARY_PREFIX_LENGTH:
            phones = look_up_word(prefix)
        if phones is not None:
            # A doubled letter is one sound.
            suffix = letters[length:].removeprefix(prefix[-1])
            return [phones, *transcribe_letters(suffix, look_up_word)]
    return []


def guess_pronunciations(word: str, look_up_word: DictionaryLookup) -> list[str]:
    """Return the lowercase ASCII `word` read as a word and, if it is short, letter by letter."""
    letters = word.replace("'", "")
    pronunciations = [" ".join(transcribe_letters(letters, look_up_word))]
    if len(letters) <= MAX_ACRONYM_LENGTH:
        # The dictionary lists the name of a letter under "a.", "b." and so on.
        letter_names = (look_up_word(f"{letter}.") for letter in letters)
        pronunciations.append(" ".join(filter(None, letter_names)))
    return pronunciations
