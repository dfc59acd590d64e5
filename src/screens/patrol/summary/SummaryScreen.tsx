import type { Round } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../../components/shell/Page'
import { useMembership } from '../../../context/useMembership'
import { useLargeText } from '../../../theme/useLargeText'
import { isPatrolledBy } from '../agenda'
import { BackToRoundsButton } from '../BackToRoundsButton'
import { MapSplitView } from '../MapSplitView'
import { RoundMap } from '../RoundMap'
import { SecondaryActions } from '../SecondaryActions'
import { SummaryBody } from './SummaryBody'
import { SubmitAction, SubmitHint } from './SubmitAction'

interface SummaryScreenProps {
    readonly round: Round
}

export function SummaryScreen({ round }: SummaryScreenProps): ReactNode {
    const { t } = useTranslation()
    const isPatrolling = isPatrolledBy(round, useMembership().user.id)
    const isLargeText = useLargeText()
    const hint = isPatrolling && <SubmitHint round={round} />
    const mainAction = isPatrolling ? (
        <SubmitAction round={round} />
    ) : (
        <BackToRoundsButton />
    )
    return (
        <MapSplitView map={<RoundMap round={round} />}>
            {/* The key scrolls back up to the result when the round ends. */}
            <Page
                key={round.status}
                divided
                title={t('patrol.summary.title')}
                subtitle={`${round.name} · ${round.site.name}`}
                hint={isLargeText && hint}
                secondary={<SecondaryActions round={round} />}
                footer={
                    <>
                        {mainAction}
                        {!isLargeText && hint}
                    </>
                }
            >
                <SummaryBody round={round} />
            </Page>
        </MapSplitView>
    )
}
