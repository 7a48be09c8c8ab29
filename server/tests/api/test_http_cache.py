import pytest

from wordstair_server.api.http_cache import CacheableBody, matches_etag


@pytest.mark.parametrize(
    ("if_none_match", "expected"),
    [('"abc"', True), ('W/"abc"', True), ('"old", "abc"', True), ("*", True), ('"abcd"', False)],
)
def test_if_none_match_uses_weak_comparison(if_none_match, expected):
    assert matches_etag(if_none_match, '"abc"') is expected


def test_different_content_has_a_different_etag():
    old_body = CacheableBody.from_content(b"old voice", "audio/mpeg")
    new_body = CacheableBody.from_content(b"new voice", "audio/mpeg")

    assert old_body.etag != new_body.etag
