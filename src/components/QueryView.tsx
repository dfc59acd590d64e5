import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { QueryResult } from '../context/queryResult'
import { useIsStale } from '../context/live/useIsStale'
import { ApiError, isNotFound } from '../services/apiError'
import { ActionButton } from './ActionButton'
import { StatusMessage } from './StatusMessage'
import { Skeleton } from './Skeleton'

interface QueryViewProps<Data> {
    readonly query: QueryResult<Data>
    /** Whether the data says that there is nothing. An empty array does so by default. */
    readonly empty?: boolean
    readonly children: (data: Data) => ReactNode
}

/**
 * Shows a query's data as soon as there is any, and until then its loading, offline, not found or error state. Stale
 * data that is empty counts as none, since "nothing here" may no longer be true.
 */
export function QueryView<Data>({
    query,
    empty = Array.isArray(query.data) && query.data.length === 0,
    children,
}: QueryViewProps<Data>): ReactNode {
    const { t } = useTranslation()
    const isStale = useIsStale(query)
    const { data, refetch } = query
    if (data === undefined && !query.error) return <Skeleton />
    if (data !== undefined && !(empty && isStale)) return children(data)
    if (isNotFound(query.error))
        return (
            <StatusMessage
                icon="map-marker-question-outline"
                tone="neutral"
                title={t('common.noRecord')}
                hint={t('common.noRecordHint')}
            />
        )

    const error = query.error ?? new ApiError(null)
    const isOffline = error instanceof ApiError && error.status === null
    const message = isOffline
        ? ({
              icon: 'cloud-off-outline',
              tone: 'warn',
              title: t('common.noConnection'),
          } as const)
        : ({
              icon: 'alert-circle-outline',
              tone: 'bad',
              title: t('common.couldNotLoad'),
          } as const)
    return (
        <StatusMessage {...message} hint={error.message}>
            <ActionButton
                kind="tonal"
                icon="refresh"
                label={t('common.retry')}
                onPress={() => void refetch()}
            />
        </StatusMessage>
    )
}
