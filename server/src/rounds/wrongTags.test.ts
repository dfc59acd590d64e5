import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    getCheckpoint,
    readWrongTag,
    startRound,
    UNKNOWN_TAG_UID,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'
import { listAttempts } from './readOperations.ts'

test('a wrong tag alerts once for each checkpoint and tag, and says whose tag it is', async ({
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const dockTag = getCheckpoint(round, 3).nfcUid!
    await startRound(guard, round)

    await readWrongTag(guard, round, 1)
    await readWrongTag(guard, round, 1, { tagUid: '04:de:ad:be:ef:00:01' })
    await readWrongTag(guard, round, 3)
    const { progress } = await verifyVisit(guard, round, 1, { tagUid: dockTag })
    await expect(
        readWrongTag(guard, round, 3, { tagUid: dockTag }),
    ).rejects.toMatchObject({ code: 'tagIsTheRightOne' })

    expect(progress).not.toContain('verified')
    const facts = (await getAlerts(firm)).map((alert) => alert.facts)
    expect(facts).toHaveLength(3)
    const atGate = {
        type: 'nfc_mismatch',
        checkpointName: 'Main gate',
        expectedUid: getCheckpoint(round, 1).nfcUid,
    }
    expect(facts).toContainEqual({
        ...atGate,
        readUid: UNKNOWN_TAG_UID,
        tagBelongsTo: null,
    })
    expect(facts).toContainEqual({
        ...atGate,
        readUid: dockTag,
        tagBelongsTo: 'Loading dock',
    })
})

test('tag A read three times while the screen advances to B is one visit and no alert', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm, {
        checkpoints: { A: ['nfc'], B: ['nfc'] },
    })
    const tagUid = getCheckpoint(round, 1).nfcUid!
    await startRound(guard, round)

    await verifyVisit(guard, round, 1)
    await readWrongTag(guard, round, 2, { tagUid })
    await testServer.advance(2 * SECOND)
    await readWrongTag(guard, round, 2, { tagUid })
    expect(await listAttempts(testServer.db, round.id)).toHaveLength(1)
    expect(await getAlerts(firm)).toEqual([])

    await testServer.advance(MINUTE)
    await readWrongTag(guard, round, 2, { tagUid })
    expect(await getAlerts(firm)).toMatchObject([
        { facts: { checkpointName: 'B', tagBelongsTo: 'A' } },
    ])
})
