from contextlib import contextmanager

from sqlalchemy import event

from crewday.core.database import get_engine


@contextmanager
def capture_queries():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = get_engine().sync_engine
    event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", append_statement)
