import { roundsApi } from '@wardline/domain/rounds/api'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { router } from 'expo-router'
import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { QueryView } from '../../../components/QueryView'
import { MoreButton } from '../../../components/MoreButton'
import { StatusMessage } from '../../../components/StatusMessage'
import { SectionTitle } from '../../../components/SectionTitle'
import { Page } from '../../../components/shell/Page'
import { PageScroll } from '../../../components/shell/PageScroll'
import { SplitView } from '../../../components/shell/SplitView'
import { useMyRound, useMyRounds } from '../../../context/patroller/useMyRounds'
import { usePagedQuery } from '../../../context/useApiQuery'
import { useMembership } from '../../../context/useMembership'
import { useFormats } from '../../../i18n/formats'
import { useWide } from '../../../theme/useWide'
import { findOffRoundReason } from '../agenda'
import { patrolPaths } from '../patrolPaths'
import { PATROL_PANE_WIDTH } from '../MapSplitView'
import { PatrolRoundCard } from './PatrolRoundCard'
import { RoundMap } from '../RoundMap'
import { SummaryBody } from '../summary/SummaryBody'

/** A round that ended on this phone is listed even before it has synced. */
function withEndedToday(
    stored: readonly RoundSummary[],
    today: readonly RoundSummary[],
): RoundSummary[] {
    const byId = new Map(
        [...stored, ...today].map((round) => [round.id, round]),
    )
    return [...byId.values()].sort(
        (a, b) => b.scheduledStart - a.scheduledStart,
    )
}

function PastRoundPane({ roundId }: { readonly roundId: string }): ReactNode {
    return (
        <QueryView query={useMyRound(roundId)}>
            {(round) => (
                <>
                    <View className="h-2/5">
                        <RoundMap round={round} />
                    </View>
                    <PageScroll className="w-full max-w-form self-center py-gutter">
                        <SummaryBody round={round} />
                    </PageScroll>
                </>
            )}
        </QueryView>
    )
}

export function PastRoundsScreen(): ReactNode {
    const { t } = useTranslation()
    const { day } = useFormats()
    const isWide = useWide()
    const { user } = useMembership()
    const pages = usePagedQuery(roundsApi.history, { query: {} })
    const [chosenId, setChosenId] = useState<string | null>(null)
    const rounds = withEndedToday(
        pages.data ?? [],
        useMyRounds().data?.filter(
            (round) => hasEnded(round) && !findOffRoundReason(round, user.id),
        ) ?? [],
    )
    const days = rounds.map(({ scheduledStart, clock }) =>
        day(scheduledStart, clock),
    )
    const shownId = chosenId ?? rounds[0]?.id

    const page = (
        <Page
            title={t('common.destinations.history')}
            onRefresh={pages.refetch}
        >
            {rounds.length === 0 && (
                <QueryView query={pages}>
                    {() => (
                        <StatusMessage
                            icon="history"
                            title={t('patrol.history.empty')}
                            hint={t('patrol.history.emptyHint')}
                        />
                    )}
                </QueryView>
            )}
            {rounds.map((round, index) => (
                <Fragment key={round.id}>
                    {days[index] !== days[index - 1] && (
                        <SectionTitle>
                            {day(round.scheduledStart, round.clock)}
                        </SectionTitle>
                    )}
                    <PatrolRoundCard
                        round={round}
                        selected={isWide && round.id === shownId}
                        onPress={() => {
                            if (isWide) setChosenId(round.id)
                            else router.push(patrolPaths.summary(round))
                        }}
                    />
                </Fragment>
            ))}
            <MoreButton pages={pages} />
        </Page>
    )
    return (
        <SplitView
            listWidth={PATROL_PANE_WIDTH}
            detail={
                shownId ? (
                    <PastRoundPane key={shownId} roundId={shownId} />
                ) : undefined
            }
        >
            {page}
        </SplitView>
    )
}
