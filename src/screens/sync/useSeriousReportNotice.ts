import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { useDial } from '../../context/useDial'
import { useMembership } from '../../context/useMembership'

/** Says so while no desk has the patroller's high occurrence. */
export function useSeriousReportNotice(): ComponentProps<typeof Notice> | null {
    const { t } = useTranslation()
    const { store } = useServices().seriousReports
    const { unsentIds, noDesk } = useStore(store)
    const { emergencyNumber } = useMembership().organisation
    const dial = useDial()
    if (unsentIds.length > 0)
        return {
            icon: 'alert-outline',
            tone: 'bad',
            text: t('serious.report.unsent'),
            action: {
                label: t('alerts.actions.call'),
                onPress: () => {
                    dial(emergencyNumber)
                },
            },
        }
    if (!noDesk) return null
    return {
        icon: 'alert-outline',
        tone: 'warn',
        text: t('serious.report.noDesk'),
        action: {
            label: t('common.close'),
            onPress: () => {
                store.setState({ noDesk: false })
            },
        },
    }
}
