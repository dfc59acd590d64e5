import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { getOpeningTime, isOver } from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'

interface RoundWindowProps {
    readonly round: RoundSummary
}

function WindowCountdown({ round }: RoundWindowProps): ReactNode {
    const { t } = useTranslation()
    const { time, span } = useFormats()
    const now = useNow()
    return now < getOpeningTime(round)
        ? t('patrol.window.opens', {
              time: time(getOpeningTime(round), round.clock),
          })
        : t('patrol.window.left', { span: span(round.windowEnd - now) })
}

/** "02:00–03:00 · 47 min left". It goes inside `AppText`. */
export function RoundWindow({ round }: RoundWindowProps): ReactNode {
    const { time } = useFormats()
    const planned = `${time(round.scheduledStart, round.clock)}–${time(round.windowEnd, round.clock)}`
    if (isOver(round)) return planned
    return (
        <>
            {planned} · <WindowCountdown round={round} />
        </>
    )
}
