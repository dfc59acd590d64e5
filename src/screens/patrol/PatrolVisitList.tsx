import type { Point } from '@wardline/domain/geo/position'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { VisitList } from '../../components/rounds/VisitList'
import { VisitDialog } from '../../components/rounds/VisitDialog'
import { useMembership } from '../../context/useMembership'
import { patrolPaths } from './patrolPaths'
import { isWalkedBy } from './agenda'

interface PatrolVisitListProps {
    readonly round: Round
    readonly position?: Point | null
}

/** On one's own round a pending checkpoint opens for verifying, in any order. Any other shows what it rests on. */
export function PatrolVisitList({
    round,
    position,
}: PatrolVisitListProps): ReactNode {
    const { t } = useTranslation()
    const isWalking = isWalkedBy(round, useMembership().user.id)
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
                position={isWalking ? position : null}
                onPressVisit={(visit) => {
                    if (isWalking && visit.status === 'pending') verify(visit)
                    else setShownSeq(visit.seq)
                }}
            />
            {shown && (
                <VisitDialog
                    visit={shown}
                    clock={round.clock}
                    action={
                        isWalking && shown.status === 'skipped'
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
