"""The SQL of the quotas. Each counter's key is a bind parameter named after its quota.

A window opens with the first request that it counts. All times come from the database's clock.
"""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import (
    ColumnElement,
    Delete,
    Executable,
    Interval,
    Select,
    Text,
    and_,
    bindparam,
    case,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
    type_coerce,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert

from app.models import RequestCounter

IS_EXPIRED = RequestCounter.expires_at <= func.now()


@dataclass(frozen=True)
class Quota:
    name: str
    request_limit: int
    window: timedelta


def build_exhausted_condition(quotas: list[Quota]) -> ColumnElement[bool]:
    is_at_limit = [
        and_(
            RequestCounter.key == bindparam(quota.name, type_=Text),
            RequestCounter.request_count >= quota.request_limit,
        )
        for quota in quotas
    ]
    return and_(~IS_EXPIRED, or_(*is_at_limit))


def build_increment_statement(quotas: list[Quota]) -> Executable:
    """Increment every counter and return their keys, or increment none.

    If a quota is exhausted, no row is locked or returned. If a concurrent request exhausts it
    first, the table's check constraint fails the statement. Rows are locked in the order of
    `quotas`, which is the same for all requests, so increments cannot deadlock.
    """
    # UNION ALL, because SQLAlchemy recompiles a multi-row VALUES on every execution.
    new_counters = union_all(
        *(
            select(
                bindparam(quota.name, type_=Text).label("key"),
                literal(1).label("request_count"),
                literal(quota.request_limit).label("request_limit"),
                (func.now() + quota.window).label("expires_at"),
            )
            for quota in quotas
        )
    ).subquery()
    statement = insert(RequestCounter).from_select(
        new_counters.columns.keys(),
        select(new_counters).where(~exists().where(build_exhausted_condition(quotas))),
    )
    return statement.on_conflict_do_update(
        index_elements=[RequestCounter.key],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RequestCounter.request_count + 1),
            "request_limit": statement.excluded.request_limit,
            "expires_at": case(
                (IS_EXPIRED, statement.excluded.expires_at), else_=RequestCounter.expires_at
            ),
        },
    ).returning(RequestCounter.key)


def build_reset_delay_query(quotas: list[Quota]) -> Select[timedelta]:
    """Select the time until the last exhausted counter expires."""
    reset_delay = type_coerce(func.max(RequestCounter.expires_at) - func.now(), Interval)
    return select(reset_delay).where(build_exhausted_condition(quotas))


def build_cleanup_statement() -> Delete:
    # Skipping locked rows avoids a deadlock with an increment, which is renewing them anyway.
    expired_keys = select(RequestCounter.key).where(IS_EXPIRED).with_for_update(skip_locked=True)
    return delete(RequestCounter).where(RequestCounter.key.in_(expired_keys))
