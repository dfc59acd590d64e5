import { keepPreviousData, useQuery } from '@tanstack/react-query'
import type { Point } from '@wardline/domain/geo/position'
import { sitesApi } from '@wardline/domain/sites/api'
import type { SiteDraft } from '@wardline/domain/sites/schemas'
import { useState } from 'react'
import { useServices } from '../../../context/ServicesContext'

interface ZoneField {
    readonly value: string
    readonly onChange: (timeZone: string) => void
}

interface SiteZone {
    readonly field: ZoneField & { readonly proposed: string | null }
    /** Gives a new site its zone, even where Save came before the proposal did. */
    readonly withZone: (site: SiteDraft) => Promise<SiteDraft>
}

/** A new site's time zone follows its position, until one is chosen by hand. */
export function useSiteZone(
    field: ZoneField,
    point: Point | null,
    isNew: boolean,
): SiteZone {
    const { queries } = useServices()
    const [followsPosition, setFollowsPosition] = useState(isNew)
    const { data } = useQuery({
        ...queries.getOptions(sitesApi.timeZoneAt, {
            body: point ?? { lat: 0, lng: 0 },
        }),
        enabled: point !== null,
        placeholderData: keepPreviousData,
    })
    const proposed = data?.timeZone ?? null

    return {
        field: {
            proposed,
            value: followsPosition ? (proposed ?? field.value) : field.value,
            onChange: (timeZone) => {
                setFollowsPosition(false)
                field.onChange(timeZone)
            },
        },
        withZone: async (site) => {
            if (!followsPosition) return site
            const { timeZone } = await queries.fetch(sitesApi.timeZoneAt, {
                body: { lat: site.lat, lng: site.lng },
            })
            return { ...site, timeZone: timeZone ?? site.timeZone }
        },
    }
}
