import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { plansApi } from '@wardline/domain/plans/api'
import type { PlanDraft } from '@wardline/domain/plans/schemas'
import { roundsApi } from '@wardline/domain/rounds/api'
import {
    isWithinWindow,
    roundDisplayStatus,
} from '@wardline/domain/rounds/status'
import { MINUTE } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { QueryView } from '../../../components/QueryView'
import { RoundStatusChip } from '../../../components/RoundStatusChip'
import { StatusChip } from '../../../components/StatusChip'
import { AppText } from '../../../components/AppText'
import { useServices } from '../../../context/ServicesContext'
import { useNow } from '../../../context/useNow'
import { useFormats } from '../../../i18n/formats'

type NextRoundsProps = Readonly<
    Pick<PlanDraft, 'siteId' | 'recurrence' | 'windowMin'> & { planId?: string }
>

/** A round within its window is open only until something happens to it. */
function CurrentRoundChip({
    roundId,
}: {
    readonly roundId: string | null
}): ReactNode {
    const { t } = useTranslation()
    const { data: round } = useQuery({
        ...useServices().queries.getOptions(roundsApi.read, {
            params: { roundId: roundId ?? '' },
        }),
        enabled: roundId !== null,
    })
    if (roundId !== null && !round) return null
    return round && roundDisplayStatus(round) !== 'scheduled' ? (
        <RoundStatusChip round={round} />
    ) : (
        <StatusChip
            icon="play-outline"
            tone="primary"
            label={t('admin.plans.openNow')}
        />
    )
}

/** Worked out by the server, with the same rules that generate them. */
export function NextRounds({
    siteId,
    planId,
    recurrence,
    windowMin,
}: NextRoundsProps): ReactNode {
    const { t } = useTranslation()
    const { queries } = useServices()
    const { day, time, span } = useFormats()
    const now = useNow(MINUTE)
    const preview = useQuery({
        ...queries.getOptions(plansApi.preview, {
            body: { siteId, planId, recurrence, windowMin },
        }),
        placeholderData: keepPreviousData,
        refetchInterval: MINUTE,
    })
    if (preview.data?.rounds.length === 0)
        return <AppText tone="neutral">{t('admin.plans.noneToCome')}</AppText>

    return (
        <QueryView query={preview}>
            {({ rounds }) =>
                rounds.map(({ clock, ...round }) => (
                    <View
                        key={round.scheduledStart}
                        className="flex-row flex-wrap items-center gap-x-3"
                    >
                        <AppText tone="neutral" style={{ minWidth: 80 }}>
                            {day(round.scheduledStart, clock)}
                        </AppText>
                        <AppText
                            variant="titleSmall"
                            tabular
                            style={{ flexGrow: 1 }}
                        >
                            {`${time(round.scheduledStart, clock)}–${time(round.windowEnd, clock)}`}
                        </AppText>
                        {isWithinWindow(round, now) ? (
                            <CurrentRoundChip roundId={round.roundId} />
                        ) : (
                            <AppText variant="bodySmall" tone="neutral">
                                {t('admin.plans.startsIn', {
                                    span: span(round.scheduledStart - now),
                                })}
                            </AppText>
                        )}
                    </View>
                ))
            }
        </QueryView>
    )
}
