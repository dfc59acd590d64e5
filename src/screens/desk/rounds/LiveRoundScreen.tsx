import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../../components/shell/Page'
import { useWide } from '../../../theme/useWide'
import { RoundPanel } from './RoundPanel'

interface LiveRoundScreenProps {
    readonly roundId: string
}

export function LiveRoundScreen({ roundId }: LiveRoundScreenProps): ReactNode {
    const { t } = useTranslation()
    const mapPlacement = useWide() ? 'beside' : 'within'
    return (
        <Page bare width="full" title={t('desk.round.pageTitle')}>
            <RoundPanel
                key={roundId}
                roundId={roundId}
                mapPlacement={mapPlacement}
            />
        </Page>
    )
}
