import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconAction } from '../IconAction'

interface ClosePanelButtonProps {
    readonly onPress: () => void
}

export function ClosePanelButton({
    onPress,
}: ClosePanelButtonProps): ReactNode {
    const { t } = useTranslation()
    return (
        <IconAction
            icon="close"
            tone="neutral"
            label={t('desk.closePanel')}
            onPress={onPress}
        />
    )
}
