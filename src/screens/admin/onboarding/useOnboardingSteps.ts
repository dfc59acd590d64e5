import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import { sitesApi } from '@wardline/domain/sites/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import type { QueryResult } from '../../../context/queryResult'
import { useApiQuery } from '../../../context/useApiQuery'
import { combineQueries } from '../shared/planningQueries'
import { getActivePatrollers } from '../plans/planMembers'
import type { OnboardingStepState } from './OnboardingStep'

function navigateTo(address: string): () => void {
    return () => {
        router.push(address)
    }
}

/** Progress is read from what the organisation has, so it holds across devices and admins. */
export function useOnboardingSteps(
    invite: () => void,
): QueryResult<OnboardingStepState[]> {
    const { t } = useTranslation()
    const query = combineQueries(
        combineQueries(
            useApiQuery(sitesApi.overview),
            useApiQuery(usersApi.list),
        ),
        useApiQuery(plansApi.list),
    )
    if (!query.data) return { ...query, data: undefined }

    const { sites, users, plans } = query.data
    const [first, second] = sites
    const count = sites.reduce((sum, site) => sum + site.checkpointCount, 0)
    const steps: OnboardingStepState[] = [
        {
            name: 'site',
            icon: 'office-building-outline',
            outcome: sites.map(({ name }) => name).join(', '),
            start: navigateTo('/sites/new?guided=1'),
        },
        {
            name: 'checkpoint',
            icon: 'map-marker-plus-outline',
            outcome: count > 0 ? t('admin.checkpointCount', { count }) : '',
            start:
                first &&
                navigateTo(
                    second ? '/sites' : `/sites/${first.id}/checkpoints/new`,
                ),
        },
        {
            name: 'people',
            icon: 'account-plus-outline',
            outcome: getActivePatrollers(users)
                .map(({ displayName }) => displayName)
                .join(', '),
            start: invite,
        },
        {
            name: 'plan',
            icon: 'calendar-clock-outline',
            outcome: plans.map(({ name }) => name).join(', '),
            start: count > 0 ? navigateTo('/plans/new') : undefined,
        },
    ]
    return { ...query, data: steps }
}
