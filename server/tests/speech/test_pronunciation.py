from wordstair_server.speech.pronunciation import guess_pronunciations

DICTIONARY = {"friend": "F R EH N D", "n.": "EH N", "g.": "JH IY", "o.": "OW"}


def test_derived_word_reuses_the_pronunciation_of_its_stem():
    assert guess_pronunciations("unfriending", DICTIONARY.get) == ["AH N F R EH N D IH NG"]


def test_doubled_letter_is_one_phone():
    assert guess_pronunciations("blatter", DICTIONARY.get) == ["B L AE T ER"]


def test_short_word_is_also_read_letter_by_letter():
    assert "EH N JH IY OW" in guess_pronunciations("ngo", DICTIONARY.get)
