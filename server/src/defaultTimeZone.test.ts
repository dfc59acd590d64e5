import { reportsApi } from '@wardline/domain/reports/api'
import { sitesApi } from '@wardline/domain/sites/api'
import { expect } from 'vitest'
import { HARBOUR_DEPOT, uploadPhoto } from '../../dev/server/fixtures/depot.ts'
import { selectPhoto } from './photos/queries.ts'
import { press } from './test/emergencies.ts'
import { test } from './test/scenario.ts'

const [LIMA, MADRID] = ['America/Lima', 'Europe/Madrid']

test.for([
    { kept: [], deleted: [], expected: 'UTC' },
    { kept: [LIMA, MADRID, MADRID], deleted: [], expected: MADRID },
    { kept: [MADRID, LIMA], deleted: [], expected: LIMA },
    { kept: [MADRID], deleted: [LIMA, LIMA], expected: MADRID },
    { kept: [], deleted: [MADRID], expected: MADRID },
])(
    'with sites in $kept and deleted ones in $deleted, an alert, a photo and a report with no site use $expected',
    async ({ kept, deleted, expected }, { testServer, firm }) => {
        const { admin, guard } = firm
        for (const [index, timeZone] of [...kept, ...deleted].entries()) {
            const { id: siteId } = await admin.call(sitesApi.create, {
                body: { ...HARBOUR_DEPOT, name: `Site ${index}`, timeZone },
            })
            if (index >= kept.length)
                await admin.call(sitesApi.remove, { params: { siteId } })
        }
        const query = { from: '2027-01-14T00:00', to: '2027-01-15T00:00' }

        const zones = [
            (await press(guard)).clock.timeZone,
            (await selectPhoto(testServer.db, await uploadPhoto(admin, 'Gate')))
                .timeZone,
            (await admin.call(reportsApi.choices)).clock.timeZone,
            (await admin.call(reportsApi.summary, { query })).timeZones[0],
        ]

        expect(zones).toEqual(Array(4).fill(expected))
    },
)
