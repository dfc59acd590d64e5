import { getAcceptedPosition } from '@wardline/domain/geo/positionFilter'
import type { Position } from '@wardline/domain/geo/position'
import type { Context } from '../platform/context.ts'
import { Refusal } from '../platform/httpError.ts'
import {
    type Batch,
    insertBatches,
    type Marker,
    selectMarkers,
} from './batchQueries.ts'
import { regainContact } from './contact.ts'
import { inGroups } from '../platform/groups.ts'
import { openPositionFeed } from './positionFeed.ts'

const POINTS_A_GROUP = 1000

export interface Recorder {
    /** Resolves once the batch is committed. */
    readonly record: (batch: Batch) => Promise<void>
    readonly close: () => Promise<void>
}

/** Null where the batch leaves the marker as it is. */
function positionAfter({ points }: Batch, marker?: Marker): Position | null {
    if (!marker) return null
    const position = getAcceptedPosition(marker.position, [
        ...marker.passedOver,
        ...points.filter(({ mocked }) => !mocked),
    ])
    return position === marker.position ? null : position
}

export function openRecorder(context: Context): Recorder {
    const feed = openPositionFeed(context)

    async function storeGroup(batches: Batch[]): Promise<boolean[]> {
        // Read without a lock. Where two processes move one marker the newer position stays, and a point that
        // either of them missed is weighed with the next batch.
        const read = await selectMarkers(
            context.db,
            batches.map(({ roundId }) => roundId),
        )
        const markers = new Map(read.map((marker) => [marker.roundId, marker]))
        const receipts = await insertBatches(
            context.database,
            batches.map((batch) => ({
                ...batch,
                believed: positionAfter(batch, markers.get(batch.roundId)),
            })),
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
