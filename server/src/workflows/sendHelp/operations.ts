import type { helpApi, HelpAsk } from '@wardline/domain/help/api'
import type { HelpAssignment, HelpRequest } from '@wardline/domain/help/schemas'
import { toServerTime } from '@wardline/domain/time/capture'
import {
    applyDeskEntry,
    createResolvedError,
} from '../../alerts/transitions.ts'
import { applyAlertUpdate, changeAlert } from '../../alerts/updateOperations.ts'
import type { SkippedIds } from '../../db/sql/dueRows.ts'
import type { Member } from '../../db/tables/users.ts'
import { toHelpAssignment, toHelpRequest } from '../../help/mappers.ts'
import {
    changeRequest,
    getAccessibleRequest,
    openRequest,
} from '../../help/operations.ts'
import type { Call } from '../../http/serve.ts'
import type { Context } from '../../platform/context.ts'
import { HttpError } from '../../platform/httpError.ts'
import { type Fired, fireNext } from '../../platform/sweeper.ts'
import { claimSetback } from './queries.ts'
import { applyAnswer, applyEnd, applyNoAnswer } from './transitions.ts'

export async function askHelper(
    context: Context,
    operator: Member,
    alertId: string,
    ask: HelpAsk,
): Promise<HelpRequest> {
    let requestId = ''
    await changeAlert(context, operator, alertId, async (alert, now, db) => {
        if (alert.type !== 'emergency')
            throw new HttpError(409, 'helpOnlyInEmergency')
        if (alert.status === 'resolved') throw createResolvedError(alert)
        const opened = await openRequest(db, operator, alertId, ask, now)
        requestId = opened.id
        if (!opened.isNew) return null
        return applyDeskEntry(
            alert,
            { kind: 'help_asked', byId: operator.id, text: opened.helperName },
            now,
        )
    })
    return toHelpRequest(
        await getAccessibleRequest(context.db, operator, requestId),
    )
}

export async function standDownHelper(
    context: Context,
    operator: Member,
    requestId: string,
): Promise<HelpRequest> {
    const { alert_id } = await getAccessibleRequest(
        context.db,
        operator,
        requestId,
    )
    await changeAlert(context, operator, alert_id, async (alert, now, db) => {
        const update = await changeRequest(db, requestId, (request) =>
            applyEnd(request, 'stood_down', now),
        )
        return (
            update &&
            applyDeskEntry(alert, { ...update.entry, byId: operator.id }, now)
        )
    })
    return toHelpRequest(
        await getAccessibleRequest(context.db, operator, requestId),
    )
}

export async function answerRequest(
    context: Context,
    {
        caller,
        params: { requestId },
        body: { answer, capture },
        arrival,
    }: Call<typeof helpApi.answer>,
): Promise<HelpAssignment> {
    const { alert_id } = await getAccessibleRequest(
        context.db,
        caller,
        requestId,
    )
    await changeAlert(context, caller, alert_id, async (_alert, now, db) => {
        const update = await changeRequest(db, requestId, (request) =>
            applyAnswer(
                request,
                answer,
                toServerTime(capture.at, arrival),
                now,
            ),
        )
        return (
            update && {
                change: {},
                entries: [{ ...update.entry, byId: caller.id }],
            }
        )
    })
    return toHelpAssignment(
        await getAccessibleRequest(context.db, caller, requestId),
    )
}

/** Tells the desk of a helper who has not answered, and ends the request of one who can no longer come. */
export function reportSetbacks(
    context: Context,
    now: number,
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        context.db,
        (db) => claimSetback(db, new Date(now), skipped),
        async (db, { requestId, setback, ...alert }) => {
            const update = await changeRequest(db, requestId, (request) =>
                setback === 'unanswered'
                    ? applyNoAnswer(request, now)
                    : applyEnd(request, setback, now),
            )
            await applyAlertUpdate(
                db,
                alert,
                update && { change: {}, entries: [update.entry] },
                now,
            )
        },
    )
}
