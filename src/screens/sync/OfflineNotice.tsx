import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'

interface OfflineNoticeProps {
    /** How many items wait in the outbox. Above zero, the notice links to the sync screen. */
    readonly waiting: number
}

export function OfflineNotice({ waiting }: OfflineNoticeProps): ReactNode {
    const { t } = useTranslation()
    const { ago } = useFormats()
    const now = useNow(5 * SECOND)
    const { readAt } = useStore(useServices().todaysRounds.store)

    function formatAge(): string {
        if (readAt === null) return t('sync.notices.offlineNoData')
        return now - readAt < MINUTE
            ? t('sync.notices.offlineJustNow')
            : t('sync.notices.offline', { ago: ago(now - readAt) })
    }

    return (
        <Notice
            icon="cloud-off-outline"
            tone="warn"
            text={formatAge()}
            action={
                waiting > 0
                    ? {
                          label: t('sync.notices.waiting', { count: waiting }),
                          onPress: () => {
                              router.navigate('/patrol/sync')
                          },
                      }
                    : undefined
            }
        />
    )
}
