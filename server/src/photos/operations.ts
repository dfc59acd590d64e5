import type { PhotoCopy, photosApi } from '@wardline/domain/photos/api'
import { correctedTime } from '@wardline/domain/time/capture'
import type { Member } from '../auth/admit.ts'
import { reachableThread, seesPhotoIn } from '../messages/access.ts'
import type { Db } from '../platform/database.ts'
import { found, Refusal } from '../platform/refusal.ts'
import type { Call } from '../platform/serve.ts'
import { stampedCopy, thumbnailCopy } from './copies.ts'
import {
    insertPhoto,
    isGuideFor,
    isUnusedProof,
    selectOrigins,
    selectPhoto,
} from './queries.ts'

/** Those that are the member's own photos for that thread, or with no thread, reference photos of their organisation. */
export async function usablePhotos(
    db: Db,
    member: Member,
    photoIds: readonly string[],
    threadId: string | null,
): Promise<string[]> {
    if (photoIds.length === 0) return []
    const fitting = (await selectOrigins(db, member.orgId, photoIds)).filter(
        (photo) =>
            photo.thread_id === threadId &&
            (threadId === null || photo.user_id === member.id),
    )
    return photoIds.filter((photoId) =>
        fitting.some(({ id }) => id === photoId),
    )
}

export async function requirePhotos(
    db: Db,
    member: Member,
    photoIds: readonly string[],
    threadId: string | null,
): Promise<void> {
    const usable = await usablePhotos(db, member, photoIds, threadId)
    if (usable.length < photoIds.length)
        throw new Refusal(404, 'photoNotUploaded')
}

/** A photo proves one visit, for the patroller who took it, on the round that they took it for. */
export function canProveVisit(
    db: Db,
    patroller: Member,
    photoId: string,
    roundId: string,
    takenSince: Date,
): Promise<boolean> {
    return isUnusedProof(
        db,
        photoId,
        {
            user_id: patroller.id,
            thread_id: roundId,
        },
        takenSince,
    )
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
    const isNew = await insertPhoto(db, {
        id: params.photoId,
        org_id: caller.orgId,
        user_id: caller.id,
        thread_id: threadId,
        taken_by: caller.name,
        point: lat === undefined || lng === undefined ? null : { lat, lng },
        at: new Date(correctedTime(query.at, arrival)),
        received_at: new Date(arrival.receivedAt),
        bytes: body,
    })
    if (!isNew) await requirePhotos(db, caller, [params.photoId], threadId)
}

/** The desk sees every photo of its organisation. A patroller sees those of their threads and their checkpoints. */
async function requireVisible(
    db: Db,
    member: Member,
    photoId: string,
): Promise<void> {
    const [origin] = await selectOrigins(db, member.orgId, [photoId])
    const { user_id: takenBy, thread_id: threadId } = found(origin)
    if (member.role !== 'patroller' || takenBy === member.id) return
    const isVisible =
        threadId === null
            ? await isGuideFor(db, member.id, photoId)
            : await seesPhotoIn(db, member, threadId, photoId)
    if (!isVisible) throw new Refusal(404, 'notFound')
}

/** Only the uploaded bytes are stored. A copy is made when it is asked for. */
export async function readPhoto(
    db: Db,
    member: Member,
    photoId: string,
    copy: PhotoCopy,
): Promise<Uint8Array> {
    await requireVisible(db, member, photoId)
    const {
        bytes,
        at,
        timeZone,
        point,
        taken_by: name,
    } = await selectPhoto(db, photoId)
    if (copy === 'original') return bytes
    if (copy === 'thumbnail') return thumbnailCopy(bytes)
    return stampedCopy(bytes, { at: at.getTime(), timeZone, point, name })
}
