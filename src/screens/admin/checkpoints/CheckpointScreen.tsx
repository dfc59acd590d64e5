import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiQuery } from '../../../context/useApiQuery'
import { RecordFallbackPage } from '../shared/RecordFallbackPage'
import { together } from '../shared/planningReads'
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
    const reading = together(
        useApiQuery(sitesApi.overview),
        useApiQuery(checkpointsApi.list, { params: { siteId } }),
    )
    const { sites = [], checkpoints = [] } = reading.data ?? {}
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
                from={reading}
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
