import { expect, test } from '@jest/globals'
import { roundsApi } from '@wardline/domain/rounds/api'
import { PEOPLE } from '../../../test/samples'
import { startTestPhone } from '../../../test/testPhone'

/** The server answers that step with its round, changed so. */
function answer({ server }, endpoint, changes) {
    server.on(endpoint, () => ({
        ...server.state.round,
        ...changes,
        version: 9,
    }))
}

test.each([
    [{ shortfalls: ['no_photo'] }, /^“.+” does not count\. No photo\.$/],
    [{ visits: [] }, /^A checkpoint was taken off/],
])(
    'evidence that the server answers with %j stays in view, across a restart',
    async (changes, reason) => {
        const phone = await startTestPhone()
        const { id, nfcUid } = phone.round.visits[0].checkpoint
        answer(phone, roundsApi.verify, changes)
        await phone.app.patrol.start(phone.round)
        await phone.app.patrol.verify(phone.round.id, {
            checkpointId: id,
            tagUid: nfcUid,
            photoId: null,
            fix: null,
        })
        await phone.sendMessage('Gate done')

        await phone.restart()

        expect(phone.outbox().items).toMatchObject([
            {
                kind: 'verify',
                status: 'refused',
                lastError: expect.stringMatching(reason),
            },
        ])
        expect(phone.shown().version).toBe(9)
    },
)

test('a Submit that leaves its round incomplete says so', async () => {
    const phone = await startTestPhone()
    answer(phone, roundsApi.submit, { status: 'incomplete' })

    await phone.app.patrol.submit(phone.round.id)
    await phone.settle()

    expect(phone.outbox().items).toMatchObject([
        { lastError: `“${phone.round.name}” is recorded as incomplete.` },
    ])
})

test('a guard whose Start joins a colleague is told, and is still tracked', async () => {
    const phone = await startTestPhone()
    answer(phone, roundsApi.start, {
        status: 'in_progress',
        startedAt: Date.now(),
        patroller: PEOPLE.operator,
        coPatrollers: [PEOPLE.patroller],
    })

    await phone.app.patrol.start(phone.round)
    await phone.settle()

    expect(phone.app.toasts.getState().text).toMatch(/^A colleague started/)
    expect(phone.outbox().items).toEqual([])
    expect(phone.app.locationWatcher.store.getState().roundId).toBe(
        phone.round.id,
    )
})
