import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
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
    readonly children: (data: Data) => ReactNode
}

/** Shows a read's data as soon as there is any, and until then its loading, offline or error state. */
export function Loaded<Data>({
    from: { data, error, refetch },
    children,
}: LoadedProps<Data>): ReactNode {
    const { t } = useTranslation()
    if (data !== undefined) return children(data)
    if (!error) return <Skeleton />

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
