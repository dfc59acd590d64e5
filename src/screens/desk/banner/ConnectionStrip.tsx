import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useServices } from '../../../context/ServicesContext'
import { useNow } from '../../../context/useNow'
import { useFormats } from '../../../i18n/formats'
import { CONNECTION_STYLES } from '../connectionStatus'
import { WarningStrip } from './WarningStrip'

function DataAge(): ReactNode {
    const { t } = useTranslation()
    const { ago } = useFormats()
    const syncedAt = useStore(useServices().live.store, (live) => live.syncedAt)
    const now = useNow()
    return syncedAt === null
        ? null
        : t('desk.connection.updated', { ago: ago(now - syncedAt) })
}

interface ConnectionStripProps {
    readonly connectionStatus: 'reconnecting' | 'offline'
}

export function ConnectionStrip({
    connectionStatus,
}: ConnectionStripProps): ReactNode {
    const { t } = useTranslation()
    const { live, outageAlarm } = useServices()
    const isSounding = useStore(
        live.store,
        ({ outage }) => outage === 'sounding',
    )
    return (
        <WarningStrip
            {...CONNECTION_STYLES[connectionStatus]}
            text={t(`desk.connection.notices.${connectionStatus}`)}
            detail={<DataAge />}
            actionLabel={t(
                isSounding
                    ? 'desk.connection.silence'
                    : 'desk.connection.reconnect',
            )}
            onAction={isSounding ? outageAlarm.silence : live.reconnect}
        />
    )
}
