import { shallow } from 'zustand/vanilla/shallow'
import { translator } from '../../i18n/translator'
import type { OutboxState } from '../../stores/outboxStore'
import {
    createSeriousReportStore,
    NO_SERIOUS_REPORTS,
    type SeriousReportStore,
} from '../../stores/seriousReportStore'
import { ApiError } from '../apiError'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import type { Outbox } from './outbox/outbox'
import type { OutboxItem } from './outbox/storedItem'
import { isWaiting } from './outbox/writes'
import type { UrgentCall, UrgentItem, UrgentReply } from './urgent/urgentItem'
import type { UrgentWrites } from './urgent/urgentWrites'

type DraftKind = 'reportOccurrence' | 'editOccurrence'
type OccurrenceItem = OutboxItem & { kind: DraftKind | 'deleteOccurrence' }

/**
 * Sends the text of a high occurrence, and each change to it, ahead of the outbox. The outbox keeps its own item, which
 * uploads the photos and repeats the write to attach them. A refusal is shown for that item too.
 */
export interface SeriousReports {
    readonly store: SeriousReportStore
    readonly start: () => Dispose
}

interface SeriousReportsDeps extends Core {
    readonly outbox: Outbox
    readonly urgent: UrgentWrites
}

function isOccurrenceItem(item: OutboxItem): item is OccurrenceItem {
    return item.kind === 'reportOccurrence' || 'occurrenceId' in item.params
}

function getOccurrenceId(item: OccurrenceItem): string {
    return item.kind === 'reportOccurrence'
        ? item.clientId
        : item.params.occurrenceId
}

function isHigh(item: OccurrenceItem): boolean {
    return item.kind !== 'deleteOccurrence' && item.payload.severity === 'high'
}

/** Every waiting write about an occurrence that is or was high, since none may overtake an earlier one. */
function listSerious({ items, rounds }: OutboxState): OccurrenceItem[] {
    const waiting = items.filter(isWaiting).filter(isOccurrenceItem)
    const highIds = [
        ...waiting.filter(isHigh).map(getOccurrenceId),
        ...waiting
            .flatMap(({ params }) => rounds[params.roundId]?.occurrences ?? [])
            .filter(({ severity }) => severity === 'high')
            .map(({ id }) => id),
    ]
    return waiting.filter((item) => highIds.includes(getOccurrenceId(item)))
}

export function createSeriousReports({
    outbox,
    urgent,
    toast,
}: SeriousReportsDeps): SeriousReports {
    const store = createSeriousReportStore()

    function start(): Dispose {
        let copied = new Set<string>()
        const received = new Set<string>()

        function sendAhead(): void {
            const serious = listSerious(outbox.store.getState())
            const fresh = serious.filter(
                ({ clientId }) => !copied.has(clientId),
            )
            copied = new Set(serious.map(({ clientId }) => clientId))
            for (const item of fresh) {
                const call = { params: item.params, body: item.payload }
                urgent.sendCopy(
                    item.kind,
                    call as UrgentCall<OccurrenceItem['kind']>,
                    item,
                )
            }
            const unsentIds = serious
                .filter((item) => isHigh(item) && !received.has(item.clientId))
                .map(getOccurrenceId)
            if (!shallow(unsentIds, store.getState().unsentIds))
                store.setState({ unsentIds })
        }

        function onResult(
            result: UrgentReply<DraftKind> | ApiError,
            { clientId, body }: UrgentItem<DraftKind>,
        ): void {
            if (result instanceof ApiError || body.severity !== 'high') return
            received.add(clientId)
            store.setState({ noDesk: result.noDesk === true })
            sendAhead()
            if (!result.noDesk) toast(translator.t('serious.report.received'))
        }

        sendAhead()
        return combineDisposers(
            () => {
                store.setState(NO_SERIOUS_REPORTS)
            },
            urgent.onResult('reportOccurrence', onResult),
            urgent.onResult('editOccurrence', onResult),
            outbox.store.subscribe(sendAhead),
        )
    }

    return { store, start }
}
