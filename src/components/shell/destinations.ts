import { router, usePathname } from 'expo-router'
import { createContext } from 'react'
import { useTranslation } from 'react-i18next'
import type { common } from '../../i18n/locales/en/common'
import type { IconName } from '../Icon'

export interface Destination {
    readonly href: `/${string}`
    readonly labelKey: keyof typeof common.destinations
    readonly icon: IconName
    readonly count?: number
}

/** Where a role can go. On a phone `tabs` are the bottom bar and the rest is in the drawer. The rail has them all. */
export interface Destinations {
    readonly tabs: readonly Destination[]
    readonly more: readonly Destination[]
    readonly last: readonly Destination[]
}

export const DestinationsContext = createContext<Destinations>({
    tabs: [],
    more: [],
    last: [],
})

interface DestinationLink {
    readonly label: string
    readonly accessibilityLabel: string
    readonly isCurrent: boolean
    readonly navigate: () => void
}

export function useDestinationLink({
    href,
    labelKey,
    count,
}: Destination): DestinationLink {
    const { t } = useTranslation()
    const label = t(`common.destinations.${labelKey}`)
    return {
        label,
        accessibilityLabel: count
            ? t('common.countedLabel', { label, count })
            : label,
        isCurrent: usePathname() === href,
        navigate: () => {
            // A desk stays open for days, so pages must not pile up behind the one in front.
            if (router.canDismiss()) router.dismissTo(href)
            else router.navigate(href)
        },
    }
}
