import { File } from 'expo-file-system'

/** The camera and the compressor leave their results in the cache folder. */
export function discardScratch(uri: string): void {
    new File(uri).delete()
}
