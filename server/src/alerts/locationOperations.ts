import { isDeepStrictEqual } from 'node:util'
import { MAX_LANDMARK_DISTANCE_M } from '@wardline/domain/alerts/place'
import { metresBetween } from '@wardline/domain/geo/distance'
import type { Position } from '@wardline/domain/geo/position'
import {
    buildTrail,
    getAcceptedPosition,
} from '@wardline/domain/geo/positionFilter'
import { hasEnded } from '@wardline/domain/rounds/status'
import { findAccessibleRound } from '../access/operations.ts'
import type { Db } from '../db/database.ts'
import type { AlertChange, AlertRow } from '../db/tables/alerts.ts'
import type { RoundRow } from '../db/tables/rounds.ts'
import type { Member } from '../db/tables/users.ts'
import type { NewEmergency, NewPress } from './firstPressQueries.ts'
import {
    insertFix,
    selectFixesAfter,
    selectFixesUpTo,
    selectPatrollerMarker,
} from './fixQueries.ts'
import { selectAlertLocation } from './locationQueries.ts'
import { getCurrentRound } from './mappers.ts'
import { updateAlert } from './queries.ts'

const TRAIL_LENGTH = 120

/** The site is the round's, or else follows the position. A known site is never replaced by none. */
async function getLocationChange(
    db: Db,
    alert: AlertRow,
    roundId: string | null,
    position: Position | null,
): Promise<{ roundName: string | null; change: AlertChange }> {
    const { round_name: roundName, ...site } = await selectAlertLocation(db, {
        orgId: alert.org_id,
        roundId,
        position,
    })
    return { roundName, change: { ...(site.site_id && site), position } }
}

/** An emergency with no position of its own checks the fix against its round's marker. */
async function getPositionAfterFix(
    db: Db,
    alert: AlertRow,
    roundId: string | null,
    fix: Position | null,
): Promise<Position | null> {
    if (!fix) return alert.position
    const previous =
        alert.position ??
        (await selectPatrollerMarker(db, roundId, alert.patroller_id))
    const since = previous
        ? await selectFixesAfter(db, alert.id, previous.at)
        : []
    return getAcceptedPosition(previous, [...since, fix])
}

/** What a follow-up fix changes. Null where it is not accepted. */
export async function getChangeForFix(
    db: Db,
    alert: AlertRow,
    fix: Position,
): Promise<AlertChange | null> {
    const roundId = getCurrentRound(alert)?.id ?? null
    const position = await getPositionAfterFix(db, alert, roundId, fix)
    if (position === alert.position) return null
    return (await getLocationChange(db, alert, roundId, position)).change
}

async function isFarFromRound(
    db: Db,
    { id: roundId, org_id: orgId }: RoundRow,
    position: Position | null,
): Promise<boolean> {
    if (!position) return false
    const { landmark } = await selectAlertLocation(db, {
        orgId,
        roundId,
        position,
    })
    return (
        !landmark || metresBetween(landmark, position) > MAX_LANDMARK_DISTANCE_M
    )
}

/** The emergency's round, while it has not ended and the patroller has not left it. */
async function findOngoingRound(
    db: Db,
    patroller: Member,
    alert: AlertRow,
    position: Position | null,
): Promise<RoundRow | undefined> {
    const roundId = getCurrentRound(alert)?.id ?? null
    const round = await findAccessibleRound(db, patroller, roundId)
    if (!round || hasEnded(round)) return undefined
    return (await isFarFromRound(db, round, position)) ? undefined : round
}

/** A further press takes the emergency to the round that it names, or out of one that is over. */
export async function getChangeForPress(
    db: Db,
    patroller: Member,
    alert: AlertRow,
    press: { roundId: string | null; fix: Position | null },
): Promise<AlertChange> {
    const pressRound = await findAccessibleRound(db, patroller, press.roundId)
    // A position from the site that the patroller has left would send help the wrong way.
    const hasLeft =
        pressRound &&
        alert.site_id !== null &&
        alert.site_id !== pressRound.site_id &&
        (await isFarFromRound(db, pressRound, alert.position))
    const from = hasLeft ? { ...alert, position: null } : alert
    const position = await getPositionAfterFix(
        db,
        from,
        pressRound?.id ?? null,
        press.fix,
    )
    const round =
        pressRound ?? (await findOngoingRound(db, patroller, alert, position))
    const roundId = round?.id ?? null
    const { roundName, change } = await getLocationChange(
        db,
        alert,
        roundId,
        position,
    )
    return {
        ...change,
        round_changed: roundId !== alert.round_id,
        latest_round_id: roundId,
        latest_round_name: roundName,
    }
}

/** A first press is published by one SQL statement, which cannot run the position filter against the marker. */
export function hasAcceptedPosition(
    { alert, marker }: NewEmergency,
    fix: Position | null,
): boolean {
    return (
        !fix ||
        isDeepStrictEqual(alert.position, getAcceptedPosition(marker, [fix]))
    )
}

/** Runs the position filter on the fix of a first press, unless another press or fix has come since. */
export async function correctFirstPosition(
    db: Db,
    alert: AlertRow,
    { fix, fixPhoneAt }: NewPress,
): Promise<AlertRow> {
    if (!fix || alert.presses > 1 || (alert.position ?? fix).at !== fix.at)
        return alert
    const withoutPosition = { ...alert, position: null }
    const position = await getPositionAfterFix(
        db,
        withoutPosition,
        alert.round_id,
        fix,
    )
    if (isDeepStrictEqual(position, alert.position)) return alert
    // Later fixes may yet agree with it.
    await insertFix(db, alert.id, fix, fixPhoneAt)
    const { change } = await getLocationChange(
        db,
        alert,
        alert.round_id,
        position,
    )
    return updateAlert(db, alert.id, change)
}

export async function getTrail(
    db: Db,
    { id, type, position }: AlertRow,
    length = TRAIL_LENGTH,
): Promise<Position[]> {
    if (type !== 'emergency' || !position) return []
    const fixes = await selectFixesUpTo(db, id, position.at, length)
    return buildTrail(position, fixes)
}
