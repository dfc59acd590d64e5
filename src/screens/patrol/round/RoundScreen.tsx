import type { Round } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { ExtraRoundNote } from '../../../components/rounds/ExtraRoundNote'
import { findNextVisit } from '../../../components/rounds/nextVisit'
import { Page } from '../../../components/shell/Page'
import { RoundStatusChip } from '../../../components/RoundStatusChip'
import { AppText } from '../../../components/AppText'
import { useCurrentFix } from '../../../context/patroller/useFix'
import { useMembership } from '../../../context/useMembership'
import { useWide } from '../../../theme/useWide'
import { TimerAction } from '../../welfare/TimerAction'
import { RoundOccurrences } from '../occurrences/RoundOccurrences'
import { patrolPaths } from '../patrolPaths'
import { findOffRoundReason, isPatrolledBy } from '../agenda'
import { BackToRoundsButton } from '../BackToRoundsButton'
import { ClosingNotice } from '../ClosingNotice'
import { MapSplitView } from '../MapSplitView'
import { PatrolVisitList } from '../PatrolVisitList'
import { RoundMap } from '../RoundMap'
import { RoundOutcomeNotice } from '../RoundOutcomeNotice'
import { RoundWindow } from '../RoundWindow'
import { SecondaryActions } from '../SecondaryActions'
import { SharedRoundNotice } from '../SharedRoundNotice'
import { StartAction, StartNotice } from './StartAction'
import { TrackingWarning } from './TrackingWarning'

const MAP_HEIGHT_RATIO = 0.26

interface RoundScreenProps {
    readonly round: Round
}

function MainAction({ round }: RoundScreenProps): ReactNode {
    const { t } = useTranslation()
    const { user } = useMembership()
    const next = findNextVisit(round.visits)

    if (findOffRoundReason(round, user.id)) return <BackToRoundsButton />
    if (round.status === 'scheduled') return <StartAction round={round} />
    if (next)
        return (
            <ActionButton
                label={t('patrol.round.verify', { name: next.checkpoint.name })}
                onPress={() => {
                    router.push(patrolPaths.verify(round, next))
                }}
            />
        )
    return (
        <ActionButton
            label={t(
                `patrol.round.${hasEnded(round) ? 'seeSummary' : 'review'}`,
            )}
            onPress={() => {
                router.push(patrolPaths.summary(round))
            }}
        />
    )
}

export function RoundScreen({ round }: RoundScreenProps): ReactNode {
    const { t } = useTranslation()
    const isWide = useWide()
    const { height } = useWindowDimensions()
    const fix = useCurrentFix()
    const { user } = useMembership()
    const isPatrolling = isPatrolledBy(round, user.id)
    const awaitsStart =
        round.status === 'scheduled' && !findOffRoundReason(round, user.id)
    const map = <RoundMap round={round} position={fix} />

    return (
        <MapSplitView map={map}>
            <Page
                divided
                title={round.name}
                subtitle={round.site.name}
                actions={isPatrolling && <TimerAction />}
                map={
                    !isWide && (
                        <View
                            className="mb-3"
                            style={{ height: height * MAP_HEIGHT_RATIO }}
                        >
                            {map}
                        </View>
                    )
                }
                hint={
                    <>
                        <RoundOutcomeNotice round={round} />
                        {awaitsStart && <StartNotice round={round} />}
                    </>
                }
                secondary={<SecondaryActions round={round} />}
                footer={<MainAction round={round} />}
            >
                <View className="flex-row flex-wrap items-center justify-between gap-2">
                    <AppText tone="neutral" tabular>
                        <RoundWindow round={round} />
                    </AppText>
                    {round.withdrawnAt === null && (
                        <RoundStatusChip round={round} />
                    )}
                </View>
                <ClosingNotice round={round} />
                {isPatrolling && <TrackingWarning />}
                <SharedRoundNotice round={round} />
                <ExtraRoundNote round={round} />
                <PatrolVisitList round={round} position={fix} />
                <RoundOccurrences round={round} />
                {isPatrolling && round.progress.includes('pending') && (
                    <ActionButton
                        kind="quiet"
                        icon="flag-checkered"
                        label={t('patrol.round.finishEarly')}
                        onPress={() => {
                            router.push(patrolPaths.summary(round))
                        }}
                    />
                )}
            </Page>
        </MapSplitView>
    )
}
