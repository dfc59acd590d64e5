import { randomUUID } from 'node:crypto'
import { plansApi } from '@wardline/domain/plans/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { CheckpointDraft } from '@wardline/domain/sites/schemas'
import { expect } from 'vitest'
import {
    HARBOUR_DEPOT,
    planDepot,
    uploadPhoto,
} from '../../../dev/server/fixtures/depot.ts'
import { type Firm, createFirm } from '../../../dev/server/fixtures/firm.ts'
import { walkRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { test } from '../test/scenario.ts'

const GATE: CheckpointDraft = {
    name: 'Main gate',
    lat: 51.5074,
    lng: -0.0218,
    nfcUid: '04A23F1B6C8091',
    refPhotoId: null,
    radiusM: 30,
    methods: ['nfc'],
}

async function openSite({ admin }: Firm) {
    const site = await admin.call(sitesApi.create, { body: HARBOUR_DEPOT })
    const params = { siteId: site.id }
    return {
        site,
        register: (
            changes: Partial<CheckpointDraft> & { clientId?: string } = {},
        ) =>
            admin.call(checkpointsApi.create, {
                params,
                body: { ...GATE, ...changes },
            }),
        registered: async () =>
            (await admin.call(checkpointsApi.list, { params })).checkpoints,
    }
}

test('a time zone is read in any letter case, and an offset or abbreviation is refused', async ({
    firm,
}) => {
    const create = (timeZone: string) =>
        firm.admin.call(sitesApi.create, {
            body: { ...HARBOUR_DEPOT, timeZone },
        })
    const { zones } = await firm.admin.call(sitesApi.timeZones)

    for (const [given, name, offsetMin] of [
        [' europe/LONDON ', 'Europe/London', 0],
        ['america/new york', 'America/New_York', -300],
        ['Asia/Calcutta', 'Asia/Kolkata', 330],
        ['utc', 'UTC', 0],
    ] as const) {
        expect(await create(given)).toMatchObject({ timeZone: name })
        expect(zones).toContainEqual(
            expect.objectContaining({ name, offsetMin }),
        )
    }
    for (const given of ['Europe/Atlantis', 'BST', '+01:00'])
        await expect(create(given)).rejects.toMatchObject({
            status: 400,
            fields: { timeZone: expect.stringContaining('by its city') },
        })
})

test('a create that is sent again, even corrected, leaves one record', async ({
    firm,
}) => {
    const clientId = randomUUID()
    const { register, registered } = await openSite(firm)

    for (const name of ['Anex', 'Annexe']) {
        await firm.admin.call(sitesApi.create, {
            body: { ...HARBOUR_DEPOT, clientId, name },
        })
        await register({ clientId, name })
    }

    expect((await firm.admin.call(sitesApi.overview)).sites).toMatchObject([
        { name: 'Annexe', checkpointCount: 0 },
        { name: 'Harbour Depot', checkpointCount: 1 },
    ])
    expect(await registered()).toMatchObject([{ name: 'Annexe' }])
})

test('a tag belongs to one undeleted checkpoint in an organisation, and the refusal names it', async ({
    testServer,
    firm,
}) => {
    const [here, there] = [await openSite(firm), await openSite(firm)]
    const gate = await here.register({ nfcUid: '04:a2:3f:1b:6c:80:91' })

    await expect(there.register({ name: 'Side door' })).rejects.toMatchObject({
        status: 409,
        fields: {
            nfcUid: 'This tag already belongs to “Main gate” at Harbour Depot.',
        },
    })
    const rival = await openSite(await createFirm(testServer, 'Rival Guards'))
    expect(await rival.register()).toMatchObject({ nfcUid: GATE.nfcUid })

    await firm.admin.call(checkpointsApi.remove, {
        params: { checkpointId: gate.id },
    })
    const race = await Promise.allSettled([here.register(), there.register()])
    expect(race.filter(({ status }) => status === 'rejected')).toMatchObject([
        { reason: { code: 'tagInUse' } },
    ])
})

test('each error in a checkpoint is named beside its field, and nothing is stored', async ({
    firm,
}) => {
    const { register, registered } = await openSite(firm)
    const invalidCases: [Partial<CheckpointDraft>, string, string][] = [
        [{ nfcUid: '08:1A:2B:3C' }, 'nfcUid', 'new UID at each reading'],
        [{ nfcUid: '04A23F1B6C80' }, 'nfcUid', '8, 14, 16 or 20'],
        [{ nfcUid: 'O4A23F1B' }, 'nfcUid', 'letters A to F'],
        [{ nfcUid: null }, 'nfcUid', 'Scan the tag'],
        [{ methods: ['photo'] }, 'refPhotoId', 'Take a reference photo'],
        [{ methods: [] }, 'methods', 'at least one'],
        [{ radiusM: 9 }, 'radiusM', '10 or more'],
        [{ radiusM: 201 }, 'radiusM', '200 or less'],
        [{ name: '  ' }, 'name', 'required'],
    ]

    for (const [change, field, text] of invalidCases)
        await expect(register(change)).rejects.toMatchObject({
            status: 400,
            fields: { [field]: expect.stringContaining(text) },
        })
    expect(await registered()).toEqual([])
})

test("another organisation's photo is not found, and the ids of its records make new ones", async ({
    testServer,
    firm,
}) => {
    const rival = await createFirm(testServer, 'Rival Guards')
    const [ours, theirs] = [await openSite(firm), await openSite(rival)]
    const theirGate = await theirs.register()
    const refPhotoId = await uploadPhoto(rival.admin, 'Main gate')

    await expect(ours.register({ refPhotoId })).rejects.toMatchObject({
        status: 404,
    })
    const gate = await ours.register({ clientId: theirGate.id, name: 'Ours' })
    await firm.admin.call(sitesApi.create, {
        body: { ...HARBOUR_DEPOT, clientId: theirs.site.id, name: 'Ours' },
    })

    expect(await ours.registered()).toEqual([gate])
    expect(await theirs.registered()).toEqual([theirGate])
    expect(await rival.admin.call(sitesApi.list)).toEqual({
        sites: [theirs.site],
    })
})

test('deleting a site ends its plans and frees its tags, and its history stays', async ({
    firm,
}) => {
    const { site, round, checkpoints } = await planDepot(firm, {
        checkpoints: { Gate: ['nfc'] },
        plan: {
            recurrence: {
                type: 'once',
                date: '2027-01-14',
                times: ['01:00', '03:00'],
            },
        },
    })
    const params = { siteId: site.id }
    await walkRound(firm.guard, round)

    await firm.admin.call(sitesApi.remove, { params })

    expect(await firm.admin.call(sitesApi.list)).toEqual({ sites: [] })
    expect(await firm.admin.call(plansApi.list)).toEqual({ plans: [] })
    expect((await firm.guard.call(roundsApi.today)).rounds).toMatchObject([
        { id: round.id, status: 'completed', site: { name: site.name } },
    ])
    await expect(
        firm.admin.call(sitesApi.update, { params, body: site }),
    ).rejects.toMatchObject({ status: 404 })
    const { nfcUid } = checkpoints[0]!
    expect(await (await openSite(firm)).register({ nfcUid })).toMatchObject({
        nfcUid,
    })
})
