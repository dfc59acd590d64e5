import { usersApi } from '@wardline/domain/accounts/usersApi'
import type { Plan, PlanDraft } from '@wardline/domain/plans/schemas'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { StatusMessage } from '../../../components/StatusMessage'
import { Page } from '../../../components/shell/Page'
import { useApiQuery } from '../../../context/useApiQuery'
import { RecordFallbackPage } from '../shared/RecordFallbackPage'
import { combineQueries } from '../shared/planningQueries'
import { PlanForm } from './PlanForm'
import { getActivePatrollers } from './planMembers'

interface PlanEditorProps {
    readonly siteId: string
    readonly plan?: Plan
    readonly template?: PlanDraft
}

/** Reads all that the form chooses from, and then opens it. */
export function PlanEditor({
    siteId,
    plan,
    template,
}: PlanEditorProps): ReactNode {
    const { t } = useTranslation()
    const checkpointsQuery = combineQueries(
        useApiQuery(sitesApi.overview),
        useApiQuery(checkpointsApi.list, { params: { siteId } }),
    )
    const query = combineQueries(checkpointsQuery, useApiQuery(usersApi.list))
    const { sites = [], checkpoints = [], users = [] } = query.data ?? {}
    const site = sites.find(({ id }) => id === siteId)
    const title = plan ? t('admin.plans.editTitle') : t('admin.plans.newTitle')
    if (!site) return <RecordFallbackPage title={title} from={query} />
    if (checkpoints.length > 0)
        return (
            <PlanForm
                site={site}
                checkpoints={checkpoints}
                patrollers={getActivePatrollers(users)}
                plan={plan}
                template={template}
            />
        )

    return (
        <Page title={title} subtitle={site.name}>
            <StatusMessage
                icon="map-marker-plus-outline"
                title={t('admin.checkpointCount', { count: 0 })}
                hint={t('admin.sites.noCheckpointsHint')}
            >
                <ActionButton
                    icon="plus"
                    label={t('admin.checkpoints.add')}
                    onPress={() => {
                        router.push(`/sites/${siteId}/checkpoints/new`)
                    }}
                />
            </StatusMessage>
        </Page>
    )
}
