import { type PhotoCopy, photosApi } from '@wardline/domain/photos/api'
import { getCurrentFix } from '@wardline/domain/rounds/evidence'
import { DAY } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import { z } from 'zod'
import type { LocationStore } from '../../../stores/locationStore'
import type { Core } from '../../core'
import { DRAFT_KEY_PREFIX } from '../../drafts'
import { fetchPhotoDataUri } from '../../photoDataUri'
import { ITEM_KEY_PREFIX } from '../outbox/outboxStorage'
import {
    NotSavedError,
    parseJson,
    PhotoNotReadError,
    readByPrefix,
} from '../../storage'
import type { Stamps } from '../stamps'
import { getReferenceFileName } from './referencePhotos'

const METADATA_KEY_PREFIX = 'wardline.photo.'
const TAKEN_FILE = /^taken-(.+)\.jpg$/
const MAX_READ_ATTEMPTS = 3

/** When and where a photo was taken, by the phone. It waits beside the file. */
const storedMetadata = z.object({
    format: z.literal(1),
    at: z.number(),
    reckonedAt: z.number().optional(),
    lat: z.number().optional(),
    lng: z.number().optional(),
})
type StoredMetadata = z.infer<typeof storedMetadata>

export interface Photos {
    /** Stores a photo that was just taken, with the time and position, and returns its id. */
    readonly save: (jpeg: Uint8Array) => Promise<string>
    /** Sends a saved photo, if it is still here, and then removes it. A reference photo has no thread. */
    readonly upload: (
        photoId: string,
        threadId: string | null,
        canSend?: () => boolean,
    ) => Promise<void>
    readonly discard: (photoId: string) => Promise<void>
    /** A URI that an `Image` can show: the file where there is one, and otherwise the server's copy. */
    readonly getUri: (photoId: string, copy: PhotoCopy) => Promise<string>
    /** Removes photos that were taken over a day ago and never became part of anyone's record or draft. */
    readonly sweep: () => Promise<void>
}

function getTakenFileName(photoId: string): string {
    return `taken-${photoId}.jpg`
}

export function getPhotoQueryKey(photoId: string): string[] {
    return [photosApi.read.path, photoId]
}

export function createPhotos(
    { api, queries, devices, errorLog, clock: serverClock }: Core,
    location: LocationStore,
    stamps: Stamps,
): Photos {
    const { photoFiles, storage, clock } = devices
    const failedReads = new Map<string, number>()

    async function readMetadata(
        photoId: string,
    ): Promise<StoredMetadata | null> {
        return parseJson(
            storedMetadata,
            await storage.getItem(METADATA_KEY_PREFIX + photoId),
            errorLog.catchAs('photo.parse'),
        )
    }

    async function load(
        photoId: string,
    ): Promise<[Uint8Array | null, StoredMetadata | null]> {
        try {
            return [
                await photoFiles.read(getTakenFileName(photoId)),
                await readMetadata(photoId),
            ]
        } catch (cause) {
            errorLog.record('photo.read', cause)
            const failures = (failedReads.get(photoId) ?? 0) + 1
            failedReads.set(photoId, failures)
            throw failures < MAX_READ_ATTEMPTS
                ? cause
                : new PhotoNotReadError(cause)
        }
    }

    // A file that cannot be removed now is left for the next sweep.
    async function discard(photoId: string): Promise<void> {
        await photoFiles
            .remove(getTakenFileName(photoId))
            .then(() => storage.removeItem(METADATA_KEY_PREFIX + photoId))
            .catch(errorLog.catchAs('photo.remove'))
    }

    return {
        discard,
        save: async (jpeg) => {
            const photoId = randomUUID()
            const { at, unverified } = stamps.next(photoId).capture
            const position = getCurrentFix(location.getState().fix, at)
            const metadata: StoredMetadata = {
                format: 1,
                at,
                reckonedAt: unverified ? undefined : serverClock.now(),
                lat: position?.lat,
                lng: position?.lng,
            }
            try {
                await storage.setItem(
                    METADATA_KEY_PREFIX + photoId,
                    JSON.stringify(metadata),
                )
                await photoFiles.save(getTakenFileName(photoId), jpeg)
            } catch (cause) {
                errorLog.record('photo.write', cause)
                await discard(photoId)
                throw new NotSavedError(cause)
            }
            return photoId
        },
        upload: async (photoId, threadId, canSend = () => true) => {
            const [jpeg, metadata] = await load(photoId)
            if (!jpeg || !canSend()) return
            await api.call(photosApi.upload, {
                params: { photoId },
                query: {
                    at: metadata?.at ?? clock.now(),
                    reckonedAt: metadata?.reckonedAt,
                    lat: metadata?.lat,
                    lng: metadata?.lng,
                    threadId: threadId ?? undefined,
                },
                body: jpeg,
            })
            await discard(photoId)
            void queries.client.invalidateQueries({
                queryKey: getPhotoQueryKey(photoId),
            })
        },
        getUri: async (photoId, copy) =>
            (await photoFiles.getUri(getTakenFileName(photoId))) ??
            (await photoFiles.getUri(getReferenceFileName(photoId))) ??
            fetchPhotoDataUri(api, photoId, copy),
        sweep: async () => {
            const names = await photoFiles.names()
            // The raw text of every author's rows, so that even a row which cannot be read keeps its photos.
            const inUse = [
                ...(await readByPrefix(storage, ITEM_KEY_PREFIX)),
                ...(await readByPrefix(storage, DRAFT_KEY_PREFIX)),
            ].join()
            for (const name of names) {
                const photoId = TAKEN_FILE.exec(name)?.[1]
                if (!photoId || inUse.includes(photoId)) continue
                const takenAt = (await readMetadata(photoId))?.at ?? 0
                if (clock.now() - takenAt > DAY) await discard(photoId)
            }
        },
    }
}
