import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconAction } from '../../components/IconAction'

/** The way to the safety timer, for a page's header. */
export function TimerAction(): ReactNode {
    const { t } = useTranslation()
    return (
        <IconAction
            icon="timer-outline"
            tone="neutral"
            label={t('welfare.timer.title')}
            onPress={() => {
                router.navigate('/patrol/timer')
            }}
        />
    )
}
