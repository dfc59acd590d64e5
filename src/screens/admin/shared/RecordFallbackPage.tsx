import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { QueryView } from '../../../components/QueryView'
import type { QueryResult } from '../../../context/queryResult'
import { StatusMessage } from '../../../components/StatusMessage'
import { Page } from '../../../components/shell/Page'
import { leavePage } from '../../../components/shell/PageHeader'
import { isNotFound } from '../../../services/apiError'

interface RecordFallbackPageProps {
    readonly title: string
    readonly from: QueryResult<unknown>
}

/** Shown in place of a page whose record is still loading, could not be read, or is gone. */
export function RecordFallbackPage({
    title,
    from,
}: RecordFallbackPageProps): ReactNode {
    const { t } = useTranslation()
    const notFound = (
        <StatusMessage
            icon="map-marker-off-outline"
            tone="neutral"
            title={t('common.noRecord')}
            hint={t('admin.notFoundHint')}
        >
            <ActionButton
                kind="tonal"
                label={t('common.close')}
                onPress={leavePage}
            />
        </StatusMessage>
    )
    return (
        <Page title={title}>
            {isNotFound(from.error) ? (
                notFound
            ) : (
                <QueryView query={from}>{() => notFound}</QueryView>
            )}
        </Page>
    )
}
