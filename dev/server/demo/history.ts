import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { Fix } from '@wardline/domain/geo/position'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { type Clock, MINUTE, SECOND } from '@wardline/domain/time/units'
import { uploadPhoto } from '../fixtures/depot.ts'
import type { Actor } from '../fixtures/firm.ts'
import { openLive } from '../fixtures/liveClient.ts'
import {
    readWrongTag,
    reportOccurrence,
    sendTrack,
    skipVisit,
    startRound,
    submitRound,
    verifyVisit,
} from '../fixtures/roundSteps.ts'
import { legTo, settingOut } from './gait.ts'
import type { Incident } from './incidents.ts'
import type { Playback, Story } from './playback.ts'

export interface Studio {
    readonly url: string
    readonly clock: Clock
    readonly sweep: () => Promise<void>
    readonly playback: Playback
    readonly operator: Actor
    /** The moment at which the demo opens. */
    readonly present: number
}

interface Scene extends Studio {
    readonly guard: Actor
    readonly round: Round
    readonly incident: Incident
    /** The alerts that the desk has taken up. */
    readonly attended: Set<string>
}

/** A wait of so many seconds, which differs from round to round, and is the same on every run. */
function roughly(least: number, most: number, at: number): number {
    const share = ((Math.floor(at / MINUTE) * 7919) % 101) / 100
    return Math.round((least + share * (most - least)) * SECOND)
}

function after({ clock }: Studio, least: number, most: number): number {
    return clock.now() + roughly(least, most, clock.now())
}

async function* attend(
    scene: Scene,
    { id: alertId, presses, facts }: Alert,
    note: string,
): Story {
    const { operator } = scene
    const params = { alertId }
    const urgent = facts.type === 'emergency'
    if (urgent)
        await operator.call(alertsApi.shown, {
            params,
            body: { deskId: randomUUID(), presses },
        })
    yield urgent ? after(scene, 9, 16) : after(scene, 20, 110)
    await operator.call(alertsApi.acknowledge, { params, body: { presses } })
    if (urgent) {
        yield after(scene, 40, 70)
        await operator.call(alertsApi.addNote, {
            params,
            body: { note: 'Police called. Mobile unit sent to gate B.' },
        })
    }
    yield scene.incident.offline
        ? after(scene, 1300, 1500)
        : after(scene, 240, 540)
    await operator.call(alertsApi.resolve, { params, body: { note, presses } })
}

/** Fires what is due, and has the desk take up each new alert of this round. */
async function alertDesk(scene: Scene): Promise<void> {
    const { operator, round, incident, attended } = scene
    await scene.sweep()
    if (incident.resolution === undefined) return
    for (const alert of (await operator.call(alertsApi.current)).alerts) {
        if (alert.round?.id !== round.id || attended.has(alert.id)) continue
        attended.add(alert.id)
        scene.playback.add(attend(scene, alert, incident.resolution))
    }
}

/** A message that gets no answer stays unread. */
async function* converse(scene: Scene, lines: string[]): Story {
    const { guard, operator, round } = scene
    const params = { threadId: round.id }
    for (const [turn, body] of lines.entries()) {
        const [speaker, listener] =
            turn % 2 === 0 ? [guard, operator] : [operator, guard]
        yield after(scene, 25, 60)
        const { id } = await speaker.call(messagesApi.send, {
            params,
            body: { ...speaker.newWrite(), body, photoId: null },
        })
        if (lines.length > 1)
            await listener.call(messagesApi.markRead, {
                params,
                body: { messageId: id },
            })
    }
}

/** The phone goes on reporting while its guard stands still. */
async function* linger(scene: Scene, here: Fix, until: number): Story {
    const { guard, round } = scene
    for (let at = here.at; at < until;) {
        at = Math.min(at + 2 * MINUTE, until)
        yield at
        await sendTrack(guard, round, [{ ...here, at }])
        await alertDesk(scene)
    }
}

async function* befall(
    scene: Scene,
    { seq, checkpoint }: Visit,
    fix: Fix,
): Story {
    const { guard, round, incident, playback } = scene
    if (incident.wrongTag)
        await readWrongTag(guard, round, seq, { fix, tagUid: '04A27C5E916B80' })
    if (incident.sos) {
        const desk = await openLive(scene.url, scene.operator.token)
        await guard.call(sosApi.press, {
            body: {
                ...guard.newWrite(),
                roundId: round.id,
                fix,
                note: incident.sos,
            },
        })
        await desk.close()
    }
    if (incident.occurrence) {
        const photoIds = [
            await uploadPhoto(guard, checkpoint.name, round.id, fix),
        ]
        await reportOccurrence(guard, round, {
            ...incident.occurrence,
            photoIds,
            fix,
        })
    }
    if (incident.talk) playback.add(converse(scene, incident.talk))
    await alertDesk(scene)
    yield* linger(
        scene,
        fix,
        incident.givesUp
            ? round.windowEnd
            : fix.at + (incident.delayMin ?? 0) * MINUTE,
    )
}

/** Each step carries its own capture time, so the same walk can be sent as it happens or long after. */
async function* walk(scene: Scene, dueAt: number): Story {
    const { guard, round, incident } = scene
    let fix = settingOut(round, dueAt + roughly(10, 70, dueAt))
    yield fix.at
    await startRound(guard, round, guard.newWrite(fix.at))
    // A round that is over before anyone looks sends its track in one batch, which makes seeding quicker.
    const isWatched = round.windowEnd > scene.present
    const unsent = [fix]
    for (const visit of round.visits) {
        unsent.push(...legTo(fix, visit.checkpoint))
        fix = unsent.at(-1) ?? fix
        yield fix.at

        const eventful = visit.checkpoint.name === incident.stop
        if (eventful || isWatched)
            await sendTrack(guard, round, unsent.splice(0))
        if (eventful) {
            yield* befall(scene, visit, fix)
            if (incident.givesUp) return
            fix = { ...fix, at: after(scene, 10, 30) }
            yield fix.at
        }
        const step = { ...guard.newWrite(fix.at), fix }
        if (eventful && incident.skip)
            await skipVisit(guard, round, visit.seq, {
                ...step,
                reason: incident.skip,
            })
        else await verifyVisit(guard, round, visit.seq, step)
    }
    const endedAt = fix.at + 20 * SECOND
    yield endedAt
    await sendTrack(guard, round, unsent)
    await submitRound(guard, round, guard.newWrite(endedAt))
}

export async function* workRound(
    studio: Studio,
    guard: Actor,
    planName: string,
    dueAt: number,
    incident: Incident,
): Story {
    yield dueAt
    const { rounds } = await guard.call(roundsApi.today)
    const round = rounds.find(
        ({ name, status }) => name === planName && status === 'scheduled',
    )
    if (!round) throw new Error(`${guard.name} was given no ${planName}.`)
    const scene = {
        ...studio,
        guard,
        round,
        incident,
        attended: new Set<string>(),
    }
    if (incident.neverStarts ?? incident.offline) {
        yield round.windowEnd
        await alertDesk(scene)
        if (incident.neverStarts) return
        yield round.windowEnd + 18 * MINUTE
    }
    yield* walk(scene, dueAt)
}
