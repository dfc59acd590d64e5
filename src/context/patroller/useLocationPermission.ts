import { useQuery } from '@tanstack/react-query'
import { SECOND } from '@wardline/domain/time/units'
import { useEffect } from 'react'
import type { LocationPermission } from '../../device/locator/locator'
import { useServices } from '../ServicesContext'

/** Undefined until it is first known. It is polled, because location can be switched off without leaving the app. */
export function useLocationPermission(): LocationPermission | undefined {
    const { locator, system } = useServices().devices
    const { data, refetch } = useQuery({
        queryKey: ['locationPermission'],
        queryFn: locator.permission,
        gcTime: 0,
        refetchInterval: 2 * SECOND,
    })
    useEffect(
        () => system.onForeground(() => void refetch()),
        [system, refetch],
    )
    return data
}
