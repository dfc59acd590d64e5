import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { z } from 'zod'
import { readTolerantly, withBlanks, withFallback } from './tolerantReader.ts'

const colour = withFallback(z.enum(['red', 'grey']), () => 'grey' as const)
const size = z.enum(['small', 'large'])
const item = z.object({
    name: z.string().max(5),
    colour,
    size,
    box: z.object({ size }).nullable(),
    spare: size.optional(),
    shape: z.discriminatedUnion('type', [
        z.object({ type: z.literal('ball') }),
        z.object({ type: z.literal('cube'), faces: z.array(size) }),
    ]),
})
const page = z.object({ items: z.array(item) })

const BALL = {
    name: 'Ball',
    colour: 'red',
    size: 'small',
    box: { size: 'large' },
    shape: { type: 'ball' },
}

test.each([
    ['its fallback', { colour: 'teal' }, { colour: 'grey' }],
    ['null', { box: { size: 'huge' } }, { box: null }],
    ['absent', { spare: 'huge' }, { spare: undefined }],
    [
        'left out of the nearest list',
        { shape: { type: 'cube', faces: ['huge', 'small'] } },
        { shape: { type: 'cube', faces: ['small'] } },
    ],
])('an unknown choice becomes %s, and the rest is kept', (_, sent, kept) => {
    expect(readTolerantly(page, { items: [{ ...BALL, ...sent }] })).toEqual({
        data: { items: [{ ...BALL, ...kept }] },
        complete: false,
    })
})

test('new fields and raised limits cost nothing', () => {
    const name = 'A longer name'

    expect(readTolerantly(item, { ...BALL, name, grams: 5 })).toMatchObject({
        data: { ...BALL, name },
        complete: true,
    })
})

test('there is no data where nothing can stand in', () => {
    expect(readTolerantly(item, { ...BALL, size: 'huge' })).toEqual({
        data: undefined,
        complete: false,
    })
})

test('where nothing may be omitted, only a fallback is taken', () => {
    const sized = withBlanks(item.clone(), () => ({ size: 'small' as const }))
    const readList = (sent: object, mayOmit: boolean) =>
        readTolerantly(z.array(sized), [{ ...BALL, ...sent }], { mayOmit }).data

    expect(readList({ size: 'huge' }, true)).toEqual([BALL])
    expect(readList({ colour: 'teal' }, false)).toEqual([
        { ...BALL, colour: 'grey' },
    ])
    for (const field of ['name', 'size', 'box', 'spare'])
        expect(readList({ [field]: 7 }, false)).toBeUndefined()
})

test('a fallback leaves the schema strict', () => {
    expect(colour.safeParse('teal').success).toBe(false)
})

test('whatever one item holds, the others are read and all that is given has its shape', async () => {
    const shapeAlone = z.array(item.extend({ name: z.string() }))
    const field = fc.constantFrom(...Object.keys(item.shape))

    await fc.assert(
        fc.asyncProperty(field, fc.jsonValue(), async (name, value) => {
            const items = [BALL, { ...BALL, [name]: value }, value, BALL]
            const read = readTolerantly(page, { items }).data!.items

            expect([read[0], read.at(-1)]).toEqual([BALL, BALL])
            expect(shapeAlone.safeParse(read).error).toBeUndefined()
        }),
        { seed: 11 },
    )
})

test('a default is filled in beside a value that is over its limit', () => {
    const schema = item.extend({ tags: z.array(size).default([]) })
    const sent = { ...BALL, name: 'Basketball' }

    expect(readTolerantly(schema, sent).data).toEqual({ ...sent, tags: [] })
})
