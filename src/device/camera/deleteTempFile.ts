import { File } from 'expo-file-system'

/** The camera and the compressor leave their results in the cache folder. */
export function deleteTempFile(uri: string): void {
    new File(uri).delete()
}
