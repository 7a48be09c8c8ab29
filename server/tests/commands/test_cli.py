from tests.support.clips import write_catalog
from wordstair_server.cli import OPENAPI_PATH


def test_committed_openapi_document_is_current(run_command, monkeypatch, tmp_path):
    monkeypatch.delenv("DATABASE_URL")
    output_path = tmp_path / "openapi.json"

    run_command("export-openapi", f"--output-path={output_path}")

    assert OPENAPI_PATH.read_text() == output_path.read_text(), "Run `npm run api:generate`."


def test_migrated_database_accepts_the_catalog(
    run_command, monkeypatch, capsys, catalog_path, empty_database_url
):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)
    write_catalog(catalog_path, ["water", "bread"])
    run_command("migrate")

    run_command("import-catalog")

    assert capsys.readouterr().out == "Clips added or reordered: 2\n"


def test_missing_database_url_is_named(run_command, monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert run_command("migrate") == "Invalid settings. DATABASE_URL: Field required"


def test_missing_voice_model_directory_is_named(run_command, monkeypatch):
    monkeypatch.delenv("VOICE_MODEL_DIRECTORY")

    assert run_command("serve") == "Invalid settings. VOICE_MODEL_DIRECTORY: Field required"


def test_missing_catalog_file_is_named(run_command, catalog_path):
    assert str(catalog_path) in run_command("import-catalog")


def test_unreachable_database_is_named(run_command, monkeypatch, unreachable_database_url):
    monkeypatch.setenv("DATABASE_URL", unreachable_database_url)

    assert run_command("migrate").startswith("PostgreSQL is unreachable.")
