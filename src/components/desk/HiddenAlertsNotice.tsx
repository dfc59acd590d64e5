import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../Notice'
import { useServices } from '../../context/ServicesContext'

interface HiddenAlertsNoticeProps {
    readonly count: number
    readonly of?: 'alerts' | 'roundsAtRisk'
}

/** Counts the unresolved alerts, or the rounds at risk, that the site filter hides. */
export function HiddenAlertsNotice({
    count,
    of = 'alerts',
}: HiddenAlertsNoticeProps): ReactNode {
    const { t } = useTranslation()
    const { selection } = useServices()
    return (
        <Notice
            icon="bell-ring-outline"
            tone="warn"
            text={t(
                of === 'alerts' ? 'desk.elsewhere' : 'serious.risks.elsewhere',
                { count },
            )}
            action={{
                label: t('desk.showAllSites'),
                onPress: () => {
                    selection.store.setState({ siteId: undefined })
                },
            }}
        />
    )
}
