import { useQuery } from '@tanstack/react-query'
import { plansApi } from '@wardline/domain/plans/api'
import { MINUTE } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { useServices } from '../../../context/ServicesContext'
import { ListDetailView } from '../shared/ListDetailView'
import { PlanCard } from './PlanCard'
import { PlanDetail } from './PlanDetail'

interface PlansScreenProps {
    readonly planId?: string
}

export function PlansScreen({ planId }: PlansScreenProps): ReactNode {
    const { queries } = useServices()
    // Each card names its next start, which passes while the page is open.
    const { data, error, refetch } = useQuery({
        ...queries.getOptions(plansApi.list),
        refetchInterval: MINUTE,
    })
    return (
        <ListDetailView
            kind="plans"
            icon="calendar-clock-outline"
            from={{ data: data?.plans, error, refetch }}
            openedId={planId}
            getSearchText={({ name, siteName }) => `${name} ${siteName}`}
            renderCard={(plan) => <PlanCard plan={plan} />}
            renderDetail={(plan, onDeleted) => (
                <PlanDetail plan={plan} onDeleted={onDeleted} />
            )}
        />
    )
}
