from alembic import context

import raumfolio_server.crashes.models
import raumfolio_server.inquiries.models
import raumfolio_server.rate_limits.models  # noqa: F401 (these imports register all tables)
from raumfolio_server.database import Base, create_database_engine
from raumfolio_server.settings import DatabaseSettings

settings = context.config.attributes.get("settings") or DatabaseSettings()
engine = create_database_engine(settings)
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
