"""The dev entry: `python -m dev`."""

from contextlib import suppress

if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        # Imported here because each render process re-imports this module and needs no API.
        from dev.dev_server import run_dev_server

        run_dev_server()
