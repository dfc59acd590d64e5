import type { Round } from '@wardline/domain/rounds/schemas'
import { countPending } from '@wardline/domain/rounds/status'
import { useIsFocused } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { CLOSING_WARNING } from '../../components/rounds/useDueLabel'
import { useServices } from '../../context/ServicesContext'
import { useEverySecond } from '../../context/useEverySecond'
import { useMembership } from '../../context/useMembership'
import { useFormats } from '../../i18n/formats'
import { isPatrolledBy } from './agenda'

interface ClosingNoticeProps {
    readonly round: Round
}

/** Warns whoever walks a round that its window is about to end with checkpoints pending. */
export function ClosingNotice({ round }: ClosingNoticeProps): ReactNode {
    const { t } = useTranslation()
    const { time } = useFormats()
    const { clock, devices } = useServices()
    const isPatrolling = isPatrolledBy(round, useMembership().user.id)
    const { windowEnd } = round
    const count = countPending(round)
    const isClosing = useEverySecond(
        () =>
            isPatrolling &&
            count > 0 &&
            windowEnd - clock.now() <= CLOSING_WARNING,
    )
    const isShown = useIsFocused() && isClosing

    useEffect(() => {
        if (isShown) devices.system.haptic('warning')
    }, [devices, isShown])

    if (!isClosing) return null
    return (
        <Notice
            icon="timer-sand"
            tone="warn"
            text={t('patrol.round.closing', {
                time: time(windowEnd, round.clock),
                count,
            })}
        />
    )
}
