import type { Round } from '@wardline/domain/rounds/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { selectIssuedItinerary } from './evidenceQueries.ts'
import { selectItinerary } from './readQueries.ts'

/** The round on an itinerary that it was issued with, and with no visit made. */
export async function getIssuedCopy(
    db: Db,
    round: Round,
    itineraryId: string,
): Promise<Round> {
    const { name, windowMin, maxGapMin, checkpoints } = await selectItinerary(
        db,
        itineraryId,
    )
    return {
        ...round,
        itineraryId,
        name,
        maxGapMin,
        windowEnd: round.scheduledStart + windowMin * MINUTE,
        nextDueAt: null,
        distanceM: 0,
        progress: checkpoints.map(() => 'pending'),
        visits: checkpoints.map((checkpoint, index) => ({
            seq: index + 1,
            checkpoint,
            status: 'pending',
            attempt: null,
        })),
    }
}

/** For a patroller who was taken off the round: their old copy and own occurrences, with who has it now and its status. */
export async function getFormerCopy(
    db: Db,
    round: Round,
    patroller: Member,
): Promise<Round> {
    const itineraryId = await selectIssuedItinerary(db, round, patroller.id)
    return {
        ...(await getIssuedCopy(db, round, itineraryId)),
        pauses: [],
        occurrences: round.occurrences.filter(
            ({ by }) => by.id === patroller.id,
        ),
    }
}
