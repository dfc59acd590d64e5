import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../Notice'
import { useServices } from '../../context/ServicesContext'

interface HiddenAlertsNoticeProps {
    readonly count: number
}

/** Counts the unresolved alerts that the site filter hides. */
export function HiddenAlertsNotice({
    count,
}: HiddenAlertsNoticeProps): ReactNode {
    const { t } = useTranslation()
    const { selection } = useServices()
    return (
        <Notice
            icon="bell-ring-outline"
            tone="warn"
            text={t('desk.elsewhere', { count })}
            action={{
                label: t('desk.showAllSites'),
                onPress: () => {
                    selection.store.setState({ siteId: undefined })
                },
            }}
        />
    )
}
