import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { Placard } from '../../components/Placard'

export function LostScreen(): ReactNode {
    const { t } = useTranslation()
    return (
        <Placard
            icon="map-marker-question-outline"
            title={t('common.lostTitle')}
            hint={t('common.lostHint')}
        >
            <ActionButton
                label={t('common.goHome')}
                onPress={() => {
                    router.replace('/')
                }}
            />
        </Placard>
    )
}
