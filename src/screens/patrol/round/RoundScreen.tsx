import type { Round } from '@wardline/domain/rounds/schemas'
import {
    hasEnded,
    isCancelled,
    isWalkedBy,
} from '@wardline/domain/rounds/status'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { ActionButton } from '../../../components/ActionButton'
import { Notice } from '../../../components/Notice'
import { CancellationNotice } from '../../../components/rounds/CancellationNotice'
import { ExtraRoundNote } from '../../../components/rounds/ExtraRoundNote'
import { findNextVisit } from '../../../components/rounds/nextVisit'
import { Page } from '../../../components/shell/Page'
import { PageScroll } from '../../../components/shell/PageScroll'
import { RoundStatusChip } from '../../../components/RoundStatusChip'
import { AppText } from '../../../components/AppText'
import { useFix } from '../../../context/patroller/useFix'
import { useMembership } from '../../../context/useMembership'
import { useWide } from '../../../theme/useWide'
import { RoundOccurrences } from '../occurrences/RoundOccurrences'
import { patrolPaths } from '../patrolPaths'
import { isPatrolledBy } from '../agenda'
import { MapSplitView } from '../MapSplitView'
import { PatrolVisitList } from '../PatrolVisitList'
import { RoundMap } from '../RoundMap'
import { RoundWindow } from '../RoundWindow'
import { SecondaryActions } from '../SecondaryActions'
import { SharedRoundNotice } from '../SharedRoundNotice'
import { StartAction } from './StartAction'
import { TrackingWarning } from './TrackingWarning'

const MAP_HEIGHT_RATIO = 0.26

interface RoundScreenProps {
    readonly round: Round
}

function MainAction({ round }: RoundScreenProps): ReactNode {
    const { t } = useTranslation()
    const { user } = useMembership()
    const next = findNextVisit(round.visits)

    if (isCancelled(round)) return <CancellationNotice round={round} />
    if (round.status === 'scheduled') return <StartAction round={round} />
    if (!hasEnded(round) && round.patroller && !isWalkedBy(round, user.id))
        return (
            <Notice
                icon="account-check-outline"
                tone="neutral"
                text={t('patrol.round.claimed', {
                    name: round.patroller.name,
                })}
            />
        )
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
    const fix = useFix()
    const isPatrolling = isPatrolledBy(round, useMembership().user.id)
    const map = <RoundMap round={round} position={fix} />

    return (
        <MapSplitView map={map}>
            <Page
                bare
                title={round.name}
                subtitle={round.site.name}
                footer={
                    <>
                        <SecondaryActions round={round} />
                        <MainAction round={round} />
                    </>
                }
            >
                {!isWide && (
                    <View style={{ height: height * MAP_HEIGHT_RATIO }}>
                        {map}
                    </View>
                )}
                <PageScroll className="py-3">
                    <View className="flex-row flex-wrap items-center justify-between gap-2">
                        <AppText tone="neutral" tabular>
                            <RoundWindow round={round} />
                        </AppText>
                        <RoundStatusChip round={round} />
                    </View>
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
                </PageScroll>
                <Divider />
            </Page>
        </MapSplitView>
    )
}
