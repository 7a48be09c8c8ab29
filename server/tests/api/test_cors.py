import pytest


def get_allowed_origin(client, origin):
    response = client.get("/health", headers={"Origin": origin})
    return response.headers.get("Access-Control-Allow-Origin")


@pytest.mark.parametrize("origin", ["http://localhost:8081", "http://127.0.0.1:19006"])
def test_dev_settings_allow_a_local_origin(client, origin):
    assert get_allowed_origin(client, origin) == origin


def test_dev_settings_reject_a_remote_origin(client):
    assert get_allowed_origin(client, "http://localhost.example.com") is None


def test_without_an_origin_regex_no_origin_is_allowed(create_client):
    with create_client(cors_origin_regex=None) as client:
        assert get_allowed_origin(client, "http://localhost:8081") is None
