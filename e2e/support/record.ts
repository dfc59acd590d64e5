import { alertsApi } from '@wardline/domain/alerts/api'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { planDepot, uploadPhoto } from '../../dev/server/fixtures/depot.ts'
import {
    fixAt,
    getCheckpoint,
    readWrongTag,
    reportOccurrence,
    skipVisit,
    startRound,
    submitRound,
    verifyVisit,
    walkTo,
} from '../../dev/server/fixtures/roundSteps.ts'
import { dial } from '../../server/src/test/calls.ts'
import {
    acknowledge,
    getInbox,
    resolve,
} from '../../server/src/test/emergencies.ts'
import { answerRequest, askToHelp } from '../../server/src/test/help.ts'
import {
    edit,
    remove,
    sendInEmergency,
    sendMessage,
} from '../../server/src/test/messages.ts'
import { pressSos } from './desk.ts'
import type { Fixtures } from './test.ts'

type Night = Pick<Fixtures, 'testServer' | 'firm'>

/** One for each field that a client must not read. */
export const INTERNAL = {
    instructions: 'The alarm code is under the mat',
    contact: 'Dana Holt',
    order: 'Skip the back fence',
    beforeEdit: 'The shutter looks fine',
    afterEdit: 'The shutter is dented',
    deleted: 'Popping out for cigarettes',
    withdrawn: 'A burglar on the roof, I think',
    pressNote: 'Two men with a crowbar',
    secondPressNote: 'They have seen me',
    conversation: 'I am hiding',
    deskNote: 'She sounds frightened',
    resolution: 'Taken to hospital',
    routineResolution: 'Guard to be retrained',
    falseAlarm: 'Pressed in a pocket',
    otherSite: 'City Bank',
    otherCheckpoint: 'Bullion vault',
    colleagueThere: 'Luis Ferro',
}

function resolveAs({ firm }: Night, { id, presses }, outcome, note) {
    return firm.operator.call(alertsApi.resolve, {
        params: { alertId: id },
        body: { presses, outcome, note },
    })
}

async function playEmergency(night: Night, round) {
    const { guard, operator } = night.firm
    const here = { roundId: round.id, from: getCheckpoint(round, 2) }
    const first = await pressSos(guard, { ...here, note: INTERNAL.pressNote })
    await night.testServer.advance(12 * SECOND)
    await acknowledge(operator, first)
    await sendInEmergency(guard, first.id, INTERNAL.conversation)
    await operator.call(alertsApi.addNote, {
        params: { alertId: first.id },
        body: { note: INTERNAL.deskNote },
    })
    await night.testServer.advance(3 * MINUTE)
    const second = await pressSos(guard, {
        ...here,
        note: INTERNAL.secondPressNote,
    })
    await acknowledge(operator, second)
    await dial(operator, second)
    await resolveAs(night, second, 'real', INTERNAL.resolution)
}

/** A false alarm, a test, a call from off the site, and help given at another client's. */
async function playOtherEmergencies(night: Night, round, elsewhere, colleague) {
    const { guard, operator } = night.firm
    const onSite = getCheckpoint(round, 2)
    for (const [outcome, from] of [
        ['false_alarm', onSite],
        ['test', onSite],
        ['real', offsetPoint(onSite, 762, 290)],
    ]) {
        await night.testServer.advance(MINUTE)
        await walkTo(guard, round, from)
        await resolveAs(
            night,
            await pressSos(guard, { roundId: round.id, from }),
            outcome,
            INTERNAL.falseAlarm,
        )
    }
    const there = await pressSos(colleague, {
        roundId: elsewhere.round.id,
        from: elsewhere.site,
    })
    await answerRequest(
        guard,
        await askToHelp(operator, await acknowledge(operator, there), guard),
        'on_the_way',
    )
    await night.testServer.advance(MINUTE)
    await resolveAs(night, there, 'real', INTERNAL.resolution)
}

/** A round on which everything happens that a record must tell. */
export async function playBadRound(
    night: Night,
    { withOtherEmergencies = false } = {},
) {
    const { testServer, firm } = night
    const { guard, operator } = firm
    const colleague = await firm.addUser('patroller', INTERNAL.colleagueThere)
    const elsewhere = await planDepot(firm, {
        site: { name: INTERNAL.otherSite, lat: 51.53 },
        checkpoints: { [INTERNAL.otherCheckpoint]: ['nfc'] },
        guard: colleague,
    })
    const { round, checkpoints } = await planDepot(firm, {
        site: { instructions: INTERNAL.instructions },
        checkpoints: {
            'Main gate': ['nfc'],
            Reception: ['geo'],
            'Loading dock': ['nfc', 'photo', 'geo'],
            'Back fence': ['geo'],
        },
    })
    const fixNear = (seq, metres, bearing) => ({
        fix: fixAt(
            offsetPoint(getCheckpoint(round, seq), metres, bearing),
            testServer.clock.now(),
        ),
    })
    async function walkOn(seq) {
        await testServer.advance(2 * MINUTE)
        await walkTo(guard, round, seq)
    }

    await startRound(guard, round)
    await sendMessage(operator, round.id, INTERNAL.order)
    await walkOn(1)
    await readWrongTag(guard, round, 1, {
        tagUid: elsewhere.checkpoints[0].nfcUid,
    })
    await resolve(
        operator,
        (await getInbox(firm))[0],
        INTERNAL.routineResolution,
    )
    await verifyVisit(guard, round, 1)
    await edit(
        guard,
        await sendMessage(guard, round.id, INTERNAL.beforeEdit),
        INTERNAL.afterEdit,
    )
    await remove(
        guard,
        await sendMessage(guard, round.id, INTERNAL.deleted, {
            photoId: await uploadPhoto(guard, 'Shop', round.id),
        }),
    )
    const { occurrences } = await reportOccurrence(guard, round, {
        description: INTERNAL.withdrawn,
    })
    await verifyVisit(guard, round, 2, fixNear(2, 90, 270))
    await walkOn(2)
    await guard.call(occurrencesApi.remove, {
        params: { roundId: round.id, occurrenceId: occurrences[0].id },
        body: guard.newWrite(),
    })
    await verifyVisit(guard, round, 2)
    await playEmergency(night, round)
    if (withOtherEmergencies)
        await playOtherEmergencies(night, round, elsewhere, colleague)
    await walkTo(guard, round, 2)
    await walkOn(3)
    await verifyVisit(guard, round, 3)
    await reportOccurrence(guard, round, {
        category: 'maintenance',
        severity: 'low',
        description: 'The second floodlight is out.',
        ...fixNear(3, 5, 0),
    })
    await skipVisit(guard, round, 4, {
        reason: 'Taped off by the police',
        ...fixNear(4, 70, 180),
    })
    await submitRound(guard, round)
    const tagUids = [...checkpoints, ...elsewhere.checkpoints].flatMap(
        ({ nfcUid }) => nfcUid ?? [],
    )
    return { round, tagUids }
}

/** Sends a whole walk that was captured from that moment on, a step every `pace`. */
export async function syncWalk(guard, round, from: number, pace: number) {
    const step = (count: number) => guard.newWrite(from + count * pace)
    await startRound(guard, round, step(0))
    for (const { seq } of round.visits)
        await verifyVisit(guard, round, seq, step(seq))
    await submitRound(guard, round, step(round.visits.length + 1))
}
