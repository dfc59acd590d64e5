import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'

export function BackToRoundsButton(): ReactNode {
    const { t } = useTranslation()
    return (
        <ActionButton
            label={t('patrol.summary.toRounds')}
            onPress={() => {
                router.dismissTo('/patrol')
            }}
        />
    )
}
