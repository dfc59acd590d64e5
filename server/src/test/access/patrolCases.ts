import { randomUUID } from 'node:crypto'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { photosApi } from '@wardline/domain/photos/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { trackingApi } from '@wardline/domain/tracking/api'
import { uploadPhoto } from '../../../../dev/server/fixtures/depot.ts'
import { drawPhoto } from '../../../../dev/server/fixtures/drawPhoto.ts'
import {
    fixAt,
    getCheckpoint,
    UNKNOWN_TAG_UID,
} from '../../../../dev/server/fixtures/roundSteps.ts'
import type { TenantFixture } from './tenantFixture.ts'
import { DESK, GUARDS, MEMBERS, route } from './routeCase.ts'

const ofRound = ({ ids }: TenantFixture) => ({ params: { roundId: ids.round } })
const ofOccurrence = ({ ids }: TenantFixture) => ({
    params: { roundId: ids.round, occurrenceId: ids.occurrence },
})
const atDock = ({ ids, newWrite }: TenantFixture) => ({
    ...newWrite(),
    checkpointId: ids.dock,
    fix: null,
})
const damage = ({ newWrite }: TenantFixture) => ({
    ...newWrite(),
    category: 'damage' as const,
    severity: 'low' as const,
    description: 'A lamp is broken.',
    photoIds: [],
})

export const patrolCases = [
    route(roundsApi.today, GUARDS),
    route(roundsApi.history, GUARDS),
    route(roundsApi.board, DESK),
    route(roundsApi.read, MEMBERS, ofRound),
    route(trackingApi.read, MEMBERS, ofRound),
    route(trackingApi.record, GUARDS, (fixture) => ({
        ...ofRound(fixture),
        body: {
            clientId: randomUUID(),
            points: [fixAt(fixture.depot.site, fixture.testServer.clock.now())],
        },
    })),
    route(photosApi.upload, MEMBERS, async ({ ids, testServer }) => ({
        params: { photoId: randomUUID() },
        query: { at: testServer.clock.now(), threadId: ids.round },
        body: await drawPhoto('Lamp'),
    })),
    route(photosApi.read, MEMBERS, ({ ids }) => ({
        params: { photoId: ids.photo },
        query: {},
    })),
    route(photosApi.read, MEMBERS, ({ ids }) => ({
        params: { photoId: ids.referencePhoto },
        query: {},
    })),
    route(roundsApi.wrongTag, GUARDS, (fixture) => ({
        ...ofRound(fixture),
        body: { ...atDock(fixture), tagUid: UNKNOWN_TAG_UID },
    })),
    route(roundsApi.verify, GUARDS, async (fixture) => ({
        ...ofRound(fixture),
        body: {
            ...atDock(fixture),
            tagUid: getCheckpoint(fixture.depot.round, 1).nfcUid,
            photoId: await uploadPhoto(
                fixture.people.patroller,
                'Dock',
                fixture.ids.round,
            ),
        },
    })),
    route(roundsApi.skip, GUARDS, (fixture) => ({
        ...ofRound(fixture),
        body: {
            ...atDock(fixture),
            checkpointId: fixture.ids.fence,
            reason: 'Blocked by a lorry',
        },
    })),
    route(occurrencesApi.report, GUARDS, (fixture) => ({
        ...ofRound(fixture),
        body: { ...damage(fixture), fix: null },
    })),
    route(occurrencesApi.edit, GUARDS, (fixture) => ({
        ...ofOccurrence(fixture),
        body: damage(fixture),
    })),
    route(occurrencesApi.remove, GUARDS, (fixture) => ({
        ...ofOccurrence(fixture),
        body: fixture.newWrite(),
    })),
    route(roundsApi.submit, GUARDS, (fixture) => ({
        ...ofRound(fixture),
        body: fixture.newWrite(),
    })),
    route(roundsApi.reassign, DESK, ({ ids }) => ({
        params: { roundId: ids.nextRound },
        body: { assigneeIds: [ids.user, ids.recruit] },
    })),
    route(roundsApi.start, GUARDS, ({ ids, newWrite }) => ({
        params: { roundId: ids.nextRound },
        body: { ...newWrite(), itineraryId: ids.nextItinerary },
    })),
]
