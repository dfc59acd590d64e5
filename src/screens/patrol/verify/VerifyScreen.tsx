import type { Round } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/status'
import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { findPendingAfter } from '../../../components/rounds/nextVisit'
import { Page } from '../../../components/shell/Page'
import { Skeleton } from '../../../components/Skeleton'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { patrolPaths } from '../patrolPaths'
import { isPatrolledBy } from '../agenda'
import { CheckpointPage } from './CheckpointPage'

interface VerifyScreenProps {
    readonly round: Round
}

/** Leads from one pending checkpoint to the next, and after the last of them to the summary. */
export function VerifyScreen({ round }: VerifyScreenProps): ReactNode {
    const params = useLocalSearchParams<{ seq?: string }>()
    const isFocused = useIsFocused()
    const { tagReader } = useServices().devices
    const isPatrolling = isPatrolledBy(round, useMembership().user.id)
    const [cursor, setCursor] = useState({
        seq: Number(params.seq) || 0,
        isPassed: false,
    })
    const chosen = round.visits.find(
        ({ seq, status }) =>
            seq === cursor.seq && !cursor.isPassed && status !== 'verified',
    )
    const visit = isPatrolling
        ? (chosen ?? findPendingAfter(round.visits, cursor.seq))
        : undefined
    const exitPath =
        isPatrolling || hasEnded(round)
            ? patrolPaths.summary(round)
            : patrolPaths.round(round)
    const mustLeave = isFocused && !visit

    useEffect(
        () => (isFocused ? tagReader.hold?.() : undefined),
        [isFocused, tagReader],
    )
    useEffect(() => {
        if (mustLeave) router.dismissTo(exitPath)
    }, [mustLeave, exitPath])

    if (!visit)
        return (
            <Page title={round.name}>
                <Skeleton />
            </Page>
        )
    return (
        <CheckpointPage
            round={round}
            visit={visit}
            onSwitchTo={({ seq }) => {
                setCursor({ seq, isPassed: false })
            }}
            onDone={({ seq }) => {
                setCursor({ seq, isPassed: true })
            }}
        />
    )
}
