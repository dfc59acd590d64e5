import type { Member } from '../auth/admit.ts'
import { recordIdOf } from '../platform/clientIds.ts'
import type { Db } from '../platform/database.ts'
import { found, Refusal } from '../platform/refusal.ts'
import {
    isOnRound,
    reachableRound,
    roundIfReachable,
} from '../rounds/access.ts'
import { selectPressedEmergency, wasSentPhoto } from './accessQueries.ts'

export interface ReachedThread {
    /** The id of the round, or of an emergency outside a round. */
    readonly id: string
    readonly roundId: string | null
}

/**
 * A thread is named by its round, or by any SOS press in it, since a phone knows that id before any reply.
 * A round keeps its id even from a press that was sent with it.
 */
export async function reachableThread(
    db: Db,
    member: Member,
    threadId: string,
): Promise<ReachedThread> {
    if (await roundIfReachable(db, member, threadId))
        return { id: threadId, roundId: threadId }
    const pressId = await recordIdOf(db, member.id, 'sos_presses', threadId)
    const emergency = found(
        await selectPressedEmergency(db, member.orgId, pressId),
    )
    if (member.role === 'patroller' && emergency.patroller_id !== member.id)
        throw new Refusal(404, 'notFound')
    return {
        id: emergency.round_id ?? emergency.id,
        roundId: emergency.round_id,
    }
}

/** Whether the member may see a photo that someone else took for this thread. */
export async function seesPhotoIn(
    db: Db,
    member: Member,
    threadId: string,
    photoId: string,
): Promise<boolean> {
    const { roundId } = await reachableThread(db, member, threadId)
    return (
        roundId === null ||
        isOnRound(member, await reachableRound(db, member, roundId)) ||
        wasSentPhoto(db, member, threadId, photoId)
    )
}
