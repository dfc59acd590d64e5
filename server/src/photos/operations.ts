import type { PhotoCopy, photosApi } from '@wardline/domain/photos/api'
import { toServerTime } from '@wardline/domain/time/capture'
import type { Member } from '../auth/admit.ts'
import { reachableThread, wasSentPhoto } from '../messages/access.ts'
import { recordIdOf } from '../platform/clientIds.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import type { Call } from '../platform/serve.ts'
import { isOnRound, roundIfReachable } from '../rounds/access.ts'
import { stampedCopy, thumbnailCopy } from './copies.ts'
import {
    insertPhoto,
    isEvidenceOn,
    isGuideFor,
    isUnusedProof,
    type PhotoOrigin,
    selectOrigin,
    selectPhoto,
} from './queries.ts'

async function photoNamed(
    db: Db,
    member: Member,
    photoId: string,
): Promise<PhotoOrigin | undefined> {
    const id = await recordIdOf(db, member.id, 'photos', photoId)
    return selectOrigin(db, member.orgId, id)
}

/** The stored ids of those that are the member's own photos for that thread, or with no thread, reference photos of their organisation. */
export async function usablePhotos(
    db: Db,
    member: Member,
    named: readonly string[],
    threadId: string | null,
): Promise<string[]> {
    const usable = new Set<string>()
    for (const photoId of named) {
        const photo = await photoNamed(db, member, photoId)
        if (
            photo?.thread_id === threadId &&
            (threadId === null || photo.user_id === member.id)
        )
            usable.add(photo.id)
    }
    return [...usable]
}

export async function requirePhoto(
    db: Db,
    member: Member,
    photoId: string,
    threadId: string | null,
): Promise<string> {
    const [usable] = await usablePhotos(db, member, [photoId], threadId)
    if (!usable) throw new Refusal(404, 'photoNotUploaded')
    return usable
}

/** A photo proves one visit, for the patroller who took it, on the round that they took it for. Null where it cannot. */
export async function photoAsProof(
    db: Db,
    patroller: Member,
    photoId: string,
    roundId: string,
    takenSince: Date,
): Promise<string | null> {
    const id = await recordIdOf(db, patroller.id, 'photos', photoId)
    const origin = { id, user_id: patroller.id, thread_id: roundId }
    return (await isUnusedProof(db, origin, takenSince)) ? id : null
}

async function threadFor(
    db: Db,
    member: Member,
    threadId: string | undefined,
): Promise<string | null> {
    if (threadId !== undefined)
        return (await reachableThread(db, member, threadId)).id
    if (member.role !== 'admin') throw new Refusal(403, 'notYourRole')
    return null
}

/** The first upload under an id stands, and sending it again changes nothing. */
export async function storePhoto(
    db: Db,
    { caller, params, query, body, arrival }: Call<typeof photosApi.upload>,
): Promise<void> {
    const { lat, lng } = query
    const threadId = await threadFor(db, caller, query.threadId)
    const isNew = await insertPhoto(db, params.photoId, {
        org_id: caller.orgId,
        user_id: caller.id,
        thread_id: threadId,
        taken_by: caller.name,
        point: lat === undefined || lng === undefined ? null : { lat, lng },
        at: new Date(toServerTime(query.at, arrival)),
        received_at: new Date(arrival.receivedAt),
        bytes: body,
    })
    if (!isNew) await requirePhoto(db, caller, params.photoId, threadId)
}

/** The desk sees every photo of its organisation. A patroller sees those of their checkpoints, messages and rounds. */
async function maySee(
    db: Db,
    member: Member,
    { id, user_id: takenBy, thread_id: threadId }: PhotoOrigin,
): Promise<boolean> {
    if (member.role !== 'patroller' || takenBy === member.id) return true
    if (threadId === null) return isGuideFor(db, member.id, id)
    if (await wasSentPhoto(db, member, threadId, id)) return true
    const round = await roundIfReachable(db, member, threadId)
    return (
        round !== undefined &&
        isOnRound(member, round) &&
        isEvidenceOn(db, round.id, id)
    )
}

/** Only the uploaded bytes are stored. A copy is made when it is asked for. */
export async function readPhoto(
    db: Db,
    member: Member,
    photoId: string,
    copy: PhotoCopy,
): Promise<Uint8Array> {
    const origin = orNotFound(await photoNamed(db, member, photoId))
    if (!(await maySee(db, member, origin))) throw new Refusal(404, 'notFound')
    const {
        bytes,
        at,
        timeZone,
        point,
        taken_by: name,
    } = await selectPhoto(db, origin.id)
    if (copy === 'original') return bytes
    if (copy === 'thumbnail') return thumbnailCopy(bytes)
    return stampedCopy(bytes, { at: at.getTime(), timeZone, point, name })
}
