"""American English readings of numbers, prices, times and dates."""

import re
from collections.abc import Callable
from typing import NamedTuple

from num2words import num2words

INTEGER = r"(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)"
NUMBER = rf"{INTEGER}(?:\.\d+)?"
SIGNED_NUMBER = rf"(?:(?<![^\s(])[-\u2212])?{NUMBER}"
MONTHS = "January|February|March|April|May|June|July|August|September|October|November|December"
AFTER_MONTH = "|".join(f"(?<={month} )" for month in MONTHS.split("|"))

CURRENCY_NAMES = {"$": "dollar", "£": "pound", "€": "euro"}
UNIT_NAMES = {
    "%": ("percent", "percent"),
    "°C": ("degree Celsius", "degrees Celsius"),
    "°F": ("degree Fahrenheit", "degrees Fahrenheit"),
    "°": ("degree", "degrees"),
    "km/h": ("kilometer per hour", "kilometers per hour"),
    "mph": ("mile per hour", "miles per hour"),
    "km": ("kilometer", "kilometers"),
    "cm": ("centimeter", "centimeters"),
    "mm": ("millimeter", "millimeters"),
    "kg": ("kilogram", "kilograms"),
    "ml": ("milliliter", "milliliters"),
}
FIXED_READINGS = {
    "1/2": "one half",
    "1/3": "one third",
    "2/3": "two thirds",
    "1/4": "one quarter",
    "3/4": "three quarters",
    "24/7": "twenty-four seven",
    "911": "nine one one",
}


class NumberRule(NamedTuple):
    pattern: re.Pattern[str]
    read_match: Callable[[re.Match[str]], str]


def spell_integer(digits: str, form: str = "cardinal") -> str:
    """Spell `digits` in a num2words `form`, without its commas and British "and"."""
    words: str = num2words(int(digits.replace(",", "")), to=form)
    return words.replace(",", "").replace(" and ", " ")


def spell_digits(digits: str) -> str:
    return " ".join(spell_integer(digit) for digit in digits if digit.isdigit())


def spell_number(number: str) -> str:
    if not number[0].isdigit():
        return f"minus {spell_number(number[1:])}"
    integer, _, fraction = number.partition(".")
    words = spell_integer(integer)
    return f"{words} point {spell_digits(fraction)}" if fraction else words


def follows_indefinite_article(match: re.Match[str]) -> bool:
    """Such an amount modifies a noun and takes a singular unit: "a five dollar bill"."""
    return re.search(r"\ban? $", match.string[: match.start()], re.IGNORECASE) is not None


def read_price(match: re.Match[str]) -> str:
    symbol, amount, scale = match.group("symbol", "amount", "scale")
    amount = amount.removesuffix(".00")
    is_singular = (amount == "1" and not scale) or follows_indefinite_article(match)
    currency = CURRENCY_NAMES[symbol] + ("" if is_singular else "s")
    return f"{spell_number(amount)}{scale or ''} {currency}"


def read_price_with_cents(match: re.Match[str]) -> str:
    symbol, amount, cents = match.group("symbol", "amount", "cents")
    singular, plural = ("penny", "pence") if symbol == "£" else ("cent", "cents")
    cents_reading = f"{spell_integer(cents)} {singular if cents == '01' else plural}"
    if amount == "0":
        return cents_reading
    currency = CURRENCY_NAMES[symbol] + ("" if amount == "1" else "s")
    return f"{spell_integer(amount)} {currency} and {cents_reading}"


def read_quantity(match: re.Match[str]) -> str:
    singular, plural = UNIT_NAMES[match["unit"]]
    is_singular = match["amount"] == "1" or follows_indefinite_article(match)
    return f"{spell_number(match['amount'])} {singular if is_singular else plural}"


def read_time(match: re.Match[str]) -> str:
    hour, minute = spell_integer(match["hour"]), spell_integer(match["minute"])
    if match["minute"] == "00":
        has_meridiem = re.match(r" ?[ap]\.?m\b", match.string[match.end() :], re.IGNORECASE)
        return hour if has_meridiem else f"{hour} o'clock"
    return f"{hour} oh {minute}" if match["minute"].startswith("0") else f"{hour} {minute}"


def read_decade(match: re.Match[str]) -> str:
    return re.sub("y$", "ie", spell_integer(match[1], "year")) + "s"


def read_ordinal(match: re.Match[str]) -> str:
    return spell_integer(match[1], "ordinal")


def read_year(match: re.Match[str]) -> str:
    return spell_integer(match[0], "year")


# The first rule that matches applies.
NUMBER_RULES = [
    NumberRule(
        re.compile(
            rf"(?P<symbol>[$£€])(?P<amount>{INTEGER})\.(?!00)(?P<cents>\d\d)\b(?! \w+illion)"
        ),
        read_price_with_cents,
    ),
    NumberRule(
        re.compile(rf"(?P<symbol>[$£€])(?P<amount>{NUMBER})(?P<scale> (?:thousand|\w+illion)\b)?"),
        read_price,
    ),
    NumberRule(
        re.compile(rf"(?P<amount>{SIGNED_NUMBER}) ?(?P<unit>{'|'.join(UNIT_NAMES)})(?!\w)"),
        read_quantity,
    ),
    NumberRule(re.compile(r"(?P<hour>\d\d?):(?P<minute>[0-5]\d)(?!\d)"), read_time),
    NumberRule(re.compile(rf"({INTEGER})(?:st|nd|rd|th)\b"), read_ordinal),
    NumberRule(re.compile(rf"(?:{AFTER_MONTH})([12]?\d|3[01])\b"), read_ordinal),
    NumberRule(re.compile(r"(\d0|\d{3}0)['\u2019]?s\b"), read_decade),
    NumberRule(
        re.compile(rf"(?:{'|'.join(FIXED_READINGS)})(?![.,/]?\d)"),
        lambda match: FIXED_READINGS[match[0]],
    ),
    # Phone numbers and codes with a leading zero.
    NumberRule(
        re.compile(r"(?:\d{3}-){1,2}\d{4}(?<!00)\b|0\d+"), lambda match: spell_digits(match[0])
    ),
    NumberRule(re.compile(r"(?:1\d|20)\d\d(?![.,]?\d)"), read_year),
    NumberRule(re.compile(SIGNED_NUMBER), lambda match: spell_number(match[0])),
]
