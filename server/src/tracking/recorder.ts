import type { Context } from '../platform/context.ts'
import { Refusal } from '../platform/refusal.ts'
import { type Batch, insertBatches } from './batchQueries.ts'
import { regainContact } from './contact.ts'
import { inGroups } from '../platform/groups.ts'
import { openPositionFeed } from './positionFeed.ts'

const POINTS_A_GROUP = 1000

export interface Recorder {
    /** Resolves once the batch is committed. */
    readonly record: (batch: Batch) => Promise<void>
    readonly close: () => Promise<void>
}

export function openRecorder(context: Context): Recorder {
    const feed = openPositionFeed(context)

    async function storeGroup(batches: Batch[]): Promise<boolean[]> {
        const receipts = await insertBatches(
            context.database,
            batches,
            new Date(context.clock.now()),
        )
        for (const { orgId, roundId, userId, movedTo } of receipts) {
            if (movedTo) feed.add(orgId, { roundId, userId, ...movedTo })
        }
        await regainContact(
            context,
            receipts
                .filter(({ wasSilent }) => wasSilent)
                .map(({ roundId }) => roundId),
        )
        const reached = new Set(receipts.map(({ index }) => index))
        return batches.map((_, index) => reached.has(index))
    }

    const store = inGroups({
        work: storeGroup,
        capacity: POINTS_A_GROUP,
        weigh: ({ points }) => points.length + 1,
    })
    return {
        record: async (batch) => {
            if (!(await store(batch))) throw new Refusal(404, 'notFound')
        },
        close: feed.close,
    }
}
