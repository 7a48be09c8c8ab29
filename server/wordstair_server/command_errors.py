import sys
from collections.abc import Iterator
from contextlib import contextmanager

import kombu.exceptions
import sqlalchemy.exc
from pydantic import ValidationError

from wordstair_server.catalog import CatalogError
from wordstair_server.rendering.catalog_renderer import RenderStalledError


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    """Exit with status 1 and one line, not a traceback, on failures that an operator can fix."""
    try:
        yield
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        sys.exit(f"Invalid settings. {'; '.join(problems)}")
    except sqlalchemy.exc.OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"PostgreSQL is unreachable. Start it or correct DATABASE_URL ({reason}).")
    except kombu.exceptions.OperationalError as error:
        sys.exit(f"The broker is unreachable. Start it or correct BROKER_URL ({error}).")
    except (CatalogError, FileNotFoundError, RenderStalledError) as error:
        sys.exit(str(error))
