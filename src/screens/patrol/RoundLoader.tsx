import type { Round } from '@wardline/domain/rounds/schemas'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryView } from '../../components/QueryView'
import { Page } from '../../components/shell/Page'
import { useMyRound } from '../../context/patroller/useMyRounds'

interface RoundLoaderProps {
    readonly children: (round: Round) => ReactNode
}

/** Hands a page the round in its address, and stands in for that page until there is one. */
export function RoundLoader({ children }: RoundLoaderProps): ReactNode {
    const { t } = useTranslation()
    const reading = useMyRound(
        useLocalSearchParams<{ roundId: string }>().roundId,
    )
    if (reading.data) return children(reading.data)
    return (
        <Page title={t('patrol.round.title')}>
            <QueryView query={reading}>{children}</QueryView>
        </Page>
    )
}
