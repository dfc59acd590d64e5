import { router, usePathname } from 'expo-router'
import { type ComponentProps, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'

/** Follows the patroller until they open the round. Their list needs none, since the round's card is there. */
export function useExtraRoundNotice(): ComponentProps<typeof Notice> | null {
    const { t } = useTranslation()
    const { roundNews } = useServices()
    const round = useStore(roundNews.store, ({ extraRound }) => extraRound)
    const pathname = usePathname()

    useEffect(() => {
        if (round && pathname.includes(round.id)) roundNews.markOpened(round.id)
    }, [round, pathname, roundNews])

    if (!round?.extra || pathname === '/patrol') return null
    return {
        icon: 'routes',
        tone: 'warn',
        text: t('schedule.extra.notice', {
            name: round.extra.by.name,
            round: round.name,
        }),
        action: {
            label: t('emergency.notice.view'),
            onPress: () => {
                router.push(`/patrol/round/${round.id}`)
            },
        },
    }
}
