import type * as numberingPlans from '@wardline/domain/accounts/numberingPlans'
import { useEffect } from 'react'
import { createStore, useStore } from 'zustand'
import { useServices } from '../ServicesContext'

const loaded = createStore<{ plans: typeof numberingPlans | null }>(() => ({
    plans: null,
}))

export function useNumberingPlans(): typeof numberingPlans | null {
    const { errorLog } = useServices()
    useEffect(() => {
        import('@wardline/domain/accounts/numberingPlans')
            .then((plans) => {
                loaded.setState({ plans })
            })
            .catch(errorLog.catchAs('webBuild.read'))
    }, [errorLog])
    return useStore(loaded, ({ plans }) => plans)
}
