import { findCause } from '@wardline/domain/alerts/causes'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { formatCauseSentences } from '../../../i18n/formatAlert'

interface CauseNoticeProps {
    readonly alert: Alert
}

/** Why an emergency was raised for its patroller, unless the alert's own sentence is in view and says so. */
export function CauseNotice({ alert }: CauseNoticeProps): ReactNode {
    const { t } = useTranslation()
    const text = formatCauseSentences(t, alert)
    if (!text || (findCause(alert, 1) && !alert.note)) return null
    return <Notice icon="information-outline" tone="warn" text={text} />
}
