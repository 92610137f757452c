from datetime import datetime

from sqlalchemy import CheckConstraint, DateTime, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    pass


class RequestCounter(Base):
    """The number of requests counted against one quota in its current window."""

    __tablename__ = "request_counters"
    __table_args__ = (
        # Fails the whole increment statement when any one of its counters would pass its limit.
        CheckConstraint("request_count <= request_limit", name="request_count_within_limit"),
    )

    key: Mapped[str] = mapped_column(Text, primary_key=True)
    request_count: Mapped[int]
    request_limit: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
