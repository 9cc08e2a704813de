from datetime import UTC, datetime

from sqlalchemy import literal

from crewday.core.periods import convert_to_local_date


def test_old_zone_name_reaches_postgresql_as_the_current_one():
    expression = convert_to_local_date(literal(datetime(2027, 5, 4, tzinfo=UTC)), "Europe/Kiev")

    assert "Europe/Kyiv" in expression.compile().params.values()
