import { randomUUID } from 'node:crypto'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import {
    MAX_PHOTO_BYTES,
    type PhotoCopy,
    type PhotoMetadata,
    photosApi,
} from '@wardline/domain/photos/api'
import sharp from 'sharp'
import { expect } from 'vitest'
import { planDepot, uploadPhoto } from '../../../dev/server/fixtures/depot.ts'
import { type Actor, createFirm } from '../../../dev/server/fixtures/firm.ts'
import { getCheckpoint } from '../../../dev/server/fixtures/roundSteps.ts'
import { drawManyScans } from '../../../testing/manyScans.ts'
import { sendMessage } from '../test/messages.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { formatStamp } from './copies.ts'

const grey = (width: number, height: number) =>
    sharp({ create: { width, height, channels: 3, background: '#808080' } })

async function put(
    actor: Actor,
    body: Uint8Array,
    metadata: Partial<PhotoMetadata> = {},
    photoId: string = randomUUID(),
) {
    await actor.call(photosApi.upload, {
        params: { photoId },
        query: { at: NIGHT, ...metadata },
        body,
    })
    return photoId
}

async function get(
    actor: Actor,
    photoId: string,
    copy: PhotoCopy = 'original',
) {
    return Buffer.from(
        await actor.call(photosApi.read, {
            params: { photoId },
            query: { copy },
        }),
    )
}

async function shadesIn(photo: Buffer, top: number) {
    const { channels } = await sharp(
        await sharp(photo)
            .extract({ left: 0, top, width: 800, height: 120 })
            .toBuffer(),
    ).stats()
    return channels[0]!.max - channels[0]!.min
}

test('the uploaded bytes are kept, and the stamp is burnt into a copy whatever the name holds', async ({
    testServer,
    firm,
}) => {
    const guard = await firm.addUser('patroller', 'Seán <b>O\'Neil & "Co"')
    const { round } = await planDepot(firm, { guard })
    const bytes = await grey(1600, 1200).jpeg().toBuffer()
    const metadata = { threadId: round.id, lat: 51.5074, lng: -0.0218 }

    const photoId = await put(guard, bytes, metadata)
    await put(guard, await grey(8, 8).jpeg().toBuffer(), metadata, photoId)

    expect((await get(firm.operator, photoId)).equals(bytes)).toBe(true)
    const stamped = await get(firm.operator, photoId, 'stamped')
    expect(await shadesIn(stamped, 0)).toBeLessThan(5)
    expect(await shadesIn(stamped, 1080)).toBeGreaterThan(180)
    expect(
        await sharp(await get(guard, photoId, 'thumbnail')).metadata(),
    ).toMatchObject({ width: 320, height: 240 })
    const { headers } = await fetch(`${testServer.url}/api/photos/${photoId}`, {
        headers: { authorization: `Bearer ${guard.token}` },
    })
    expect(headers.get('cache-control')).toMatch(/^private, max-age/)
    expect(headers.get('vary')).toContain('authorization')
})

test('the stamp gives site time, position and name', () => {
    const stamp = {
        at: NIGHT,
        timeZone: 'America/New_York',
        point: { lat: 40.7, lng: -74.006 },
        name: 'Amara Osei',
    }
    expect(formatStamp(stamp)).toEqual([
        '2027-01-13 20:00:00 · America/New York',
        '40.70000, -74.00600 · Amara Osei',
    ])
})

test('a photo of any shape is stamped, the right way up', async ({ firm }) => {
    const shapes = [
        [grey(1, 1), { width: 1, height: 1 }],
        [grey(1600, 10), { width: 1600, height: 10 }],
        [
            grey(800, 600).withMetadata({ orientation: 6 }),
            { width: 600, height: 800 },
        ],
    ] as const
    for (const [picture, size] of shapes) {
        const photoId = await put(firm.admin, await picture.jpeg().toBuffer())
        expect(
            await sharp(await get(firm.admin, photoId, 'stamped')).metadata(),
        ).toMatchObject(size)
    }
})

test('what is not a whole JPEG within the limits is refused, and nothing is stored', async ({
    testServer,
    firm,
}) => {
    const jpeg = await grey(800, 600).jpeg().toBuffer()
    const uploads = [
        [await grey(800, 600).png().toBuffer(), 'photoNotJpeg'],
        [
            Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
            'photoNotJpeg',
        ],
        [jpeg.subarray(0, -500), 'photoNotJpeg'],
        [Buffer.from([0xff, 0xd8, 0xff, 0xd9]), 'photoNotJpeg'],
        [await grey(900, 1601).jpeg().toBuffer(), 'photoTooManyPixels'],
        [Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1), 'requestTooLarge'],
    ] as const

    for (const [bytes, code] of uploads)
        await expect(put(firm.admin, bytes)).rejects.toMatchObject({ code })

    expect(
        await testServer.db.selectFrom('photos').select('id').execute(),
    ).toEqual([])
})

/** 12-bit, with a quantisation table missing, and with 35,000 scans. */
async function createUndecodableJpegs() {
    const jpeg = await grey(800, 600).jpeg().toBuffer()
    const frame = jpeg.indexOf(Buffer.from([0xff, 0xc0]))
    const twelveBit = Buffer.from(jpeg)
    twelveBit.set([0xc1], frame + 1)
    twelveBit.set([12], frame + 4)
    const tableMissing = Buffer.from(jpeg)
    tableMissing.set([3], frame + 12)
    return [twelveBit, tableMissing, await drawManyScans(35_000)]
}

test('a JPEG that cannot be decoded is refused, and one that is stored already gives only its original', async ({
    testServer,
    firm,
}) => {
    const { admin, organisation } = firm
    const progressive = await grey(800, 600)
        .jpeg({ progressive: true })
        .toBuffer()
    await get(admin, await put(admin, progressive), 'thumbnail')

    for (const bytes of await createUndecodableJpegs()) {
        await expect(put(admin, bytes)).rejects.toMatchObject({
            code: 'photoNotJpeg',
        })

        const [id, at] = [randomUUID(), new Date(NIGHT)]
        await testServer.db
            .insertInto('photos')
            .values({
                id,
                org_id: organisation.id,
                user_id: admin.id,
                taken_by: admin.name,
                at,
                received_at: at,
                bytes,
            })
            .execute()
        for (const copy of ['thumbnail', 'stamped'] as const)
            await expect(get(admin, id, copy)).rejects.toMatchObject({
                status: 422,
                code: 'photoUnreadable',
            })
        expect((await get(admin, id)).equals(bytes)).toBe(true)
    }
})

test('a patroller sees the photos of their own rounds and emergencies, and the desk those of its organisation', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const [luis, rival] = [
        await firm.addUser('patroller', 'Luis Ferro'),
        await createFirm(testServer, 'Rival Guarding'),
    ]
    const { round } = await planDepot(firm)
    const press = guard.newWrite()
    await guard.call(sosApi.press, { body: press })
    const sendPhoto = async (threadId: string) => {
        const photoId = await uploadPhoto(operator, 'Gate', threadId)
        await sendMessage(operator, threadId, 'This gate.', { photoId })
        return photoId
    }
    const photoIds = [
        getCheckpoint(round, 3).refPhotoId!,
        await uploadPhoto(guard, 'Gate', round.id),
        await sendPhoto(round.id),
        await sendPhoto(press.clientId),
    ]

    for (const photoId of photoIds) {
        const results = await Promise.allSettled(
            [guard, operator, luis, rival.admin].map((actor) =>
                get(actor, photoId),
            ),
        )
        const [seen, hidden] = [
            { status: 'fulfilled' },
            { reason: { status: 404 } },
        ]
        expect(results).toMatchObject([seen, seen, hidden, hidden])
    }
    await expect(uploadPhoto(luis, 'Gate', round.id)).rejects.toMatchObject({
        status: 404,
    })
    await expect(uploadPhoto(guard, 'Gate')).rejects.toMatchObject({
        status: 403,
    })
})
