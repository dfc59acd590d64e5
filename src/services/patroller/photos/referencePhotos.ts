import { photosApi } from '@wardline/domain/photos/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Core } from '../../core'
import { takeTurns } from '../inTurn'

const PREFIX = 'reference-'

export function referenceFile(photoId: string): string {
    return `${PREFIX}${photoId}.jpg`
}

/** Gives a function that leaves exactly the reference photos of the listed rounds on the device, as far as it can. */
export function referencePhotoKeeper(
    { api, connectivity, devices: { photoFiles } }: Core,
    listed: () => readonly Round[],
): () => Promise<void> {
    const inTurn = takeTurns()

    async function download(photoId: string): Promise<void> {
        const jpeg = await api.call(photosApi.read, {
            params: { photoId },
            query: { copy: 'original' },
        })
        await photoFiles.save(referenceFile(photoId), jpeg)
    }

    async function keep(): Promise<void> {
        const wanted = new Map(
            listed()
                .flatMap(({ visits }) => visits)
                .flatMap(({ checkpoint }) => checkpoint.refPhotoId ?? [])
                .map((photoId) => [referenceFile(photoId), photoId]),
        )
        for (const name of await photoFiles.names()) {
            const isWanted = wanted.delete(name)
            if (!isWanted && name.startsWith(PREFIX))
                await photoFiles.remove(name)
        }
        // One that fails is asked for again with the next list.
        for (const photoId of wanted.values()) {
            if (!connectivity.getState().reachable) return
            await download(photoId).catch(() => undefined)
        }
    }

    return () => inTurn(keep).catch(() => undefined)
}
