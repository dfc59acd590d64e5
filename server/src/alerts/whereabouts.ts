import { isDeepStrictEqual } from 'node:util'
import { MAX_LANDMARK_DISTANCE_M } from '@wardline/domain/alerts/place'
import {
    getAcceptedPosition,
    buildTrail,
} from '@wardline/domain/geo/positionFilter'
import { metresBetween } from '@wardline/domain/geo/distance'
import type { Position } from '@wardline/domain/geo/position'
import { hasEnded } from '@wardline/domain/rounds/status'
import type { Member } from '../auth/admit.ts'
import type { Db } from '../db/database.ts'
import { roundIfReachable } from '../rounds/access.ts'
import type { RoundRow } from '../rounds/tables.ts'
import {
    insertFix,
    selectFixesAfter,
    selectFixesUpTo,
    selectOwnMarker,
} from './fixQueries.ts'
import type { Opened, Opening } from './openingQueries.ts'
import { updateAlert } from './queries.ts'
import type { AlertChange, AlertRow } from './tables.ts'
import { selectWhereabouts } from './whereaboutsQueries.ts'
import { roundOf } from './wire.ts'

const TRAIL_LENGTH = 120

/** The site is the round's, or else follows the position. A known site is never given up for none. */
async function placedAt(
    db: Db,
    alert: AlertRow,
    roundId: string | null,
    position: Position | null,
): Promise<{ roundName: string | null; change: AlertChange }> {
    const { round_name: roundName, ...site } = await selectWhereabouts(db, {
        orgId: alert.org_id,
        roundId,
        position,
    })
    return { roundName, change: { ...(site.site_id && site), position } }
}

/** An emergency with no position of its own weighs the fix against its round's marker. */
async function positionAfter(
    db: Db,
    alert: AlertRow,
    roundId: string | null,
    fix: Position | null,
): Promise<Position | null> {
    if (!fix) return alert.position
    const held =
        alert.position ??
        (await selectOwnMarker(db, roundId, alert.patroller_id))
    const since = held ? await selectFixesAfter(db, alert.id, held.at) : []
    return getAcceptedPosition(held, [...since, fix])
}

/** What a follow-up changes. Null where its fix is not believed. */
export async function movedByFix(
    db: Db,
    alert: AlertRow,
    fix: Position,
): Promise<AlertChange | null> {
    const roundId = roundOf(alert)?.id ?? null
    const position = await positionAfter(db, alert, roundId, fix)
    if (position === alert.position) return null
    return (await placedAt(db, alert, roundId, position)).change
}

async function isFarFrom(
    db: Db,
    { id: roundId, org_id: orgId }: RoundRow,
    position: Position | null,
): Promise<boolean> {
    if (!position) return false
    const { landmark } = await selectWhereabouts(db, {
        orgId,
        roundId,
        position,
    })
    return (
        !landmark || metresBetween(landmark, position) > MAX_LANDMARK_DISTANCE_M
    )
}

/** The emergency's round, while it has not ended and the patroller has not left it. */
async function roundStillWalked(
    db: Db,
    patroller: Member,
    alert: AlertRow,
    position: Position | null,
): Promise<RoundRow | undefined> {
    const roundId = roundOf(alert)?.id ?? null
    const round = await roundIfReachable(db, patroller, roundId)
    if (!round || hasEnded(round)) return undefined
    return (await isFarFrom(db, round, position)) ? undefined : round
}

/** A further press takes the emergency to the round that it names, or out of one that is over. */
export async function movedByPress(
    db: Db,
    patroller: Member,
    alert: AlertRow,
    press: { roundId: string | null; fix: Position | null },
): Promise<AlertChange> {
    const named = await roundIfReachable(db, patroller, press.roundId)
    // A position from the site that the patroller has left would send help the wrong way.
    const hasLeft =
        named &&
        alert.site_id !== null &&
        alert.site_id !== named.site_id &&
        (await isFarFrom(db, named, alert.position))
    const from = hasLeft ? { ...alert, position: null } : alert
    const position = await positionAfter(db, from, named?.id ?? null, press.fix)
    const round =
        named ?? (await roundStillWalked(db, patroller, alert, position))
    const roundId = round?.id ?? null
    const { roundName, change } = await placedAt(db, alert, roundId, position)
    return {
        ...change,
        round_changed: roundId !== alert.round_id,
        latest_round_id: roundId,
        latest_round_name: roundName,
    }
}

/** The desks are told of a first press in one statement, which cannot weigh its fix against the marker. */
export function isPlacedRight(
    { alert, marker }: Opened,
    fix: Position | null,
): boolean {
    return (
        !fix ||
        isDeepStrictEqual(alert.position, getAcceptedPosition(marker, [fix]))
    )
}

/** Weighs the fix of a first press, unless another press or fix has come since. */
export async function placedByFirstPress(
    db: Db,
    alert: AlertRow,
    { fix, fixPhoneAt }: Opening,
): Promise<AlertRow> {
    if (!fix || alert.presses > 1 || (alert.position ?? fix).at !== fix.at)
        return alert
    const unplaced = { ...alert, position: null }
    const position = await positionAfter(db, unplaced, alert.round_id, fix)
    if (isDeepStrictEqual(position, alert.position)) return alert
    // Later fixes may yet agree with it.
    await insertFix(db, alert.id, fix, fixPhoneAt)
    const { change } = await placedAt(db, alert, alert.round_id, position)
    return updateAlert(db, alert.id, change)
}

export async function trailOf(
    db: Db,
    { id, type, position }: AlertRow,
): Promise<Position[]> {
    if (type !== 'emergency' || !position) return []
    const fixes = await selectFixesUpTo(db, id, position.at, TRAIL_LENGTH)
    return buildTrail(position, fixes)
}
