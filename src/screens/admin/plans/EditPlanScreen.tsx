import { plansApi } from '@wardline/domain/plans/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useApiQuery } from '../../../context/useApiQuery'
import { RecordFallbackPage } from '../shared/RecordFallbackPage'
import { PlanEditor } from './PlanEditor'

interface EditPlanScreenProps {
    readonly planId: string
}

export function EditPlanScreen({ planId }: EditPlanScreenProps): ReactNode {
    const { t } = useTranslation()
    const query = useApiQuery(plansApi.list)
    const plan = query.data?.plans.find(({ id }) => id === planId)
    return plan ? (
        <PlanEditor siteId={plan.siteId} plan={plan} />
    ) : (
        <RecordFallbackPage title={t('admin.plans.editTitle')} from={query} />
    )
}
