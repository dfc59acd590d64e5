import { randomUUID } from 'node:crypto'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { messagesApi } from '@wardline/domain/messages/api'
import { photosApi } from '@wardline/domain/photos/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { MINUTE } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { drawPhoto } from '../../../dev/server/fixtures/drawPhoto.ts'
import {
    fixAt,
    getCheckpoint,
    reportOccurrence,
    startRound,
    submitRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { minute } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

test.for([-10, 10])(
    'all that was done with a clock wrong by %i minutes has its true time, though the clock was put right before it synced',
    async (wrongBy, { testServer, firm }) => {
        const { guard } = firm
        const { round } = await planDepot(firm, {
            checkpoints: { Gate: ['photo', 'geo'] },
        })
        const params = { roundId: round.id }
        const photoId = randomUUID()
        const timed = (count: number) => ({
            at: minute(count + wrongBy),
            reckonedAt: minute(count),
        })
        const captured = (count: number) => ({
            clientId: randomUUID(),
            capture: timed(count),
        })
        await testServer.advance(50 * MINUTE)

        await startRound(guard, round, captured(20))
        await guard.call(trackingApi.record, {
            params,
            body: {
                ...captured(21),
                points: [fixAt(getCheckpoint(round, 1), timed(21).at)],
            },
        })
        await guard.call(photosApi.upload, {
            params: { photoId },
            query: { ...timed(22), threadId: round.id },
            body: await drawPhoto('Gate'),
        })
        await verifyVisit(guard, round, 1, { ...captured(23), photoId })
        await reportOccurrence(guard, round, captured(24))
        await guard.call(messagesApi.send, {
            params: { threadId: round.id },
            body: { ...captured(25), body: 'Fence is cut', photoId: null },
        })
        await submitRound(guard, round, captured(26))
        const emergency = await guard.call(sosApi.press, { body: captured(27) })

        const marked = (count: number) => ({
            at: minute(count),
            timeUnverified: true,
        })
        expect(
            await firm.admin.call(reportsApi.record, { params }),
        ).toMatchObject({
            round: {
                startedAt: minute(20),
                occurrences: [marked(24)],
                endedAt: minute(26),
            },
            path: [{ at: minute(21) }],
            attempts: [{ ...marked(23), outcome: 'verified' }],
            messages: [marked(25)],
        })
        expect(
            await testServer.db
                .selectFrom('photos')
                .select('at')
                .where('id', '=', photoId)
                .execute(),
        ).toEqual([{ at: new Date(minute(22)) }])
        expect(emergency).toMatchObject({ raisedAt: minute(27) })
    },
)
