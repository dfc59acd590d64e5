import sharp from 'sharp'

/** A progressive JPEG whose last scan is repeated with no data. It is small, and takes seconds to decode. */
export async function drawManyScans(count: number): Promise<Buffer> {
    const jpeg = await sharp({
        create: { width: 1600, height: 1600, channels: 3, background: 'grey' },
    })
        .jpeg({ progressive: true })
        .toBuffer()
    const start = jpeg.lastIndexOf(Buffer.from([0xff, 0xda]))
    const header = jpeg.subarray(
        start,
        start + 2 + jpeg.readUInt16BE(start + 2),
    )
    return Buffer.concat([
        jpeg.subarray(0, -2),
        Buffer.alloc(count * header.length, header),
        jpeg.subarray(-2),
    ])
}
