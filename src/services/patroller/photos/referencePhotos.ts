import { photosApi } from '@wardline/domain/photos/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import pLimit from 'p-limit'
import type { Core } from '../../core'

const PREFIX = 'reference-'

export function getReferenceFileName(photoId: string): string {
    return `${PREFIX}${photoId}.jpg`
}

/** Returns a function that leaves exactly the reference photos of the listed rounds on the device, as far as it can. */
export function createReferencePhotoSync(
    { api, connectivity, errorLog, devices: { photoFiles } }: Core,
    getRounds: () => readonly Round[],
): () => void {
    const limit = pLimit(1)

    async function download(photoId: string): Promise<void> {
        const jpeg = await api.call(photosApi.read, {
            params: { photoId },
            query: { copy: 'original' },
        })
        await photoFiles.save(getReferenceFileName(photoId), jpeg)
    }

    async function sync(): Promise<void> {
        const wanted = new Map(
            getRounds()
                .flatMap(({ visits }) => visits)
                .flatMap(({ checkpoint }) => checkpoint.refPhotoId ?? [])
                .map((photoId) => [getReferenceFileName(photoId), photoId]),
        )
        for (const name of await photoFiles.names()) {
            const isWanted = wanted.delete(name)
            if (!isWanted && name.startsWith(PREFIX))
                await photoFiles.remove(name)
        }
        // One that fails is asked for again with the next list.
        for (const photoId of wanted.values()) {
            if (!connectivity.getState().reachable) return
            await download(photoId).catch(
                errorLog.catchAs('referencePhoto.write'),
            )
        }
    }

    return () => {
        limit(sync).catch(errorLog.catchAs('referencePhoto.remove'))
    }
}
