from alembic import context
from sqlalchemy import NullPool, create_engine

import topset.main  # noqa: F401 (importing the app registers every table)
from topset.core.database import build_driver_url
from topset.core.settings import DatabaseSettings
from topset.core.tables import TableModel

# Programmatic callers pass the address as an attribute; the alembic command reads DATABASE_URL.
database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=TableModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
