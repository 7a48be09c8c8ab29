import pytest

from wordstair_server.speech.spoken_text import build_spoken_text, tokenize_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We sold 1,250 books.", "We sold one thousand two hundred fifty books."),
        ("Count 1, 2,3.", "Count one, two,three."),
        ("It weighs 0.75 kg.", "It weighs zero point seven five kilograms."),
        ("It costs $5.", "It costs five dollars."),
        ("It costs $1.00.", "It costs one dollar."),
        ("$12.50", "twelve dollars and fifty cents"),
        ("$1.01", "one dollar and one cent"),
        ("£0.99", "ninety-nine pence"),
        ("€20", "twenty euros"),
        ("$1 million", "one million dollars"),
        ("$1.25 billion", "one point two five billion dollars"),
        ("a $20 bill", "a twenty dollar bill"),
        ("up 2.5%.", "up two point five percent."),
        ("at 3:30", "at three thirty"),
        ("at 7:05", "at seven oh five"),
        ("at 6:00.", "at six o'clock."),
        ("at 6:00 p.m.", "at six p.m."),
        ("at 9am", "at nine am"),
        ("in 1998.", "in nineteen ninety-eight."),
        ("in 2005, then", "in two thousand five, then"),
        ("the 1990s", "the nineteen nineties"),
        ("the 1800s", "the eighteen hundreds"),
        ("her 21st birthday", "her twenty-first birthday"),
        ("on May 5, 2020", "on May fifth, twenty twenty"),
        ("in May 2020", "in May twenty twenty"),
        ("It was -5°C.", "It was minus five degrees Celsius."),
        ("1 km at 60 km/h", "one kilometer at sixty kilometers per hour"),
        ("COVID-19", "COVID-nineteen"),
        ("10\N{EN DASH}15 days", "ten to fifteen days"),
        ("1/2 cup", "one half cup"),
        ("Call 911.", "Call nine one one."),
        ("555-0123", "five five five zero one two three"),
        ("an MP3 file", "an MP three file"),
        ("R&D", "R and D"),
        ("rain\N{EM DASH}heavy rain", "rain, heavy rain"),
        ("and/or", "and or"),
        ("I don\u2019t know.", "I don't know."),
        ("“Send your résumé!”", "“Send your résumé!”"),
    ],
)
def test_text_is_rewritten_as_it_is_read_aloud(text, expected):
    assert build_spoken_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Lunch was $12.50 at 9 a.m.", ["Lunch", "was", "$12.50", "at", "9", "a.m."]),
        ("\u2018We won\u2019t sing\u2019", ["We", "won\u2019t", "sing"]),
        ("“Rain—heavy rain…”", ["Rain", "heavy", "rain"]),
        ("a well-known cafe\u0301", ["a", "well", "known", "cafe\u0301"]),
        ("the teachers' room", ["the", "teachers", "room"]),
    ],
)
def test_token_ranges_cover_words_without_surrounding_punctuation(text, expected):
    assert [text[token.start_index : token.end_index] for token in tokenize_text(text)] == expected
