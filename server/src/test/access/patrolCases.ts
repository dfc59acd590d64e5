import { randomUUID } from 'node:crypto'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { photosApi } from '@wardline/domain/photos/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { trackingApi } from '@wardline/domain/tracking/api'
import { uploadPhoto } from '../../../../dev/server/depot.ts'
import { drawPhoto } from '../../../../dev/server/drawPhoto.ts'
import { fixAt, stopOf, STRAY_TAG } from '../../../../dev/server/walking.ts'
import type { Patch } from './patch.ts'
import { DESK, GUARDS, MEMBERS, route } from './routeCase.ts'

const ofRound = ({ ids }: Patch) => ({ params: { roundId: ids.round } })
const ofOccurrence = ({ ids }: Patch) => ({
    params: { roundId: ids.round, occurrenceId: ids.occurrence },
})
const atDock = ({ ids, stamp }: Patch) => ({
    ...stamp(),
    checkpointId: ids.dock,
    fix: null,
})
const damage = ({ stamp }: Patch) => ({
    ...stamp(),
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
    route(trackingApi.record, GUARDS, (patch) => ({
        ...ofRound(patch),
        body: {
            clientId: randomUUID(),
            points: [fixAt(patch.depot.site, patch.stage.clock.now())],
        },
    })),
    route(photosApi.upload, MEMBERS, async ({ ids, stage }) => ({
        params: { photoId: randomUUID() },
        query: { at: stage.clock.now(), threadId: ids.round },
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
    route(roundsApi.wrongTag, GUARDS, (patch) => ({
        ...ofRound(patch),
        body: { ...atDock(patch), tagUid: STRAY_TAG },
    })),
    route(roundsApi.verify, GUARDS, async (patch) => ({
        ...ofRound(patch),
        body: {
            ...atDock(patch),
            tagUid: stopOf(patch.depot.round, 1).nfcUid,
            photoId: await uploadPhoto(
                patch.people.patroller,
                'Dock',
                patch.ids.round,
            ),
        },
    })),
    route(roundsApi.skip, GUARDS, (patch) => ({
        ...ofRound(patch),
        body: {
            ...atDock(patch),
            checkpointId: patch.ids.fence,
            reason: 'Blocked by a lorry',
        },
    })),
    route(occurrencesApi.report, GUARDS, (patch) => ({
        ...ofRound(patch),
        body: { ...damage(patch), fix: null },
    })),
    route(occurrencesApi.edit, GUARDS, (patch) => ({
        ...ofOccurrence(patch),
        body: damage(patch),
    })),
    route(occurrencesApi.remove, GUARDS, (patch) => ({
        ...ofOccurrence(patch),
        body: patch.stamp(),
    })),
    route(roundsApi.submit, GUARDS, (patch) => ({
        ...ofRound(patch),
        body: patch.stamp(),
    })),
    route(roundsApi.reassign, DESK, ({ ids }) => ({
        params: { roundId: ids.nextRound },
        body: { assigneeIds: [ids.user, ids.recruit] },
    })),
    route(roundsApi.start, GUARDS, ({ ids, stamp }) => ({
        params: { roundId: ids.nextRound },
        body: { ...stamp(), itineraryId: ids.nextItinerary },
    })),
]
