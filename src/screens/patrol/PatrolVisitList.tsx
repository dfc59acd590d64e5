import type { Point } from '@wardline/domain/geo/position'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { VisitList } from '../../components/rounds/VisitList'
import { VisitDialog } from '../../components/rounds/VisitDialog'
import { useMembership } from '../../context/useMembership'
import { patrolPaths } from './patrolPaths'
import { isPatrolledBy } from './agenda'

interface PatrolVisitListProps {
    readonly round: Round
    readonly position?: Point | null
}

/** On the user's own round, a pending checkpoint opens the verify screen, in any order. Any other shows its evidence. */
export function PatrolVisitList({
    round,
    position,
}: PatrolVisitListProps): ReactNode {
    const { t } = useTranslation()
    const isPatrolling = isPatrolledBy(round, useMembership().user.id)
    const [shownSeq, setShownSeq] = useState<number | null>(null)
    const shown = round.visits.find(({ seq }) => seq === shownSeq)

    function verify(visit: Visit): void {
        setShownSeq(null)
        router.push(patrolPaths.verify(round, visit))
    }

    return (
        <>
            <VisitList
                round={round}
                position={isPatrolling ? position : null}
                onPressVisit={(visit) => {
                    if (isPatrolling && visit.status === 'pending')
                        verify(visit)
                    else setShownSeq(visit.seq)
                }}
            />
            {shown && (
                <VisitDialog
                    visit={shown}
                    clock={round.clock}
                    action={
                        isPatrolling && shown.status === 'skipped'
                            ? {
                                  label: t('patrol.round.verifyAfterAll'),
                                  onPress: () => {
                                      verify(shown)
                                  },
                              }
                            : undefined
                    }
                    onDismiss={() => {
                        setShownSeq(null)
                    }}
                />
            )}
        </>
    )
}
