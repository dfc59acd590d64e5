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
    readonly link: 'reconnecting' | 'offline'
}

export function ConnectionStrip({ link }: ConnectionStripProps): ReactNode {
    const { t } = useTranslation()
    const { live, desk } = useServices()
    const isSounding = useStore(
        live.store,
        ({ outage }) => outage === 'sounding',
    )
    return (
        <WarningStrip
            {...CONNECTION_STYLES[link]}
            text={t(`desk.connection.notices.${link}`)}
            aside={<DataAge />}
            remedy={t(
                isSounding
                    ? 'desk.connection.silence'
                    : 'desk.connection.reconnect',
            )}
            onRemedy={isSounding ? desk.silenceOutage : live.reconnect}
        />
    )
}
