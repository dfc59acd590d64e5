import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '../../context/ServicesContext'
import { ActionButton } from '../ActionButton'
import { StatusMessage } from '../StatusMessage'

interface CameraErrorMessageProps {
    readonly reason: 'denied' | 'missing' | 'unavailable'
    readonly onRetry: () => void
}

export function CameraErrorMessage({
    reason,
    onRetry,
}: CameraErrorMessageProps): ReactNode {
    const { t } = useTranslation()
    const { system } = useServices().devices
    const [hasSettings, setHasSettings] = useState(true)
    const isDenied = reason === 'denied'
    return (
        <StatusMessage
            icon="camera-off-outline"
            tone="warn"
            title={t(`photos.${reason}`)}
            hint={t(
                isDenied && !hasSettings
                    ? 'photos.deniedInBrowser'
                    : `photos.${reason}Hint`,
            )}
        >
            {isDenied && hasSettings && (
                <ActionButton
                    icon="cog-outline"
                    label={t('photos.openSettings')}
                    onPress={() =>
                        void system.openSettings().then(setHasSettings)
                    }
                />
            )}
            <ActionButton
                kind="tonal"
                icon="refresh"
                label={t('common.retry')}
                onPress={onRetry}
            />
        </StatusMessage>
    )
}
