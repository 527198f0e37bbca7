"""Applies validated changes to one user's records.

Every autosave runs this code, so it executes prebuilt statements instead of using the ORM's unit of work.
"""

from dataclasses import dataclass
from typing import Any, Self
from uuid import UUID

from sqlalchemy import and_, bindparam, exists, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from picot.accounts.models import UserRow
from picot.accounts.service import AccountDeletedError
from picot.billing.plans import Plan, get_effective_plan
from picot.clock import get_current_time
from picot.errors import ApiError, ErrorReason
from picot.shares.service import revoke_pattern_shares
from picot.sync.models import AcceptedChangeRow, RecordRow
from picot.sync.plan_limits import check_free_limits
from picot.sync.records import encode_payload, find_record, serialize_record
from picot.sync.schemas import Change

RESERVE_SEQUENCE_NUMBERS = (
    update(UserRow)
    .where(UserRow.id == bindparam("user_id"))
    .values(sync_sequence=UserRow.sync_sequence + bindparam("change_count"))
    .returning(UserRow.plan, UserRow.plan_expires_at, UserRow.sync_sequence, UserRow.purged_sequence)
)

IS_TARGET_RECORD = and_(
    RecordRow.owner_id == bindparam("target_owner_id"),
    RecordRow.entity == bindparam("target_entity"),
    RecordRow.entity_id == bindparam("target_entity_id"),
)
SELECT_CHANGE_STATE = select(
    select(AcceptedChangeRow.version)
    .filter_by(user_id=bindparam("target_owner_id"), change_id=bindparam("target_change_id"))
    .label("accepted_version"),
    select(RecordRow.version).where(IS_TARGET_RECORD).label("record_version"),
    exists().where(IS_TARGET_RECORD, RecordRow.deleted_at.is_(None)).label("is_record_active"),
)

# The two record statements include this one as a CTE, which saves a round trip.
INSERT_ACCEPTED_CHANGE = insert(AcceptedChangeRow).values(
    user_id=bindparam("target_owner_id"),
    change_id=bindparam("target_change_id"),
    version=bindparam("new_version"),
    accepted_at=func.now(),
)
INSERT_RECORD = (
    insert(RecordRow)
    .values(
        owner_id=bindparam("target_owner_id"),
        entity=bindparam("target_entity"),
        entity_id=bindparam("target_entity_id"),
        version=bindparam("new_version"),
    )
    .add_cte(INSERT_ACCEPTED_CHANGE.cte())
)
UPDATE_RECORD = (
    update(RecordRow)
    .where(IS_TARGET_RECORD)
    .values(version=bindparam("new_version"))
    .add_cte(INSERT_ACCEPTED_CHANGE.cte())
)


class VersionConflictError(ApiError):
    def __init__(self, base_version: int, record: RecordRow | None) -> None:
        state = f"is at version {record.version}" if record else "does not exist"
        super().__init__(
            ErrorReason.VERSION_CONFLICT, f"baseVersion is {base_version}, but the record {state}."
        )
        self.record = serialize_record(record) if record else None


def can_replace_version(change: Change, record_version: int | None) -> bool:
    """`record_version` is None for a new or purged record."""
    if record_version is None:
        return change.base_version == 0 or change.force or change.op == "delete"
    if change.force:
        return change.reviewed_version in (None, record_version)
    return change.base_version == record_version


@dataclass
class RecordWriter:
    session: AsyncSession
    connection: AsyncConnection
    user_id: UUID
    plan: Plan
    last_sequence: int
    purged_sequence: int

    @classmethod
    async def begin_push(cls, session: AsyncSession, user_id: UUID, change_count: int) -> Self:
        """Locks the user's row until `session` commits. Unused sequence numbers leave harmless gaps."""
        connection = await session.connection()
        parameters = {"user_id": user_id, "change_count": change_count}
        user = (await connection.execute(RESERVE_SEQUENCE_NUMBERS, parameters)).one_or_none()
        if user is None:
            raise AccountDeletedError
        plan = get_effective_plan(user.plan, user.plan_expires_at)
        return cls(
            session, connection, user_id, plan, user.sync_sequence - change_count, user.purged_sequence
        )

    async def apply_change(self, change: Change) -> int:
        """Returns the version that `change` produced. A refusal is raised before anything is written."""
        state = (await self.connection.execute(SELECT_CHANGE_STATE, self._build_target(change))).one()
        if state.accepted_version is not None:
            return int(state.accepted_version)
        await self._check_base_version(change, state.record_version)
        if change.op == "upsert" and self.plan is Plan.FREE:
            await check_free_limits(
                self.session, self.user_id, change, adds_record=not state.is_record_active
            )
        if change.op == "delete" and change.entity == "pattern":
            await revoke_pattern_shares(self.session, self.user_id, change.entity_id)
        if state.record_version is None and change.payload is None:
            await self.connection.execute(
                INSERT_ACCEPTED_CHANGE, {**self._build_target(change), "new_version": 0}
            )
            return 0
        return await self._write_record(change, state.record_version)

    def _build_target(self, change: Change) -> dict[str, Any]:
        return {
            "target_owner_id": self.user_id,
            "target_entity": change.entity,
            "target_entity_id": change.entity_id,
            "target_change_id": change.id,
        }

    async def _check_base_version(self, change: Change, record_version: int | None) -> None:
        if not can_replace_version(change, record_version):
            record = await find_record(self.session, self.user_id, change.entity, change.entity_id)
            raise VersionConflictError(change.base_version, record)

    async def _write_record(self, change: Change, record_version: int | None) -> int:
        # No version exceeds its record's sequence number. Starting above `purged_sequence` therefore keeps a
        # recreated record from repeating a version that an offline device may still hold.
        new_version = (record_version or self.purged_sequence) + 1
        self.last_sequence += 1
        now = get_current_time()
        await self.connection.execute(
            INSERT_RECORD if record_version is None else UPDATE_RECORD,
            {
                **self._build_target(change),
                **(encode_payload(change.payload) if change.payload else {}),
                "new_version": new_version,
                "sequence": self.last_sequence,
                "updated_at": now,
                "deleted_at": now if change.op == "delete" else None,
            },
        )
        return new_version
