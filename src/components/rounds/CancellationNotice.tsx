import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { formatCancellation } from '../../i18n/formatCancellation'
import { Notice } from '../Notice'
import { ROUND_STATUS_STYLES } from '../statusStyles'

interface CancellationNoticeProps {
    readonly round: RoundSummary
}

export function CancellationNotice({
    round: { cancellation, patroller },
}: CancellationNoticeProps): ReactNode {
    const { t } = useTranslation()
    if (!cancellation) return null
    const lines = [formatCancellation(t, cancellation)]
    if (patroller) lines.push(t('schedule.cancel.startedAnyway', patroller))
    return (
        <Notice
            icon={ROUND_STATUS_STYLES.cancelled.icon}
            tone="warn"
            text={lines.join('\n')}
        />
    )
}
