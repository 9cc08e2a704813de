"""Matching and sorting of text that give the same result under any database locale."""

import re
from typing import Annotated, Any

from fastapi import Query
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, case, func, or_, true, type_coerce

from crewday.core.schemas import WITHOUT_NUL, Locale

EXCERPT_LENGTH = 160
EXCERPT_LEAD_LENGTH = 30

SearchQuery = Annotated[str, Query(max_length=200, pattern=WITHOUT_NUL)]


def fold_text(text: SQLColumnExpression[Any] | str) -> ColumnElement[str]:
    """Lower the case and strip Polish diacritics, with the SQL function from the first migration."""
    return func.fold_text(text, type_=Text)


def match_folded_query(query: str, *folded_columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """`match_query` for columns that hold the result of `fold_text`, which is slow on long text."""
    patterns = ["%" + re.sub(r"([\\%_])", r"\\\1", word) + "%" for word in query.split()]
    word_matches = [
        or_(*(column.like(fold_text(pattern)) for column in folded_columns)) for pattern in patterns
    ]
    return and_(true(), *word_matches)


def match_query(query: str, *columns: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Match rows where each word of `query` occurs in one of `columns`. An empty query matches all rows."""
    return match_folded_query(query, *map(fold_text, columns))


def build_excerpt(
    query: str, text: SQLColumnExpression[str], folded_text: SQLColumnExpression[str]
) -> ColumnElement[str]:
    """Cut `text` from just before the first word of `query`, or from its start."""
    first_word = next(iter(query.split()), "")
    start = func.strpos(folded_text, fold_text(first_word)) - EXCERPT_LEAD_LENGTH
    excerpt = func.substr(text, func.greatest(start, 1), EXCERPT_LENGTH)
    return func.concat(case((start > 1, "…"), else_=""), func.replace(excerpt, "\n", " "))


def collate_for_locale(column: SQLColumnExpression[str], locale: Locale) -> ColumnElement[str]:
    return type_coerce(column.collate(f"{locale}-x-icu"), Text)
