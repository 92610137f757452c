from alembic import context
from sqlalchemy import NullPool, create_engine

from app.config import DatabaseSettings
from app.database import parse_database_url
from app.models import Base

# Code that calls Alembic passes database_url; the command line reads DATABASE_URL.
database_url = parse_database_url(
    context.config.attributes.get("database_url") or DatabaseSettings().database_url
)

if context.is_offline_mode():
    context.configure(url=database_url, target_metadata=Base.metadata, literal_binds=True)
    with context.begin_transaction():
        context.run_migrations()
else:
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
