import { PHOTO_LONG_EDGE_PX } from '@wardline/domain/photos/api'
import sharp, { type Sharp } from 'sharp'
import { HttpError } from '../platform/httpError.ts'

const START_OF_IMAGE = Buffer.from([0xff, 0xd8, 0xff])
const END_OF_IMAGE = Buffer.from([0xff, 0xd9])
const START_OF_SCAN = Buffer.from([0xff, 0xda])

/** A progressive JPEG has about ten scans, and each costs a pass over all its pixels. */
const MAX_SCANS = 100

/** Markers within metadata count too, such as an embedded thumbnail's. */
function hasTooManyScans(bytes: Buffer): boolean {
    let from = 0
    for (let scans = 0; scans <= MAX_SCANS; scans++) {
        from = bytes.indexOf(START_OF_SCAN, from) + 1
        if (from === 0) return false
    }
    return true
}

/** Runs `work` on the photo, which is shown as far as it goes if it is damaged. One that cannot be decoded is refused. */
export async function decodeJpeg<Result>(
    photo: Uint8Array,
    refusal: HttpError,
    work: (image: Sharp) => Promise<Result>,
): Promise<Result> {
    const bytes = Buffer.from(photo.buffer, photo.byteOffset, photo.byteLength)
    // Checked first, so that sharp's readers for other formats never see an upload.
    if (
        !bytes.subarray(0, START_OF_IMAGE.length).equals(START_OF_IMAGE) ||
        bytes.lastIndexOf(END_OF_IMAGE) < 0 ||
        hasTooManyScans(bytes)
    )
        throw refusal
    return work(
        sharp(bytes, {
            failOn: 'none',
            autoOrient: true,
            limitInputPixels: false,
        }),
    ).catch(() => {
        throw refusal
    })
}

export async function requireJpeg(upload: Uint8Array): Promise<void> {
    const refusal = new HttpError(400, 'photoNotJpeg')
    const { width, height } = await decodeJpeg(upload, refusal, (image) =>
        image.metadata(),
    )
    if (Math.max(width, height) > PHOTO_LONG_EDGE_PX)
        throw new HttpError(400, 'photoTooManyPixels', {
            max: PHOTO_LONG_EDGE_PX,
        })
    // The first pixel needs every table, and spares a burst of uploads the decoding of the rest.
    await decodeJpeg(upload, refusal, (image) =>
        image
            .extract({ left: 0, top: 0, width: 1, height: 1 })
            .raw()
            .toBuffer(),
    )
}
