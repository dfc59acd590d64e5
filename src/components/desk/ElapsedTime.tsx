import type { ReactNode } from 'react'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'

interface ElapsedTimeProps {
    readonly since: number
    readonly as: 'stopwatch' | 'span' | 'ago'
}

/** Text that updates every second without re-rendering its parent. It goes inside `AppText`. */
export function ElapsedTime({ since, as }: ElapsedTimeProps): ReactNode {
    const now = useNow()
    return useFormats()[as](now - since)
}
