import { PHOTO_LONG_EDGE_PX } from '@wardline/domain/photos/api'
import sharp from 'sharp'
import { HttpError } from '../platform/httpError.ts'

const START_OF_IMAGE = Buffer.from([0xff, 0xd8, 0xff])
const END_OF_IMAGE = Buffer.from([0xff, 0xd9])

/** Reads the markers and the header but decodes no pixels, so that a burst of uploads takes no time from an SOS. */
export async function requireJpeg(upload: Uint8Array): Promise<void> {
    const bytes = Buffer.from(
        upload.buffer,
        upload.byteOffset,
        upload.byteLength,
    )
    // Checked first, so that sharp's readers for other formats never see an upload.
    if (
        !bytes.subarray(0, START_OF_IMAGE.length).equals(START_OF_IMAGE) ||
        bytes.lastIndexOf(END_OF_IMAGE) < 0
    )
        throw new HttpError(400, 'photoNotJpeg')
    const { width, height } = await sharp(bytes, { limitInputPixels: false })
        .metadata()
        .catch(() => {
            throw new HttpError(400, 'photoNotJpeg')
        })
    if (Math.max(width, height) > PHOTO_LONG_EDGE_PX)
        throw new HttpError(400, 'photoTooManyPixels', {
            max: PHOTO_LONG_EDGE_PX,
        })
}
