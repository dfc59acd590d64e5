import type { Round } from '@wardline/domain/rounds/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from 'react-native-paper'
import { Page } from '../../../components/shell/Page'
import { PageScroll } from '../../../components/shell/PageScroll'
import { useMembership } from '../../../context/useMembership'
import { isPatrolledBy } from '../agenda'
import { BackToRoundsButton } from '../BackToRoundsButton'
import { MapSplitView } from '../MapSplitView'
import { RoundMap } from '../RoundMap'
import { SecondaryActions } from '../SecondaryActions'
import { SummaryBody } from './SummaryBody'
import { SubmitAction } from './SubmitAction'

interface SummaryScreenProps {
    readonly round: Round
}

export function SummaryScreen({ round }: SummaryScreenProps): ReactNode {
    const { t } = useTranslation()
    const mainAction = isPatrolledBy(round, useMembership().user.id) ? (
        <SubmitAction round={round} />
    ) : (
        <BackToRoundsButton />
    )
    return (
        <MapSplitView map={<RoundMap round={round} />}>
            <Page
                bare
                title={t('patrol.summary.title')}
                subtitle={`${round.name} · ${round.site.name}`}
                footer={
                    <>
                        <SecondaryActions round={round} />
                        {mainAction}
                    </>
                }
            >
                {/* The key scrolls back up to the result when the round ends. */}
                <PageScroll key={round.status}>
                    <SummaryBody round={round} />
                </PageScroll>
                <Divider />
            </Page>
        </MapSplitView>
    )
}
