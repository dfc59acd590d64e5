import { useTranslation } from 'react-i18next'
import { countOrDash, type Figure } from '../FigureCard'
import { useIsStale } from '../../context/live/useIsStale'
import type { SiteList } from '../../context/live/useSiteLists'
import type { Tone } from '../../theme/tokens'

/** The tone applies where there is any match, at whatever site. */
type CountFigure<Item> = (
    matches: (item: Item) => boolean,
    tone?: Tone,
) => Pick<Figure, 'value' | 'tone'>

/** Counts for a `FigureCard`, as "1 of 3" where the site filter hides some. */
export function useCountFigure<Item>(list: SiteList<Item>): CountFigure<Item> {
    const { t } = useTranslation()
    const isStale = useIsStale(list)
    return (matches, tone) => {
        if (!list.data) return { value: '–' }
        const shown = list.data.filter(matches).length
        const hidden = list.elsewhere.filter(matches).length
        const total = shown + hidden
        return {
            value:
                hidden > 0
                    ? t('desk.figures.someOf', { shown, total })
                    : countOrDash(shown, isStale),
            tone: total > 0 ? tone : undefined,
        }
    }
}
