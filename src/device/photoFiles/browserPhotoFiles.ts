import { PHOTO_TYPE } from '@wardline/domain/photos/api'
import type { PhotoFiles } from './photoFiles'

const FOLDER = '/photo-files/'

const openCache = (): Promise<Cache> => caches.open('wardline.photos')
const toKey = (name: string): string => FOLDER + encodeURIComponent(name)

async function find(name: string): Promise<Blob | undefined> {
    const kept = await (await openCache()).match(toKey(name))
    return kept?.blob()
}

export function createBrowserPhotoFiles(): PhotoFiles {
    const objectUrls = new Map<string, string>()

    function revokeUrl(name: string): void {
        const objectUrl = objectUrls.get(name)
        if (objectUrl) URL.revokeObjectURL(objectUrl)
        objectUrls.delete(name)
    }

    return {
        save: async (name, jpeg) => {
            const file = new Blob([jpeg.slice()], { type: PHOTO_TYPE })
            await (await openCache()).put(toKey(name), new Response(file))
            revokeUrl(name)
        },
        read: async (name) => {
            const file = await find(name)
            return file ? new Uint8Array(await file.arrayBuffer()) : null
        },
        getUri: async (name) => {
            const file = await find(name)
            if (!file) return null
            const objectUrl = objectUrls.get(name) ?? URL.createObjectURL(file)
            objectUrls.set(name, objectUrl)
            return objectUrl
        },
        remove: async (name) => {
            await (await openCache()).delete(toKey(name))
            revokeUrl(name)
        },
        names: async () =>
            (await (await openCache()).keys()).map(({ url }) =>
                decodeURIComponent(new URL(url).pathname.slice(FOLDER.length)),
            ),
    }
}
