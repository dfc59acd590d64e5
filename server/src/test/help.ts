import { alertsApi } from '@wardline/domain/alerts/api'
import type { Point } from '@wardline/domain/geo/position'
import { type HelpAnswer, helpApi } from '@wardline/domain/help/api'
import type { LiveRecord, RecordOf } from '@wardline/domain/live/records'
import type { Actor } from '../../../dev/server/fixtures/firm.ts'
import { fixAt } from '../../../dev/server/fixtures/roundSteps.ts'

interface WithId {
    readonly id: string
}

export function askToHelp(
    operator: Actor,
    emergency: WithId,
    helper: WithId,
    number = 1,
) {
    return operator.call(helpApi.ask, {
        params: { alertId: emergency.id },
        body: { helperId: helper.id, number },
    })
}

export function answerRequest(
    helper: Actor,
    { id }: WithId,
    answer: HelpAnswer,
    capturedAt?: number,
) {
    return helper.call(helpApi.answer, {
        params: { requestId: id },
        body: { ...helper.newWrite(capturedAt), answer },
    })
}

export function sharePosition(helper: Actor, { id }: WithId, point: Point) {
    return helper.call(helpApi.locate, {
        params: { requestId: id },
        body: { fix: fixAt(point, helper.newWrite().capture.at) },
    })
}

export function standDown(operator: Actor, { id }: WithId) {
    return operator.call(helpApi.standDown, { params: { requestId: id } })
}

/** What a poll gives, which is also what a snapshot holds. */
export async function getRecords<Kind extends LiveRecord['kind']>(
    reader: Actor,
    kind: Kind,
) {
    const { records } = await reader.call(alertsApi.current)
    return records.filter((one): one is RecordOf<Kind> => one.kind === kind)
}
