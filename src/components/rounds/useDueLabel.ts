import { useTranslation } from 'react-i18next'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'
import type { Tone } from '../../theme/tokens'

/** How long is left until the next checkpoint is late. */
export function useDueLabel(dueAt: number): { tone: Tone; text: string } {
    const { t } = useTranslation()
    const left = dueAt - useNow()
    const span = useFormats().span(Math.abs(left))
    return left < 0
        ? { tone: 'warn', text: t('patrol.visit.overdue', { span }) }
        : { tone: 'neutral', text: t('patrol.visit.dueIn', { span }) }
}
