from sqlalchemy import make_url

from dev.settings import DevelopmentSettings


def create_test_settings(name, storage_directory):
    """Return settings for the database and Redis namespace `name`, on the configured servers."""
    database_url = make_url(DevelopmentSettings().database_url).set(database=name)
    return DevelopmentSettings(
        database_url=database_url.render_as_string(hide_password=False),
        redis_namespace=name,
        storage_directory=storage_directory,
    )
