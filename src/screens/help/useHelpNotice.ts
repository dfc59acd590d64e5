import { HOUR, SECOND } from '@wardline/domain/time/units'
import { router, usePathname } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { NoticeProps } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import {
    findAccepted,
    isPositionShared,
} from '../../services/patroller/help/assignments'
import { HELP_PATH } from '../../services/patroller/help/helping'

/** For every other page: whom the patroller is helping, or that they have been stood down. */
export function useHelpNotice(): NoticeProps | null {
    const { t } = useTranslation()
    const { helping } = useServices()
    const accepted = useStore(helping.store, findAccepted)
    const now = useNow(accepted ? 5 * SECOND : HOUR)
    const ending = useStore(helping.store, (state) => state.ending)
    if (usePathname() === HELP_PATH) return null
    if (accepted?.emergency)
        return {
            icon: 'run-fast',
            tone: 'primary',
            text: t(
                `help.phone.${isPositionShared(accepted, now) ? 'notice' : 'noticeUnshared'}`,
                {
                    name: accepted.emergency.patrollerName,
                },
            ),
            action: {
                label: t('emergency.notice.view'),
                onPress: () => {
                    router.navigate(HELP_PATH)
                },
            },
        }
    if (!ending || ending === 'declined' || ending === 'own_emergency')
        return null
    return {
        icon: 'walk',
        tone: 'primary',
        text: t(`help.phone.endings.${ending}`),
        action: { label: t('common.close'), onPress: helping.dismissEnding },
    }
}
