import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from './ActionButton'
import { ErrorNotice } from './ErrorNotice'

interface MoreButtonProps {
    readonly pages: Pick<
        UseInfiniteQueryResult,
        | 'hasNextPage'
        | 'isFetchingNextPage'
        | 'isFetchNextPageError'
        | 'error'
        | 'fetchNextPage'
    >
}

/** Ends a paged list that has more to it. */
export function MoreButton({ pages }: MoreButtonProps): ReactNode {
    const { t } = useTranslation()
    if (!pages.hasNextPage) return null
    return (
        <>
            {pages.isFetchNextPageError && (
                <ErrorNotice text={pages.error?.message} />
            )}
            <ActionButton
                kind="outline"
                label={t('common.showMore')}
                busy={pages.isFetchingNextPage}
                onPress={() => void pages.fetchNextPage()}
            />
        </>
    )
}
