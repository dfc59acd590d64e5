import { MINUTE } from '@wardline/domain/time/units'
import { router, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useSafetyTimer } from '../../context/patroller/useSafetyTimer'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import {
    isTimer,
    type PhoneCheck,
} from '../../services/patroller/welfare/phoneChecks'

const PAGES_WITH_TIMER = new Set([
    '/patrol',
    '/patrol/timer',
    '/patrol/welfare',
])

function TimerNotice({ timer }: { readonly timer: PhoneCheck }): ReactNode {
    const { t } = useTranslation()
    const minutes = Math.max(0, Math.ceil((timer.askAt - useNow()) / MINUTE))
    return (
        <Notice
            icon="timer-outline"
            tone={timer.unsent ? 'warn' : 'primary'}
            text={
                timer.unsent
                    ? [
                          t('welfare.timer.title'),
                          t(`welfare.timer.states.${timer.unsent}`),
                      ].join('. ')
                    : t('welfare.timer.left', { minutes })
            }
            action={{
                label: t('emergency.notice.view'),
                onPress: () => {
                    router.navigate('/patrol/timer')
                },
            }}
        />
    )
}

/** Under every page's header: an answer that the desk still lacks, or a timer that the page does not show. */
export function WelfareNotice(): ReactNode {
    const { t } = useTranslation()
    const { urgent, welfare } = useServices()
    const timer = useSafetyTimer()
    const isFailing = useStore(urgent.store, ({ failing }) => failing !== false)
    const hasUnsentAnswer = useStore(welfare.store, ({ checks }) =>
        checks.some((one) => !isTimer(one) && one.unsent === 'answerCheck'),
    )
    const showsTimer = !PAGES_WITH_TIMER.has(usePathname()) && timer
    const showsAnswer = isFailing && hasUnsentAnswer
    if (!showsTimer && !showsAnswer) return null
    return (
        <View className="gap-2 px-gutter pb-3">
            {showsAnswer && (
                <Notice
                    icon="cloud-off-outline"
                    tone="warn"
                    text={t('welfare.timer.states.answerCheck')}
                />
            )}
            {showsTimer && <TimerNotice timer={timer} />}
        </View>
    )
}
