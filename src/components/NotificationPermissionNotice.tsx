import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useNotificationPermission } from '../context/useNotificationPermission'
import { Notice } from './Notice'

/** Warns a patroller whose locked phone would tell them nothing, or tell them late. */
export function NotificationPermissionNotice(): ReactNode {
    const { t } = useTranslation()
    const { permission, ask } = useNotificationPermission()
    if (permission === null || permission === 'granted') return null

    const isLate = permission === 'inexact'
    return (
        <Notice
            icon={isLate ? 'clock-outline' : 'bell-off-outline'}
            tone="warn"
            text={t(`notifications.permission.${isLate ? 'late' : 'off'}`)}
            action={{
                label: t('notifications.permission.allow'),
                onPress: () => void ask(),
            }}
        />
    )
}
