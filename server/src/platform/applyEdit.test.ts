import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { expect } from 'vitest'
import { type Depot, planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import { test } from '../test/scenario.ts'

interface Editable {
    readonly field: string
    readonly first: string
    readonly otherEdit: object
    readonly save: (firm: Firm, depot: Depot, body: object) => Promise<object>
}

const RECORDS: Record<string, Editable> = {
    'a site': {
        field: 'name',
        first: 'Harbour Depot',
        otherEdit: { address: 'Gate C' },
        save: ({ admin }, { site }, body) =>
            admin.call(sitesApi.update, { params: { siteId: site.id }, body }),
    },
    'a checkpoint': {
        field: 'name',
        first: 'Main gate',
        otherEdit: { radiusM: 80 },
        save: ({ admin }, { checkpoints }, body) =>
            admin.call(checkpointsApi.revise, {
                params: { checkpointId: checkpoints[0]!.id },
                body,
            }),
    },
    'a plan': {
        field: 'name',
        first: 'Night perimeter',
        otherEdit: { windowMin: 90 },
        save: ({ admin }, { plan }, body) =>
            admin.call(plansApi.update, { params: { planId: plan.id }, body }),
    },
    'a colleague': {
        field: 'displayName',
        first: 'Amara Osei',
        otherEdit: { phone: null },
        save: ({ admin, guard }, _depot, body) =>
            admin.call(usersApi.change, { params: { userId: guard.id }, body }),
    },
    'a profile': {
        field: 'displayName',
        first: 'Amara Osei',
        otherEdit: { phone: null },
        save: ({ guard }, _depot, body) =>
            guard.call(usersApi.changeProfile, { body }),
    },
    'an organisation': {
        field: 'name',
        first: 'Northgate Security',
        otherEdit: { lostContactMin: 20 },
        save: ({ admin }, _depot, body) =>
            admin.call(organisationApi.change, { body }),
    },
}

test.for(Object.entries(RECORDS))(
    'edits to %s merge, and only one of two to the same field is saved',
    async ([, { field, first, otherEdit, save }], { firm }) => {
        const depot = await planDepot(firm, {
            checkpoints: { 'Main gate': ['geo'] },
        })
        const rename = (name: string, seen: string) =>
            save(firm, depot, { [field]: name, seen: { [field]: seen } })

        await save(firm, depot, otherEdit)
        const merged = { ...otherEdit, [field]: 'Second' }
        expect(await rename('Second', first)).toMatchObject(merged)
        expect(await rename('Second', first), 'sent again').toMatchObject(
            merged,
        )
        expect(await save(firm, depot, {}), 'nothing edited').toMatchObject(
            merged,
        )

        const results = await Promise.allSettled([
            rename('Left', 'Second'),
            rename('Right', 'Second'),
        ])
        expect(
            results.filter(({ status }) => status === 'rejected'),
        ).toMatchObject([
            {
                reason: {
                    status: 409,
                    code: 'editConflict',
                    fields: { [field]: expect.any(String) },
                },
            },
        ])
        expect(
            await save(firm, depot, { [field]: 'Last' }),
            'with no condition',
        ).toMatchObject({ [field]: 'Last' })
    },
)

test('two edits that are each valid cannot together leave a checkpoint that nobody can pass', async ({
    firm,
}) => {
    const { checkpoints } = await planDepot(firm, {
        checkpoints: { Gate: ['nfc'] },
    })
    const revise = (body: object) =>
        firm.admin.call(checkpointsApi.revise, {
            params: { checkpointId: checkpoints[0]!.id },
            body,
        })
    await revise({ methods: ['geo'] })
    await revise({ nfcUid: null })

    await expect(
        revise({ methods: ['nfc'], seen: { methods: ['geo'] } }),
    ).rejects.toMatchObject({
        status: 400,
        fields: { nfcUid: expect.any(String) },
    })
})
