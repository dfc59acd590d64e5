import { getAcceptedPosition } from '@wardline/domain/geo/positionFilter'
import { moveAnchor } from '@wardline/domain/tracking/movement'
import type { Context } from '../platform/context.ts'
import { groupCalls } from '../platform/groupCalls.ts'
import { HttpError } from '../platform/httpError.ts'
import {
    type Batch,
    insertBatches,
    type Marker,
    type MarkerChange,
    selectMarkers,
} from './batchQueries.ts'
import { restoreContact } from './contactOperations.ts'
import { createPositionPublisher } from './positionOperations.ts'

const MAX_POINTS_PER_GROUP = 1000

export interface BatchRecorder {
    /** Resolves once the batch is committed. */
    readonly record: (batch: Batch) => Promise<void>
    readonly close: () => Promise<void>
}

function getMarkerChange({ points }: Batch, marker?: Marker): MarkerChange {
    if (!marker) return { accepted: null, anchor: null }
    const fixes = points.filter(({ mocked }) => !mocked)
    const position = getAcceptedPosition(marker.position, [
        ...marker.rejected,
        ...fixes,
    ])
    const anchor = moveAnchor(marker.anchor, marker.position, fixes)
    return {
        accepted: position === marker.position ? null : position,
        anchor: anchor === marker.anchor ? null : anchor,
    }
}

export function createBatchRecorder(context: Context): BatchRecorder {
    const publisher = createPositionPublisher(context)

    async function storeGroup(batches: Batch[]): Promise<boolean[]> {
        // Read without a lock. Where two processes move one marker the newer position stays, and a point that
        // either of them missed is considered with the next batch.
        const stored = await selectMarkers(
            context.db,
            batches.map(({ roundId }) => roundId),
        )
        const markers = new Map(
            stored.map((marker) => [marker.roundId, marker]),
        )
        const results = await insertBatches(
            context.database,
            batches.map((batch) => ({
                ...batch,
                ...getMarkerChange(batch, markers.get(batch.roundId)),
            })),
            new Date(context.clock.now()),
        )
        for (const { orgId, roundId, userId, movedTo } of results) {
            if (movedTo) publisher.add(orgId, { roundId, userId, ...movedTo })
        }
        await restoreContact(
            context,
            results
                .filter(({ wasSilent }) => wasSilent)
                .map(({ roundId }) => roundId),
        )
        const allowed = new Set(results.map(({ index }) => index))
        return batches.map((_, index) => allowed.has(index))
    }

    const store = groupCalls({
        work: storeGroup,
        maxSize: MAX_POINTS_PER_GROUP,
        getSize: ({ points }) => points.length + 1,
    })
    return {
        record: async (batch) => {
            if (!(await store(batch))) throw new HttpError(404, 'notFound')
        },
        close: publisher.close,
    }
}
