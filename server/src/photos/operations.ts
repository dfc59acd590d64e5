import type { PhotoCopy, photosApi } from '@wardline/domain/photos/api'
import {
    getPlausibleArrival,
    toServerTime,
} from '@wardline/domain/time/capture'
import {
    findAccessibleRound,
    getAccessibleThread,
    isOnRound,
    wasSentPhoto,
} from '../access/operations.ts'
import { resolveRecordId } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import type { Call } from '../http/serve.ts'
import { HttpError, orNotFound } from '../platform/httpError.ts'
import { createStampedCopy, createThumbnail, drawBand } from './copies.ts'
import { decodeJpeg } from './jpeg.ts'
import {
    insertPhoto,
    isEvidenceOn,
    isReferencePhotoFor,
    isUnusedProof,
    type PhotoOrigin,
    selectOrigin,
    selectPhoto,
} from './queries.ts'

async function findPhoto(
    db: Db,
    member: Member,
    photoId: string,
): Promise<PhotoOrigin | undefined> {
    const id = await resolveRecordId(db, member.id, 'photos', photoId)
    return selectOrigin(db, member.orgId, id)
}

/** The stored ids of those that are the member's own photos for that thread, or with no thread, reference photos of their organisation. */
export async function filterUsablePhotos(
    db: Db,
    member: Member,
    photoIds: readonly string[],
    threadId: string | null,
): Promise<string[]> {
    const usable = new Set<string>()
    for (const photoId of photoIds) {
        const photo = await findPhoto(db, member, photoId)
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
    const [usable] = await filterUsablePhotos(db, member, [photoId], threadId)
    if (!usable) throw new HttpError(404, 'photoNotUploaded')
    return usable
}

/** A photo proves one visit, for the patroller who took it, on the round that they took it for. Null where it cannot. */
export async function findProofPhoto(
    db: Db,
    patroller: Member,
    photoId: string,
    roundId: string,
    takenSince: Date,
): Promise<string | null> {
    const id = await resolveRecordId(db, patroller.id, 'photos', photoId)
    const origin = { id, user_id: patroller.id, thread_id: roundId }
    return (await isUnusedProof(db, origin, takenSince)) ? id : null
}

async function getUploadThreadId(
    db: Db,
    member: Member,
    threadId: string | undefined,
): Promise<string | null> {
    if (threadId !== undefined)
        return (await getAccessibleThread(db, member, threadId)).id
    if (member.role !== 'admin') throw new HttpError(403, 'notYourRole')
    return null
}

/** The first upload under an id is kept, and sending it again changes nothing. */
export async function storePhoto(
    db: Db,
    { caller, params, query, body, arrival }: Call<typeof photosApi.upload>,
): Promise<void> {
    const { lat, lng, at, reckonedAt } = query
    const capture = { at, reckonedAt, unverified: false }
    const threadId = await getUploadThreadId(db, caller, query.threadId)
    const isNew = await insertPhoto(db, params.photoId, {
        org_id: caller.orgId,
        user_id: caller.id,
        thread_id: threadId,
        taken_by: caller.name,
        point: lat === undefined || lng === undefined ? null : { lat, lng },
        at: new Date(toServerTime(at, getPlausibleArrival(capture, arrival))),
        received_at: new Date(arrival.receivedAt),
        bytes: body,
    })
    if (!isNew) await requirePhoto(db, caller, params.photoId, threadId)
}

/** The desk sees every photo of its organisation. A patroller sees those of their checkpoints, messages and rounds. */
async function canViewPhoto(
    db: Db,
    member: Member,
    { id, user_id: takenBy, thread_id: threadId }: PhotoOrigin,
): Promise<boolean> {
    if (member.role !== 'patroller' || takenBy === member.id) return true
    if (threadId === null) return isReferencePhotoFor(db, member.id, id)
    if (await wasSentPhoto(db, member, threadId, id)) return true
    const round = await findAccessibleRound(db, member, threadId)
    return (
        round !== undefined &&
        isOnRound(member, round) &&
        isEvidenceOn(db, round.id, id)
    )
}

/** Only the uploaded bytes are stored. A copy is made when it is asked for. */
export async function getPhoto(
    db: Db,
    member: Member,
    photoId: string,
    copy: PhotoCopy,
): Promise<Uint8Array> {
    const origin = orNotFound(await findPhoto(db, member, photoId))
    if (!(await canViewPhoto(db, member, origin)))
        throw new HttpError(404, 'notFound')
    const {
        bytes,
        at,
        timeZone,
        point,
        taken_by: name,
    } = await selectPhoto(db, origin.id)
    if (copy === 'original') return bytes
    const stamp = { at: at.getTime(), timeZone, point, name }
    const band = copy === 'thumbnail' ? null : await drawBand(stamp)
    // 1.0.0 stored photos without decoding them.
    return decodeJpeg(bytes, new HttpError(422, 'photoUnreadable'), (image) =>
        band ? createStampedCopy(image, band) : createThumbnail(image),
    )
}
