import * as numberingPlans from '@wardline/domain/accounts/numberingPlans'

/** A phone has them in its bundle. A browser has them once they have loaded. */
export function useNumberingPlans(): typeof numberingPlans | null {
    return numberingPlans
}
