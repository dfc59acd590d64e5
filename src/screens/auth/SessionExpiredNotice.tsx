import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'

export function SessionExpiredNotice(): ReactNode {
    const { t } = useTranslation()
    const expired = useStore(
        useServices().session.store,
        (session) => session.expired,
    )
    if (!expired) return null
    return (
        <Notice
            icon="account-lock-outline"
            tone="bad"
            text={t('auth.expired')}
            action={{
                label: t('auth.signInAgain'),
                onPress: () => {
                    router.push('/sign-in')
                },
            }}
        />
    )
}
