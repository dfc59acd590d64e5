import { randomUUID } from 'node:crypto'
import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { messagesApi } from '@wardline/domain/messages/api'
import { MINUTE } from '@wardline/domain/time/units'
import {
    type DepotOptions,
    planDepot,
    uploadPhoto,
} from '../../../../dev/server/depot.ts'
import { type Firm, foundFirm } from '../../../../dev/server/firm.ts'
import type { Stage } from '../../../../dev/server/stage.ts'
import {
    reportOccurrence,
    skipVisit,
    startRound,
    stopOf,
    submitRound,
    walkTo,
} from '../../../../dev/server/walking.ts'
import { softAuthenticator } from '../softAuthenticator.ts'

/** All that a route's case needs of a server, which may be in another process. */
export type Ground = Pick<Stage, 'url' | 'clock' | 'mailbox'>

export type Patch<Place extends Ground = Ground> = Awaited<
    ReturnType<typeof workPatch<Place>>
>

/** One guard's patch, mid-shift, with a record of every kind. Whatever has a name carries the patch's. */
export async function workPatch<Place extends Ground>(
    stage: Place,
    firm: Firm,
    name: string,
    moreStops: DepotOptions['stops'] = {},
) {
    const { admin, operator, guard } = firm
    const plan = (suffix: string, options: DepotOptions = {}) =>
        planDepot(firm, {
            site: { name: `${name} ${suffix}` },
            plan: { name },
            stops: { [`${name} gate`]: ['geo'] },
            ...options,
        })

    const past = await plan('Yard')
    await startRound(guard, past.round)
    await skipVisit(guard, past.round, 1)
    await reportOccurrence(guard, past.round)
    await submitRound(guard, past.round)

    const next = await plan('Library', {
        startAt: stage.clock.now() + 10 * MINUTE,
    })
    const depot = await plan('Depot', {
        stops: {
            [`${name} dock`]: ['nfc', 'photo'],
            [`${name} fence`]: ['geo'],
            ...moreStops,
        },
    })
    const { round } = depot
    const [occurrence, message, press] = [
        guard.stamp(),
        guard.stamp(),
        guard.stamp(),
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
    const emergency = await guard.call(sosApi.press, {
        body: { ...press, roundId: round.id, note: name },
    })
    const { alerts } = await operator.call(alertsApi.current)
    const authenticator = softAuthenticator(stage.url)
    const { challenge } = await guard.call(passkeysApi.addOptions)

    return {
        name,
        stage,
        depot,
        authenticator,
        unaddedPasskey: softAuthenticator(stage.url).create(challenge),
        people: { admin, operator, patroller: guard },
        stamp: guard.stamp,
        ids: {
            user: guard.id,
            recruit: (await firm.hire('patroller', `Recruit ${randomUUID()}`))
                .id,
            passkey: (await authenticator.addTo(guard, name)).id,
            site: depot.site.id,
            dock: stopOf(round, 1).id,
            fence: stopOf(round, 2).id,
            referencePhoto: stopOf(round, 1).refPhotoId!,
            plan: depot.plan.id,
            round: round.id,
            pastSite: past.site.id,
            skippedStop: stopOf(past.round, 1).id,
            nextRound: next.round.id,
            nextItinerary: next.round.itineraryId,
            photo: await uploadPhoto(guard, name, round.id),
            occurrence: occurrence.clientId,
            message: message.clientId,
            press: press.clientId,
            emergency: emergency.id,
            alert: alerts.find(
                (one) => one.round?.id === round.id && one.id !== emergency.id,
            )!.id,
        },
    }
}

export async function threePatches(stage: Stage, firm: Firm) {
    const guard = await firm.hire('patroller', 'Luis Ferro')
    const operator = await firm.hire('operator', 'Priya Nair')
    return {
        ours: await workPatch(stage, firm, 'Riverside'),
        colleagues: await workPatch(
            stage,
            { ...firm, guard, operator },
            'Hilltop',
        ),
        rivals: await workPatch(
            stage,
            await foundFirm(stage, 'Southbank'),
            'Southbank',
        ),
    }
}
