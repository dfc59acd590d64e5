import { findLastActivity } from '@wardline/domain/rounds/lastActivity'
import type { Round, VisitStatus } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { VISIT_STATUS_STYLES } from '../../../components/statusStyles'
import { type Figure, FigureCard } from '../../../components/FigureCard'
import { useWalkedPath } from '../../../context/patroller/useWalkedPath'
import { useNow } from '../../../context/useNow'
import { useFormats } from '../../../i18n/formats'

interface RoundFiguresProps {
    readonly round: Round
}

export function RoundFigures({ round }: RoundFiguresProps): ReactNode {
    const { t } = useTranslation()
    const { distance, span } = useFormats()
    const now = useNow()
    const { startedAt, endedAt, progress } = round
    // The phone's own distance includes the points that have not synced.
    const walked = Math.max(round.distanceM, useWalkedPath(round.id).distanceM)

    function countVisits(status: Exclude<VisitStatus, 'pending'>): Figure {
        const value = progress.filter((other) => other === status).length
        return {
            label: t(`patrol.summary.${status}`),
            value,
            tone: value > 0 ? VISIT_STATUS_STYLES[status].tone : undefined,
        }
    }

    return (
        <>
            <FigureCard
                figures={[
                    countVisits('verified'),
                    countVisits('skipped'),
                    countVisits('missed'),
                ]}
            />
            <FigureCard
                figures={[
                    {
                        label: t('patrol.summary.distance'),
                        value: startedAt === null ? '–' : distance(walked),
                    },
                    {
                        label: t('patrol.summary.duration'),
                        value:
                            startedAt === null
                                ? '–'
                                : span(
                                      (findLastActivity(round) ??
                                          endedAt ??
                                          now) - startedAt,
                                  ),
                    },
                    {
                        label: t('occurrences.title'),
                        value: round.occurrences.length,
                    },
                ]}
            />
        </>
    )
}
