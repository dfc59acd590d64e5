import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import type { Batch } from './batchQueries.ts'

/** The time of the sender's first mocked point on the round. Nothing where the batch is a repeat, or the round has its alert. */
export async function selectUnreportedMock(
    db: Db,
    { clientId, roundId, userId }: Batch,
    receivedAt: Date,
): Promise<Date | undefined> {
    const { rows } = await sql<{ at: Date }>`
        select at from track_points
        where round_id = ${roundId} and user_id = ${userId} and mocked
            and exists (select from track_batches where user_id = ${userId} and id = ${clientId} and received_at >= ${receivedAt})
            and not exists (select from alerts where round_id = ${roundId} and type = 'mocked_position')
        order by at limit 1
    `.execute(db)
    return rows[0]?.at
}
