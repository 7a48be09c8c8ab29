"""Responses with ETag and Cache-Control, and conditional requests for them."""

import hashlib
from dataclasses import dataclass
from typing import Self

from fastapi import Response, status

# One day and not `immutable`: a new voice changes the content under the same URL.
CACHE_CONTROL = "public, max-age=86400"


@dataclass(frozen=True)
class CacheableBody:
    content: bytes
    media_type: str
    etag: str

    @classmethod
    def from_content(cls, content: bytes, media_type: str) -> Self:
        digest = hashlib.blake2b(content, digest_size=12).hexdigest()
        return cls(content, media_type, etag=f'"{digest}"')


def matches_etag(if_none_match: str, etag: str) -> bool:
    """Compare weakly, as RFC 9110 requires: a CDN that compresses a body adds the W/ prefix."""
    candidates = {candidate.strip().removeprefix("W/") for candidate in if_none_match.split(",")}
    return etag in candidates or "*" in candidates


def create_conditional_response(body: CacheableBody, if_none_match: str | None) -> Response:
    headers = {"ETag": body.etag, "Cache-Control": CACHE_CONTROL}
    if if_none_match and matches_etag(if_none_match, body.etag):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(body.content, media_type=body.media_type, headers=headers)
