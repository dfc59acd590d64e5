import { raiseAlert } from '../alerts/operations.ts'
import type { Db } from '../db/database.ts'
import type { Batch } from './batchQueries.ts'
import { selectUnreportedMock } from './mockedQueries.ts'
import { selectLivePosition } from './queries.ts'

interface Sender {
    readonly id: string
    readonly orgId: string
}

/** One alert for a round. It is placed at the last position that was believed. */
export async function raiseMockedPosition(
    db: Db,
    sender: Sender,
    roundId: string,
    at: number,
    now: number,
): Promise<void> {
    await raiseAlert(
        db,
        {
            orgId: sender.orgId,
            roundId,
            patrollerId: sender.id,
            facts: { type: 'mocked_position' },
            onceKey: roundId,
            raisedAt: Math.min(at, now),
            position: await selectLivePosition(db, roundId),
        },
        now,
    )
}

/** For a batch that was received at `now` and is stored. Points from after the round's end are not, and raise nothing. */
export async function reportMockedPoints(
    db: Db,
    sender: Sender,
    batch: Batch,
    now: number,
): Promise<void> {
    if (!batch.points.some(({ mocked }) => mocked)) return
    const at = await selectUnreportedMock(db, batch, new Date(now))
    if (!at) return
    await db
        .transaction()
        .execute((trx) =>
            raiseMockedPosition(trx, sender, batch.roundId, at.getTime(), now),
        )
}
