import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiQuery } from '../../../context/useApiQuery'
import { RecordFallbackPage } from '../shared/RecordFallbackPage'
import { combineQueries } from '../shared/planningQueries'
import { CheckpointForm } from './CheckpointForm'

interface CheckpointScreenProps {
    readonly siteId: string
    /** Left out for a new one. */
    readonly checkpointId?: string
}

export function CheckpointScreen({
    siteId,
    checkpointId,
}: CheckpointScreenProps): ReactNode {
    const { t } = useTranslation()
    const [previous, setPrevious] = useState<Checkpoint>()
    const query = combineQueries(
        useApiQuery(sitesApi.overview),
        useApiQuery(checkpointsApi.list, { params: { siteId } }),
    )
    const { sites = [], checkpoints = [] } = query.data ?? {}
    const site = sites.find(({ id }) => id === siteId)
    const checkpoint = checkpoints.find(({ id }) => id === checkpointId)
    if (!site || (checkpointId && !checkpoint))
        return (
            <RecordFallbackPage
                title={
                    checkpointId
                        ? t('admin.checkpoints.editTitle')
                        : t('admin.checkpoints.newTitle')
                }
                from={query}
            />
        )

    return (
        <CheckpointForm
            key={previous?.id}
            site={site}
            others={checkpoints.filter((other) => other !== checkpoint)}
            checkpoint={checkpoint}
            previous={previous}
            onNext={setPrevious}
        />
    )
}
