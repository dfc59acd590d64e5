import {
    PHOTO_LONG_EDGE_PX,
    MAX_PHOTO_BYTES,
} from '@wardline/domain/photos/api'
import { toByteArray } from 'base64-js'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { deleteTempFile } from './deleteTempFile'

const QUALITIES = [0.8, 0.6, 0.4, 0.25]
// The grain of a night shot can defeat every quality at full size.
const LONG_EDGES = [1, 0.75, 0.5].map((share) => share * PHOTO_LONG_EDGE_PX)

async function compressAtSize(
    uri: string,
    longEdge: number,
): Promise<Uint8Array | null> {
    const context = ImageManipulator.manipulate(uri, {
        maxWidth: longEdge,
        maxHeight: longEdge,
    })
    const image = await context.renderAsync().finally(() => {
        context.release()
    })
    try {
        for (const compress of QUALITIES) {
            const saved = await image.saveAsync({
                format: SaveFormat.JPEG,
                compress,
                base64: true,
            })
            deleteTempFile(saved.uri)
            if (!saved.base64)
                throw new Error('The photo could not be encoded.')
            const bytes = toByteArray(saved.base64)
            if (bytes.length < MAX_PHOTO_BYTES) return bytes
        }
        return null
    } finally {
        image.release()
    }
}

/** The best JPEG of this picture that is within the photo limits. */
export async function compressPhoto(uri: string): Promise<Uint8Array> {
    for (const longEdge of LONG_EDGES) {
        const jpeg = await compressAtSize(uri, longEdge)
        if (jpeg) return jpeg
    }
    throw new Error('The photo could not be made small enough.')
}
