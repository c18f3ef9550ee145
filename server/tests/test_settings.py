import pytest
from pydantic import ValidationError

from raumfolio_server.settings import Settings


def test_public_url_with_a_path_is_rejected(tmp_path):
    with pytest.raises(ValidationError, match="PUBLIC_URL must have no path"):
        Settings(
            database_url="postgresql:///raumfolio",
            public_url="https://example.com/trades",
            photo_directory=tmp_path,
        )
