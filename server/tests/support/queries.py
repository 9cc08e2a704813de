from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def capture_queries():
    """Yield a list that collects the SQL statements executed inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)
