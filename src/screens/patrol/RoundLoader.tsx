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

/** Loads the round in the route's params, and shows a loading or error page until there is one. */
export function RoundLoader({ children }: RoundLoaderProps): ReactNode {
    const { t } = useTranslation()
    const query = useMyRound(
        useLocalSearchParams<{ roundId: string }>().roundId,
    )
    if (query.data) return children(query.data)
    return (
        <Page title={t('patrol.round.title')}>
            <QueryView query={query}>{children}</QueryView>
        </Page>
    )
}
