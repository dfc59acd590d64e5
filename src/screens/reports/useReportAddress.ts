import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'
import { useFrozen } from '../../components/useFrozen'

/** A report's filters as the address has them: a preset `period`, or else `from` and `to`. */
export type ReportAddress = Partial<
    Record<'period' | 'from' | 'to' | 'siteId' | 'patrollerId', string>
>

export function setReportAddress({
    period,
    from,
    to,
    siteId,
    patrollerId,
}: ReportAddress): void {
    router.setParams({ period, from, to, siteId, patrollerId })
}

/** The tab's own link has no filters. Coming back by it, as after an emergency, restores the last ones. */
export function useReportAddress(): ReportAddress {
    const { period, from, to, siteId, patrollerId } =
        useLocalSearchParams<ReportAddress>()
    const isFocused = useIsFocused()
    const given = JSON.stringify({ period, from, to, siteId, patrollerId })
    const kept = useFrozen(given, given === '{}')

    useEffect(() => {
        if (isFocused && given !== kept)
            setReportAddress(JSON.parse(kept) as ReportAddress)
    }, [isFocused, given, kept])

    return JSON.parse(kept) as ReportAddress
}
