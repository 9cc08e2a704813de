"""The parts that the statements of all search kinds share."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import JSON, Label, Select, SQLColumnExpression, func


@dataclass(frozen=True)
class HitStatement:
    """A select of `SearchHit` columns, with its order as `fetch_page` takes it."""

    statement: Select[*tuple[Any, ...]]
    sort_keys: list[SQLColumnExpression[Any]]
    descending: bool = False


def select_target(screen: str, **params: SQLColumnExpression[Any]) -> Label[Any]:
    """Select the app's route `screen` with those of `params` that are not null."""
    params_json = func.json_build_object(*(part for param in params.items() for part in param))
    target_json = func.json_build_object("screen", screen, "params", params_json)
    return func.json_strip_nulls(target_json, type_=JSON).label("target")
