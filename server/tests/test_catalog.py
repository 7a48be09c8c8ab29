import pytest

from tests.support.clips import list_clips, write_catalog
from wordstair_server.catalog import CatalogError, calculate_audio_key, import_catalog
from wordstair_server.rendering.clip_renderer import ClipRenderer


def test_audio_key_is_the_sha256_prefix_of_the_utf8_text():
    assert calculate_audio_key("café") == "850f7dc43910ff89"


def test_import_stores_the_line_index_as_priority(engine, import_texts):
    import_texts("water", 'She said, "{café}".')

    clips = [(clip.priority, clip.text) for clip in list_clips(engine)]
    assert clips == [(0, "water"), (1, 'She said, "{café}".')]


def test_repeated_import_changes_no_row(import_texts):
    changed_row_counts = [import_texts("water", "bread") for _ in range(2)]

    assert changed_row_counts == [2, 0]


def test_reordered_catalog_updates_priorities(engine, import_texts):
    import_texts("water", "bread")

    import_texts("bread", "water")

    assert [clip.text for clip in list_clips(engine)] == ["bread", "water"]


def test_reordered_catalog_keeps_rendered_audio(engine, import_texts, voice):
    import_texts("water")
    ClipRenderer(engine, voice).render_clip(calculate_audio_key("water"))

    import_texts("bread", "water")

    assert [clip.voice_name for clip in list_clips(engine)] == [None, voice.name]


def test_duplicate_text_keeps_its_first_position(engine, import_texts):
    import_texts("water", "bread", "water")

    assert [clip.text for clip in list_clips(engine)] == ["water", "bread"]


def test_text_removed_from_the_catalog_is_kept(engine, import_texts):
    import_texts("water", "bread")

    import_texts("water")

    assert [clip.text for clip in list_clips(engine)] == ["water", "bread"]


@pytest.mark.parametrize(
    "invalid_line",
    [
        "not json",
        '{"text": "bread"}',
        '{"audioKey": "0123456789abcdef", "text": "bread"}',
        f'{{"audioKey": "{calculate_audio_key("...")}", "text": "..."}}',
    ],
)
def test_invalid_line_rejects_the_whole_catalog(engine, catalog_path, invalid_line):
    write_catalog(catalog_path, ["water"])
    catalog_path.write_text(catalog_path.read_text() + invalid_line)

    with pytest.raises(CatalogError, match=r"audio-catalog\.jsonl:2: expected"):
        import_catalog(engine, catalog_path)

    assert list_clips(engine) == []
