import { findDisproof } from '@wardline/domain/alerts/disproof'
import type { AlertDetails } from '@wardline/domain/alerts/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { formatAlertSentence } from '../../i18n/formatAlert'
import type { ReportLocale } from '../../services/reports/figures'

interface AlertAccount {
    readonly sentence: string
    /** What has become known since the alert was raised. */
    readonly correction?: string
    /** Nothing that the alert said still stands. */
    readonly isVoid?: boolean
}

/** What an alert says, in the light of all that is now known of its round. */
export function getAlertAccount(
    { t }: ReportLocale,
    { alert, timeline }: Pick<AlertDetails, 'alert' | 'timeline'>,
    round: Round | undefined,
): AlertAccount {
    const { facts } = alert
    const disproof = round && findDisproof(alert, round)
    if (disproof)
        return {
            sentence: t(`alerts.selfResolutions.${disproof}`),
            correction: t('reports.record.disproved'),
            isVoid: true,
        }

    const sentence = formatAlertSentence(t, alert)
    if (timeline.some(({ kind }) => kind === 'occurrence_deleted'))
        return {
            sentence,
            correction: t('serious.revision.withdrawn'),
            isVoid: true,
        }
    if (!round || !('missedCount' in facts)) return { sentence }

    const missed = round.progress.filter((status) => status === 'missed').length
    const total = round.progress.length
    return missed === facts.missedCount
        ? { sentence }
        : {
              sentence,
              correction: t('reports.record.missedNow', { missed, total }),
          }
}
