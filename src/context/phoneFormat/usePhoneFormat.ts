import { getLocales } from 'expo-localization'
import { useStore } from 'zustand'
import { useServices } from '../ServicesContext'
import { useNumberingPlans } from './useNumberingPlans'

/** Groups a stored number, so that it can be read aloud or keyed into a desk phone. */
export function usePhoneFormat(): (number: string) => string {
    const plans = useNumberingPlans()
    const emergencyNumber = useStore(
        useServices().session.store,
        ({ account }) =>
            account?.membership?.organisation.emergencyNumber ?? '',
    )
    return (number) =>
        plans?.formatPhoneNumber(number, {
            emergencyNumber,
            region: getLocales()[0].regionCode,
        }) ?? number
}
