import { buildLog, type LogLine } from '@wardline/domain/alerts/log'
import type { AlertDetails } from '@wardline/domain/alerts/schemas'
import type { RoundRecord } from '@wardline/domain/reports/record'
import { ALERT_TYPE_STYLES } from '../../components/statusStyles'
import { joinParts } from '../../i18n/joinParts'
import { isEmergency } from '../../stores/liveStore'
import { getAlertAccount } from '../reports/alertAccount'
import {
    CORRECTION_STYLE,
    LATE_AFTER,
    type RecordEntry,
    type RecordLocale,
} from './recordEntry'

/** From the server's receipt to the first answer, as the reports count. */
function formatResponse(
    { t, formats }: RecordLocale,
    { alert, timeline }: Pick<AlertDetails, 'alert' | 'timeline'>,
): string {
    const { presses, receivedAt, status } = alert
    const answer = timeline.find(({ kind }) => kind === 'acknowledged')
    return joinParts(
        presses > 1 && t('reports.record.calls', { count: presses }),
        answer &&
            t(`reports.record.${presses > 1 ? 'firstAnswered' : 'answered'}`, {
                span: formats.exactSpan(answer.at - receivedAt),
            }),
        status === 'open' && t('reports.record.unanswered'),
    )
}

/** A routine alert's own entry already says when it was raised, which is mostly when it was received too. */
function addsToEntry({ entry, at }: LogLine, raisedAt: number): boolean {
    return entry?.kind === 'received'
        ? at - raisedAt > LATE_AFTER
        : entry?.kind !== 'raised'
}

export function getAlertEntries(
    locale: RecordLocale,
    { round, alerts, alertLogs }: RoundRecord,
): RecordEntry[] {
    const { t } = locale
    return alerts.map((alert) => {
        const { id, facts, raisedAt: at } = alert
        const { timeline = [], messages = [] } =
            alertLogs.find(({ alertId }) => alertId === id) ?? {}
        const details = { alert, timeline, messages }
        const { sentence, correction, isVoid } = getAlertAccount(
            locale,
            details,
            round,
        )
        const lines = buildLog(t, details)
        const { icon, tone } = ALERT_TYPE_STYLES[facts.type]
        return {
            key: id,
            at,
            icon,
            tone: isVoid ? 'neutral' : tone,
            title: joinParts(
                t('reports.record.alert', {
                    type: t(`common.alertTypes.${facts.type}`),
                }),
                'checkpointName' in facts && facts.checkpointName,
            ),
            details: sentence,
            notes: [formatResponse(locale, details)].filter(Boolean),
            marks: correction
                ? [{ ...CORRECTION_STYLE, label: correction }]
                : [],
            log: {
                alert,
                lines: isEmergency(alert)
                    ? lines
                    : lines.filter((line) => addsToEntry(line, at)),
            },
        }
    })
}
