import type { Named } from '@wardline/domain/api/fields'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { listWalkers } from '@wardline/domain/rounds/status'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SectionTitle } from '../../components/SectionTitle'
import { PatrollerWelfare } from './PatrollerWelfare'

interface WelfareSectionProps {
    readonly round: RoundSummary | undefined
    /** With none, it is for whoever walks the round, or else for those assigned. */
    readonly patroller?: Named | null
}

function listPatrollers({ round, patroller }: WelfareSectionProps): Named[] {
    if (patroller) return [patroller]
    if (!round?.staffed) return []
    return round.patroller ? listWalkers(round) : round.assignees
}

/** For the panel of a round or of a routine alert. */
export function WelfareSection(props: WelfareSectionProps): ReactNode {
    const { t } = useTranslation()
    return listPatrollers(props).map((patroller) => (
        <View key={patroller.id} className="gap-2">
            <SectionTitle>
                {t('welfare.desk.of', { name: patroller.name })}
            </SectionTitle>
            <PatrollerWelfare patroller={patroller} roundId={props.round?.id} />
        </View>
    ))
}
