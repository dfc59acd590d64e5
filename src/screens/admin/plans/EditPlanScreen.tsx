import { plansApi } from '@wardline/domain/plans/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiQuery } from '../../../context/useApiQuery'
import { RecordFallbackPage } from '../shared/RecordFallbackPage'
import { PlanEditor } from './PlanEditor'

interface EditPlanScreenProps {
    readonly planId: string
    /** Saves a new plan, and leaves this one as it is. */
    readonly asCopy?: boolean
}

export function EditPlanScreen({
    planId,
    asCopy,
}: EditPlanScreenProps): ReactNode {
    const { t } = useTranslation()
    const query = useApiQuery(plansApi.list)
    const plan = query.data?.plans.find(({ id }) => id === planId)
    if (!plan)
        return (
            <RecordFallbackPage
                title={t(
                    asCopy ? 'admin.plans.newTitle' : 'admin.plans.editTitle',
                )}
                from={query}
            />
        )
    if (!asCopy) return <PlanEditor siteId={plan.siteId} plan={plan} />
    const name = t('schedule.duplicate.name', { name: plan.name })
    return <PlanEditor siteId={plan.siteId} template={{ ...plan, name }} />
}
