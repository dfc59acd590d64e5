import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { StatusMessage } from '../../components/StatusMessage'

export function NotFoundScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <StatusMessage
            icon="map-marker-question-outline"
            title={t('common.notFoundTitle')}
            hint={t('common.notFoundHint')}
        >
            <ActionButton
                label={t('common.goHome')}
                onPress={() => {
                    router.replace('/')
                }}
            />
        </StatusMessage>
    )
}
