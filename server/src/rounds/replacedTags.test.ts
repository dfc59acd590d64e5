import { roundsApi } from '@wardline/domain/rounds/api'
import { evaluateTag } from '@wardline/domain/rounds/evidence'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    getCheckpoint,
    readWrongTag,
    skipVisit,
    startRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts, minute } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

const [SECOND_TAG, THIRD_TAG] = ['04A1B2C3D4E5F6', '04A1B2C3D4E5F7']

async function planReception(firm) {
    const { round } = await planDepot(firm, {
        checkpoints: { Reception: ['nfc', 'geo'] },
    })
    const reception = getCheckpoint(round, 1)
    const replaceTag = (nfcUid: string) =>
        firm.admin.call(checkpointsApi.revise, {
            params: { checkpointId: reception.id },
            body: { ...reception, nfcUid },
        })
    return { round, replaceTag, firstTag: reception.nfcUid }
}

test.for(['old', 'new'])(
    'where a tag is replaced during a round, the %s one passes on the phone and on the server',
    async (which, { testServer, firm }) => {
        const { guard } = firm
        const { round, replaceTag, firstTag } = await planReception(firm)
        const tagUid = which === 'old' ? firstTag : SECOND_TAG
        await startRound(guard, round)
        await testServer.advance(MINUTE)
        const phone = await openLive(testServer.url, guard.token)

        await replaceTag(SECOND_TAG)

        await expect
            .poll(() => phone.frames)
            .toContainEqual({ type: 'rounds.changed' })
        const [read] = (await guard.call(roundsApi.today)).rounds
        expect(evaluateTag(getCheckpoint(read, 1), tagUid)).toBeNull()
        expect(await verifyVisit(guard, round, 1, { tagUid })).toMatchObject({
            progress: ['verified'],
        })
        expect(await getAlerts(firm)).toEqual([])
    },
)

test('a new tag that an offline phone took for a wrong one verifies its checkpoint, though it was replaced again', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round, replaceTag } = await planReception(firm)
    await testServer.advance(MINUTE)
    await replaceTag(SECOND_TAG)
    await testServer.advance(89 * MINUTE)
    await replaceTag(THIRD_TAG)

    await startRound(guard, round, guard.newWrite(minute(2)))
    await readWrongTag(guard, round, 1, {
        ...guard.newWrite(minute(3)),
        tagUid: SECOND_TAG,
    })

    expect(
        await skipVisit(guard, round, 1, guard.newWrite(minute(4))),
    ).toMatchObject({
        status: 'completed',
        visits: [{ status: 'verified', attempt: { tagUid: SECOND_TAG } }],
    })
    expect(await getAlerts(firm, 'nfc_mismatch')).toEqual([])
})

test('a tag that was never issued with the round, and was replaced before it was read, is a wrong one', async ({
    testServer,
    firm,
}) => {
    const { round, replaceTag } = await planReception(firm)
    await startRound(firm.guard, round)
    for (const tag of [SECOND_TAG, THIRD_TAG]) {
        await testServer.advance(MINUTE)
        await replaceTag(tag)
    }

    expect(
        await verifyVisit(firm.guard, round, 1, { tagUid: SECOND_TAG }),
    ).toMatchObject({ shortfalls: ['wrong_tag'] })
    expect(await getAlerts(firm, 'nfc_mismatch')).toHaveLength(1)
})
