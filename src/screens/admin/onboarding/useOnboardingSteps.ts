import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import { sitesApi } from '@wardline/domain/sites/api'
import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import type { QueryResult } from '../../../context/queryResult'
import { useApiQuery } from '../../../context/useApiQuery'
import { together } from '../shared/planningReads'
import { assignable } from '../plans/planMembers'
import type { Step } from './OnboardingStep'

function opens(address: string): () => void {
    return () => {
        router.push(address)
    }
}

/** Progress is read from what the organisation has, so it holds across devices and admins. */
export function useOnboardingSteps(invite: () => void): QueryResult<Step[]> {
    const { t } = useTranslation()
    const reading = together(
        together(useApiQuery(sitesApi.overview), useApiQuery(usersApi.list)),
        useApiQuery(plansApi.list),
    )
    if (!reading.data) return { ...reading, data: undefined }

    const { sites, users, plans } = reading.data
    const [first, second] = sites
    const count = sites.reduce((sum, site) => sum + site.checkpointCount, 0)
    const steps: Step[] = [
        {
            name: 'site',
            icon: 'office-building-outline',
            outcome: sites.map(({ name }) => name).join(', '),
            begin: opens('/sites/new?guided=1'),
        },
        {
            name: 'checkpoint',
            icon: 'map-marker-plus-outline',
            outcome: count > 0 ? t('admin.checkpointCount', { count }) : '',
            begin:
                first &&
                opens(second ? '/sites' : `/sites/${first.id}/checkpoints/new`),
        },
        {
            name: 'people',
            icon: 'account-plus-outline',
            outcome: assignable(users)
                .map(({ displayName }) => displayName)
                .join(', '),
            begin: invite,
        },
        {
            name: 'plan',
            icon: 'calendar-clock-outline',
            outcome: plans.map(({ name }) => name).join(', '),
            begin: count > 0 ? opens('/plans/new') : undefined,
        },
    ]
    return { ...reading, data: steps }
}
