import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildLog } from './log.ts'
import { entryKind } from './schemas.ts'

const time = fc.integer({ min: 0, max: 20 })
const kinds = entryKind.options.filter(
    (kind) => kind !== 'shown' && kind !== 'renotified',
)

test('whatever their times, the log has each entry and each message once, in its own order', async () => {
    await fc.assert(
        fc.property(
            fc.array(fc.record({ kind: fc.constantFrom(...kinds), at: time })),
            fc.array(time),
            (entries, arrivals) => {
                const timeline = entries.map((entry, seq) => ({
                    ...entry,
                    seq,
                }))
                const messages = arrivals.map((receivedAt, id) => ({
                    id: `message ${id}`,
                    sender: { name: 'Amara Osei' },
                    receivedAt,
                }))
                const alert = { facts: { type: 'emergency' }, causes: [] }

                const lines = buildLog((key) => key, {
                    alert,
                    timeline,
                    messages,
                })

                expect(lines.flatMap(({ entry }) => entry ?? [])).toEqual(
                    timeline,
                )
                expect(lines.flatMap(({ message }) => message ?? [])).toEqual(
                    messages,
                )
            },
        ),
        { seed: 1 },
    )
})
