import { setTimeout as sleep } from 'node:timers/promises'
import { getAcceptedPosition } from '@wardline/domain/geo/positionFilter'
import { moveAnchor } from '@wardline/domain/tracking/movement'
import type { Context } from '../platform/context.ts'
import { groupCalls, STEADY_STREAM } from '../platform/groupCalls.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { takeTurns } from '../platform/takeTurns.ts'
import {
    type Batch,
    type BatchResult,
    insertBatches,
    type Marker,
    type MarkerChange,
    selectMarkers,
} from './batchQueries.ts'
import { restoreContact } from './contactOperations.ts'
import { createPositionPublisher } from './positionOperations.ts'

const MAX_POINTS_PER_GROUP = 1000
const RETRY_DELAYS = [0, 0, 50, 200, 500, 1000, 3000]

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

    async function storeGroup(
        batches: Batch[],
    ): Promise<(BatchResult | undefined)[]> {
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
        const byIndex = new Map(results.map((one) => [one.index, one]))
        return batches.map((_, index) => byIndex.get(index))
    }

    const store = groupCalls({
        ...STEADY_STREAM,
        work: storeGroup,
        maxSize: MAX_POINTS_PER_GROUP,
        getSize: ({ points }) => points.length + 1,
    })
    const takeTurn = takeTurns({ total: 2, perOrganisation: 1 })

    async function storeWhenFree(batch: Batch): Promise<BatchResult> {
        for (const delay of RETRY_DELAYS) {
            if (delay > 0) await sleep(delay)
            const result = orNotFound(await store(batch))
            if (!result.busy) return result
        }
        throw new HttpError(503, 'tooBusy')
    }

    return {
        record: async (batch) => {
            const { orgId, roundId, wasSilent } = await storeWhenFree(batch)
            // This may wait on a locked alert, so it is no part of the group.
            if (wasSilent)
                await takeTurn(orgId, () => restoreContact(context, roundId))
        },
        close: publisher.close,
    }
}
