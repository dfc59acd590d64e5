import { MINUTE } from '@wardline/domain/time/units'
import {
    TIMER_EXTENSION_MIN,
    TIMER_MINUTES,
} from '@wardline/domain/welfare/rules'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import type { PhoneCheck } from '../../services/patroller/welfare/phoneChecks'

interface ExtendButtonProps {
    readonly timer: PhoneCheck
    readonly grow?: boolean
}

export function ExtendButton({ timer, grow }: ExtendButtonProps): ReactNode {
    const { t } = useTranslation()
    const { welfare } = useServices()
    const minutesLeft = (timer.askAt - useNow()) / MINUTE
    return (
        <ActionButton
            grow={grow}
            kind="tonal"
            label={t('welfare.timer.extend', { minutes: TIMER_EXTENSION_MIN })}
            disabled={minutesLeft + TIMER_EXTENSION_MIN > TIMER_MINUTES.max}
            onPress={() => {
                welfare.extendTimer(timer)
            }}
        />
    )
}
