import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { planDepot, uploadPhoto } from '../dev/server/fixtures/depot.ts'
import {
    fixAt,
    getCheckpoint,
    readWrongTag,
    reportOccurrence,
    startRound,
    verifyVisit,
    walkTo,
} from '../dev/server/fixtures/roundSteps.ts'
import { dial } from '../server/src/test/calls.ts'
import {
    acknowledge,
    getInbox,
    resolve,
} from '../server/src/test/emergencies.ts'
import {
    answerRequest,
    askToHelp,
    sharePosition,
} from '../server/src/test/help.ts'
import { sendInEmergency } from '../server/src/test/messages.ts'
import { exportIncidentReport } from './support/calls.ts'
import { pressSos, waitUntilLive } from './support/desk.ts'
import { type Fixtures, test } from './support/test.ts'

async function playEmergency(
    { testServer, firm }: Pick<Fixtures, 'testServer' | 'firm'>,
    round,
) {
    const { guard, operator } = firm
    const helper = await firm.addUser('patroller', 'Luis Ferro')
    for (const seq of [1, 2]) {
        await testServer.advance(MINUTE)
        await walkTo(guard, round, seq)
        await verifyVisit(guard, round, seq)
    }
    await testServer.advance(MINUTE)
    const from = offsetPoint(getCheckpoint(round, 2), 70, 70)
    await walkTo(guard, round, from)
    const press = guard.newWrite()
    const alert = await pressSos(guard, {
        ...press,
        roundId: round.id,
        from,
        note: 'Two people <b>forcing</b> the door',
    })
    await acknowledge(operator, alert)
    await sendInEmergency(guard, alert.id, 'I am hiding')
    await dial(operator, alert)
    const request = await askToHelp(operator, alert, helper)
    await answerRequest(helper, request, 'on_the_way')
    const hide = offsetPoint(from, 130, 110)
    for (const metres of [200, 100, 5]) {
        await testServer.advance(50 * SECOND)
        await sharePosition(
            helper,
            request,
            offsetPoint(hide, metres, 80 - metres / 10),
        )
    }
    await guard.call(sosApi.locate, {
        params: { pressId: press.clientId },
        body: { fix: fixAt(hide, testServer.clock.now()) },
    })
    await answerRequest(helper, request, 'arrived')
    await resolve(operator, alert)
    await firm.admin.call(alertsApi.addNote, {
        params: { alertId: alert.id },
        body: { note: 'Police reference 4482.' },
    })
    return { alert, from }
}

async function readReport(desk: Page, { id }) {
    await desk.goto(`/alert/${id}`)
    await waitUntilLive(desk)
    return exportIncidentReport(desk)
}

test(
    'any alert has an incident report, in or outside a round',
    { tag: '@response' },
    async ({ testServer, firm, open }) => {
        const { round } = await planDepot(firm)
        const elsewhere = await planDepot(firm, {
            site: { name: 'City Bank', lat: 51.6 },
            checkpoints: { Vault: ['nfc'] },
        })
        const desk = await open(firm.operator)
        await startRound(firm.guard, round)
        await reportOccurrence(firm.guard, round, {
            photoIds: [await uploadPhoto(firm.guard, 'Fence', round.id)],
        })
        await readWrongTag(firm.guard, round, 1, {
            tagUid: elsewhere.checkpoints[0].nfcUid,
        })
        const [wrongTag, occurrence] = await getInbox(firm)
        const { alert, from } = await playEmergency({ testServer, firm }, round)

        const { text } = await readReport(desk, alert)
        for (const expected of [
            /Acknowledged after \d+ s/,
            /Colleague arrived after \d min \d+ s/,
            /Address 14 Quay Road, gate B/,
            new RegExp(
                `First position ${from.lat.toFixed(5)}, ${from.lng.toFixed(5)}`,
            ),
            /Two people <b>forcing<\/b> the door/,
            /\d0 m N/,
            /Amara Osei, before the alert/,
            /Luis Ferro, going to help/,
            /14 Jan 2027 01:\d\d:\d\d Amara Osei to the desk I am hiding/,
            /Police dialled by Tomas Reid 999/,
            /Helen Marsh, added after the resolution Police reference 4482/,
        ])
            expect.soft(text).toMatch(expected)

        expect(await readReport(desk, occurrence)).toMatchObject({
            photos: 1,
            text: expect.stringContaining('Not resolved yet'),
        })
        const aboutTag = (await readReport(desk, wrongTag)).text
        expect(aboutTag).toContain('read the tag of another checkpoint')
        expect(aboutTag).not.toContain('Vault')
        const outside = await pressSos(
            await firm.addUser('patroller', 'Mina Park'),
        )
        expect((await readReport(desk, outside)).text).toMatch(
            /Position None recorded.*Not on a round/,
        )
    },
)
