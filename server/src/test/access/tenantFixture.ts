import { randomUUID } from 'node:crypto'
import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { messagesApi } from '@wardline/domain/messages/api'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { welfareApi } from '@wardline/domain/welfare/api'
import { closuresApi } from '@wardline/domain/plans/closures'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { DAY, MINUTE } from '@wardline/domain/time/units'
import { toSiteDate } from '@wardline/domain/time/zones'
import {
    type DepotOptions,
    planDepot,
    uploadPhoto,
} from '../../../../dev/server/fixtures/depot.ts'
import { type Firm, createFirm } from '../../../../dev/server/fixtures/firm.ts'
import type { TestServer } from '../../../../testing/testServer.ts'
import {
    reportOccurrence,
    skipVisit,
    startRound,
    getCheckpoint,
    submitRound,
    walkTo,
} from '../../../../dev/server/fixtures/roundSteps.ts'
import { setSupervisor } from '../calls.ts'
import { askToHelp } from '../help.ts'
import { createSoftAuthenticator } from '../softAuthenticator.ts'

/** All that a route's case needs of a server, which may be in another process. */
export type FixtureServer = Pick<TestServer, 'url' | 'clock' | 'mailbox'>

export type TenantFixture<Server extends FixtureServer = FixtureServer> =
    Awaited<ReturnType<typeof createTenantFixture<Server>>>

/** One guard mid-shift, with a record of every kind. Each name includes the fixture's, so a leak shows in a reply. */
export async function createTenantFixture<Server extends FixtureServer>(
    testServer: Server,
    firm: Firm,
    name: string,
    extraCheckpoints: DepotOptions['checkpoints'] = {},
) {
    const { admin, operator, guard } = firm
    const plan = (suffix: string, options: DepotOptions = {}) =>
        planDepot(firm, {
            site: { name: `${name} ${suffix}` },
            plan: { name },
            checkpoints: { [`${name} gate`]: ['geo'] },
            ...options,
        })

    await setSupervisor(admin)
    const past = await plan('Yard')
    await startRound(guard, past.round)
    await skipVisit(guard, past.round, 1)
    await reportOccurrence(guard, past.round)
    await submitRound(guard, past.round)

    const next = await plan('Library', {
        startAt: testServer.clock.now() + 10 * MINUTE,
    })
    const later = await plan('Annex', {
        startAt: testServer.clock.now() + 120 * MINUTE,
    })
    const depot = await plan('Depot', {
        checkpoints: {
            [`${name} dock`]: ['nfc', 'photo'],
            [`${name} fence`]: ['geo'],
            ...extraCheckpoints,
        },
    })
    const { round } = depot
    const [occurrence, message, press] = [
        guard.newWrite(),
        guard.newWrite(),
        guard.newWrite(),
    ]
    await startRound(guard, round)
    await walkTo(guard, round, 1)
    await reportOccurrence(guard, round, {
        ...occurrence,
        description: `${name} fence is cut.`,
    })
    await guard.call(messagesApi.send, {
        params: { threadId: round.id },
        body: { ...message, body: `${name} is quiet.`, photoId: null },
    })
    const timer = await guard.call(welfareApi.arm, {
        body: { ...guard.newWrite(), minutes: 30, note: `${name} roof` },
    })
    const colleague = await firm.addUser('patroller', `${name} colleague`)
    const helpRequest = await askToHelp(
        operator,
        await colleague.call(sosApi.press, { body: colleague.newWrite() }),
        guard,
    )
    const emergency = await guard.call(sosApi.press, {
        body: { ...press, roundId: round.id, note: name },
    })
    const conversation = await operator.call(conversationApi.send, {
        params: { emergencyId: emergency.id },
        body: { ...operator.newWrite(), body: `Stay out of ${name}.` },
    })
    const { alerts } = await operator.call(alertsApi.current)
    const recruit = await firm.addUser('patroller', `Recruit ${randomUUID()}`)
    const nextMonth = toSiteDate('UTC', testServer.clock.now() + 30 * DAY)
    const cover = await operator.call(coversApi.add, {
        body: {
            absentId: recruit.id,
            replacementId: guard.id,
            from: `${nextMonth}T00:00`,
            to: `${nextMonth}T06:00`,
        },
    })
    const closure = await admin.call(closuresApi.add, {
        params: { siteId: depot.site.id },
        body: { from: nextMonth, to: nextMonth },
    })
    const authenticator = createSoftAuthenticator(testServer.url)
    const { challenge } = await guard.call(passkeysApi.addOptions)

    return {
        name,
        testServer,
        depot,
        nextMonth,
        authenticator,
        unaddedPasskey: createSoftAuthenticator(testServer.url).create(
            challenge,
        ),
        people: { admin, operator, patroller: guard },
        newWrite: guard.newWrite,
        ids: {
            user: guard.id,
            recruit: recruit.id,
            cover: cover.id,
            closure: closure.id,
            passkey: (await authenticator.addTo(guard, name)).id,
            site: depot.site.id,
            dock: getCheckpoint(round, 1).id,
            fence: getCheckpoint(round, 2).id,
            referencePhoto: getCheckpoint(round, 1).refPhotoId!,
            plan: depot.plan.id,
            round: round.id,
            pastSite: past.site.id,
            skippedCheckpoint: getCheckpoint(past.round, 1).id,
            laterRound: later.round.id,
            nextRound: next.round.id,
            nextItinerary: next.round.itineraryId,
            photo: await uploadPhoto(guard, name, round.id),
            occurrence: occurrence.clientId,
            message: message.clientId,
            emergencyMessage: conversation.messages[0]!.id,
            timer: timer.id,
            press: press.clientId,
            emergency: emergency.id,
            helpRequest: helpRequest.id,
            alert: alerts.find(
                (one) => one.round?.id === round.id && one.id !== emergency.id,
            )!.id,
        },
    }
}

export async function createTenantFixtures(testServer: TestServer, firm: Firm) {
    const guard = await firm.addUser('patroller', 'Luis Ferro')
    const operator = await firm.addUser('operator', 'Priya Nair')
    return {
        ours: await createTenantFixture(testServer, firm, 'Riverside'),
        colleagues: await createTenantFixture(
            testServer,
            { ...firm, guard, operator },
            'Hilltop',
        ),
        rivals: await createTenantFixture(
            testServer,
            await createFirm(testServer, 'Southbank'),
            'Southbank',
        ),
    }
}
