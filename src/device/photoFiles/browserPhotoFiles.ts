import { PHOTO_TYPE } from '@wardline/domain/photos/api'
import type { PhotoFiles } from './photoFiles'

const FOLDER = '/photo-files/'

const shelf = (): Promise<Cache> => caches.open('wardline.photos')
const keyOf = (name: string): string => FOLDER + encodeURIComponent(name)

async function find(name: string): Promise<Blob | undefined> {
    const kept = await (await shelf()).match(keyOf(name))
    return kept?.blob()
}

export function createBrowserPhotoFiles(): PhotoFiles {
    const addresses = new Map<string, string>()

    function forgetAddress(name: string): void {
        const address = addresses.get(name)
        if (address) URL.revokeObjectURL(address)
        addresses.delete(name)
    }

    return {
        save: async (name, jpeg) => {
            const file = new Blob([jpeg.slice()], { type: PHOTO_TYPE })
            await (await shelf()).put(keyOf(name), new Response(file))
            forgetAddress(name)
        },
        read: async (name) => {
            const file = await find(name)
            return file ? new Uint8Array(await file.arrayBuffer()) : null
        },
        getUri: async (name) => {
            const file = await find(name)
            if (!file) return null
            const address = addresses.get(name) ?? URL.createObjectURL(file)
            addresses.set(name, address)
            return address
        },
        remove: async (name) => {
            await (await shelf()).delete(keyOf(name))
            forgetAddress(name)
        },
        names: async () =>
            (await (await shelf()).keys()).map(({ url }) =>
                decodeURIComponent(new URL(url).pathname.slice(FOLDER.length)),
            ),
    }
}
