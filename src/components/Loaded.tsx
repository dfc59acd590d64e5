import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsStale } from '../context/live/useIsStale'
import { ApiFailure } from '../services/apiFailure'
import { ActionButton } from './ActionButton'
import { Placard } from './Placard'
import { Skeleton } from './Skeleton'

export interface Reading<Data> {
    readonly data: Data | undefined
    readonly error: Error | null
    readonly refetch: () => Promise<unknown>
}

interface LoadedProps<Data> {
    readonly from: Reading<Data>
    /** Whether the data says that there is nothing. An empty array does so by default. */
    readonly empty?: boolean
    readonly children: (data: Data) => ReactNode
}

/**
 * Shows a read's data as soon as there is any, and until then its loading, offline or error state. Stale data that is
 * empty counts as none, since "nothing here" may no longer be true.
 */
export function Loaded<Data>({
    from,
    empty = Array.isArray(from.data) && from.data.length === 0,
    children,
}: LoadedProps<Data>): ReactNode {
    const { t } = useTranslation()
    const isStale = useIsStale(from)
    const { data, refetch } = from
    if (data === undefined && !from.error) return <Skeleton />
    if (data !== undefined && !(empty && isStale)) return children(data)

    const error = from.error ?? new ApiFailure(null)
    const isOffline = error instanceof ApiFailure && error.status === null
    const look = isOffline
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
        <Placard {...look} hint={error.message}>
            <ActionButton
                kind="tonal"
                icon="refresh"
                label={t('common.retry')}
                onPress={() => void refetch()}
            />
        </Placard>
    )
}
