import { MINUTE } from '@wardline/domain/time/units'
import { useTranslation } from 'react-i18next'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'
import type { Tone } from '../../theme/tokens'

/** How long before a round's window ends that is shown as a warning. */
export const CLOSING_WARNING = 5 * MINUTE

export interface DueTimes {
    readonly dueAt: number
    readonly windowEnd: number
}

/** Counts down to whichever comes first: the next checkpoint being late, or the round's window ending. */
export function useDueLabel({ dueAt, windowEnd }: DueTimes): {
    tone: Tone
    text: string
} {
    const { t } = useTranslation()
    const { span } = useFormats()
    const now = useNow()
    if (windowEnd <= dueAt)
        return {
            tone: windowEnd - now <= CLOSING_WARNING ? 'warn' : 'neutral',
            text: t('patrol.visit.closesIn', { span: span(windowEnd - now) }),
        }
    const gap = { span: span(Math.abs(dueAt - now)) }
    return dueAt < now
        ? { tone: 'warn', text: t('patrol.visit.overdue', gap) }
        : { tone: 'neutral', text: t('patrol.visit.dueIn', gap) }
}
