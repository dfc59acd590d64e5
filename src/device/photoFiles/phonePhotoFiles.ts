import { Directory, File, Paths } from 'expo-file-system'
import type { PhotoFiles } from './photoFiles'

/** The system purges the cache folder, so photos live among the documents. Their path changes when iOS updates the app. */
export function createPhonePhotoFiles(): PhotoFiles {
    const folder = new Directory(Paths.document, 'photos')

    function find(name: string): File | null {
        const file = new File(folder, name)
        return file.exists ? file : null
    }

    return {
        save: async (name, jpeg) => {
            // Moved into place only when whole, so that a full disk leaves no half of a photo to upload.
            const draft = new File(Paths.cache, `${name}.part`)
            await draft.write(jpeg)
            folder.create({ idempotent: true })
            await draft.move(new File(folder, name), { overwrite: true })
        },
        read: async (name) => (await find(name)?.bytes()) ?? null,
        getUri: (name) => Promise.resolve(find(name)?.uri ?? null),
        remove: (name) => {
            find(name)?.delete()
            return Promise.resolve()
        },
        names: () =>
            Promise.resolve(
                folder.exists ? folder.list().map(({ name }) => name) : [],
            ),
    }
}
