import { useQuery } from '@tanstack/react-query'
import { type ComponentType, createElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../components/shell/Page'
import { Skeleton } from '../../components/Skeleton'
import type * as screens from './adminAndReports'
import { NotFetchedPage } from './NotFetchedPage'

// A query and not `lazy`, which would remember a failure until the page is reloaded.
const SCREENS_QUERY = {
    queryKey: ['adminAndReports'],
    queryFn: () => import('./adminAndReports'),
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
}

export function onDemand<Props extends object>(
    pick: (all: typeof screens) => ComponentType<Props>,
): ComponentType<Props> {
    return function OnDemand(props: Props): ReactNode {
        const { t } = useTranslation()
        const { data, isError, errorUpdateCount, refetch } =
            useQuery(SCREENS_QUERY)
        if (data) return createElement(pick(data), props)
        if (isError)
            return (
                <NotFetchedPage
                    key={errorUpdateCount}
                    onRetry={() => void refetch()}
                />
            )
        return (
            <Page width="full" title={t('common.loading')}>
                <Skeleton />
            </Page>
        )
    }
}
