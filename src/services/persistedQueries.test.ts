import { expect, test } from '@jest/globals'
import { roundsApi } from '@wardline/domain/rounds/api'
import {
    round as roundSchema,
    roundSummary,
} from '@wardline/domain/rounds/schemas'
import { NIGHT, PEOPLE } from '../test/samples'
import { startTestPhone } from '../test/testPhone'
// A round as release 1.0.0 kept it. Never edit it.
import kept from './round1.0.fixture.json'

const AUTHOR = PEOPLE.patroller.id

function storedQuery(queryKey: unknown[], data: unknown) {
    return {
        queryKey,
        queryHash: JSON.stringify(queryKey),
        state: { data, dataUpdatedAt: NIGHT, status: 'success' },
    }
}

test('the rounds that 1.0.0 kept open offline, with every field of today', async () => {
    const phone = await startTestPhone()
    await phone.set({ airplane: true })
    const historyKey = [roundsApi.history.path, { query: {} }, 'pages']
    const queries = [
        storedQuery([roundsApi.today.path, {}], { rounds: [kept] }),
        storedQuery(historyKey, {
            pages: [{ items: [kept], next: null }],
            pageParams: [null],
        }),
    ]
    phone.rows.set(
        `wardline.reads.${AUTHOR}`,
        JSON.stringify({
            buster: '',
            timestamp: NIGHT,
            clientState: { mutations: [], queries },
        }),
    )
    phone.rows.set(`wardline.round.${AUTHOR}.${kept.id}`, JSON.stringify(kept))

    await phone.restart()

    const { todaysRounds, queries: cache } = phone.app
    for (const round of [
        todaysRounds.get()[0],
        phone.outbox().rounds[kept.id],
    ]) {
        expect(round).toMatchObject(kept)
        expect(roundSchema.parse(round)).toEqual(round)
    }
    const [past] = cache.client.getQueryData(historyKey).pages[0].items
    expect(past).toMatchObject({ ...roundSummary.parse(past), id: kept.id })
})
