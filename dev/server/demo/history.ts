import { randomUUID } from 'node:crypto'
import { alertsApi } from '@wardline/domain/alerts/api'
import { callsApi } from '@wardline/domain/alerts/callsApi'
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
import { getFixesTo, getStartFix } from './movement.ts'
import type { Incident } from './incidents.ts'
import type { Playback, Script } from './playback.ts'

export interface HistoryContext {
    readonly url: string
    readonly clock: Clock
    readonly sweep: () => Promise<void>
    readonly playback: Playback
    readonly operator: Actor
    /** The moment at which the demo opens. */
    readonly present: number
}

interface RoundContext extends HistoryContext {
    readonly guard: Actor
    readonly round: Round
    readonly incident: Incident
    /** The alerts that the desk is handling or has handled. */
    readonly handledAlertIds: Set<string>
}

/** A wait of so many seconds, which differs from round to round, and is the same on every run. */
function getSeededDelay(min: number, max: number, at: number): number {
    const fraction = ((Math.floor(at / MINUTE) * 7919) % 101) / 100
    return Math.round((min + fraction * (max - min)) * SECOND)
}

function after({ clock }: HistoryContext, min: number, max: number): number {
    return clock.now() + getSeededDelay(min, max, clock.now())
}

async function* handleAlert(
    context: RoundContext,
    { id: alertId, presses, facts }: Alert,
    note: string,
): Script {
    const { operator } = context
    const params = { alertId }
    const urgent = facts.type === 'emergency'
    const showing = { params, body: { deskId: randomUUID(), presses } }
    if (urgent) await operator.call(alertsApi.shown, showing)
    yield urgent ? after(context, 9, 16) : after(context, 20, 110)
    await operator.call(alertsApi.acknowledge, { params, body: { presses } })
    if (urgent) {
        yield after(context, 40, 70)
        const { clientId, capture } = operator.newWrite()
        await operator.call(callsApi.log, {
            params,
            body: {
                clientId,
                at: capture.at,
                callee: { role: 'police', name: '', number: '999' },
            },
        })
        await operator.call(alertsApi.addNote, {
            params,
            body: { note: 'Police called. Mobile unit sent to gate B.' },
        })
    }
    const resolveAt = context.incident.offline
        ? after(context, 1300, 1500)
        : after(context, 240, 540)
    // This desk has no socket, and an emergency whose owner falls silent rings again.
    if (urgent)
        for (let at = context.clock.now(); at < resolveAt; at += 2 * MINUTE) {
            yield at
            await operator.call(alertsApi.shown, showing)
        }
    yield resolveAt
    // The round has synced by now, so its alert has resolved itself.
    if (context.incident.offline)
        await operator.call(alertsApi.addNote, { params, body: { note } })
    else
        await operator.call(alertsApi.resolve, {
            params,
            body: { note, presses },
        })
}

/** Fires what is due, and has the desk handle each new alert of this round. */
async function handleNewAlerts(context: RoundContext): Promise<void> {
    const { operator, round, incident, handledAlertIds } = context
    await context.sweep()
    if (incident.resolution === undefined) return
    for (const alert of (await operator.call(alertsApi.current)).alerts) {
        if (alert.round?.id !== round.id || handledAlertIds.has(alert.id))
            continue
        handledAlertIds.add(alert.id)
        context.playback.add(handleAlert(context, alert, incident.resolution))
    }
}

/** A message that gets no answer stays unread. */
async function* exchangeMessages(
    context: RoundContext,
    lines: string[],
): Script {
    const { guard, operator, round } = context
    const params = { threadId: round.id }
    for (const [turn, body] of lines.entries()) {
        const [sender, reader] =
            turn % 2 === 0 ? [guard, operator] : [operator, guard]
        yield after(context, 25, 60)
        const { id } = await sender.call(messagesApi.send, {
            params,
            body: { ...sender.newWrite(), body, photoId: null },
        })
        if (lines.length > 1)
            await reader.call(messagesApi.markRead, {
                params,
                body: { messageId: id },
            })
    }
}

/** The phone goes on reporting while its guard stands still. */
async function* waitInPlace(
    context: RoundContext,
    here: Fix,
    until: number,
): Script {
    const { guard, round } = context
    for (let at = here.at; at < until;) {
        at = Math.min(at + 2 * MINUTE, until)
        yield at
        await sendTrack(guard, round, [{ ...here, at }])
        await handleNewAlerts(context)
    }
}

async function* playIncident(
    context: RoundContext,
    { seq, checkpoint }: Visit,
    fix: Fix,
): Script {
    const { guard, round, incident, playback } = context
    if (incident.wrongTag)
        await readWrongTag(guard, round, seq, { fix, tagUid: '04A27C5E916B80' })
    if (incident.sos) {
        const desk = await openLive(context.url, context.operator.token)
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
    if (incident.messages)
        playback.add(exchangeMessages(context, incident.messages))
    await handleNewAlerts(context)
    yield* waitInPlace(
        context,
        fix,
        incident.givesUp
            ? round.windowEnd
            : fix.at + (incident.delayMin ?? 0) * MINUTE,
    )
}

/** Each step carries its own capture time, so the same walk can be sent as it happens or long after. */
async function* walk(context: RoundContext, dueAt: number): Script {
    const { guard, round, incident } = context
    let fix = getStartFix(round, dueAt + getSeededDelay(10, 70, dueAt))
    yield fix.at
    await startRound(guard, round, guard.newWrite(fix.at))
    // A round that is over before anyone looks sends its track in one batch, which makes seeding quicker.
    const isWatched = round.windowEnd > context.present
    const unsent = [fix]
    for (const visit of round.visits) {
        unsent.push(...getFixesTo(fix, visit.checkpoint))
        fix = unsent.at(-1) ?? fix
        yield fix.at

        const hasIncident = visit.checkpoint.name === incident.checkpointName
        if (hasIncident || isWatched)
            await sendTrack(guard, round, unsent.splice(0))
        if (hasIncident) {
            yield* playIncident(context, visit, fix)
            if (incident.givesUp) return
            fix = { ...fix, at: after(context, 10, 30) }
            yield fix.at
        }
        const step = { ...guard.newWrite(fix.at), fix }
        if (hasIncident && incident.skip)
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

export async function* playRound(
    history: HistoryContext,
    guard: Actor,
    planName: string,
    dueAt: number,
    incident: Incident,
): Script {
    yield dueAt
    const { rounds } = await guard.call(roundsApi.today)
    const round = rounds.find(
        ({ name, status }) => name === planName && status === 'scheduled',
    )
    if (!round) throw new Error(`${guard.name} was given no ${planName}.`)
    const context = {
        ...history,
        guard,
        round,
        incident,
        handledAlertIds: new Set<string>(),
    }
    if (incident.neverStarts ?? incident.offline) {
        yield round.windowEnd
        await handleNewAlerts(context)
        if (incident.neverStarts) return
        yield round.windowEnd + 18 * MINUTE
    }
    yield* walk(context, dueAt)
}
