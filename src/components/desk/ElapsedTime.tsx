import type { ReactNode } from 'react'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'

interface ElapsedTimeProps {
    readonly since: number
    readonly as: 'stopwatch' | 'span' | 'ago'
}

/** Ticking text, to go inside `Words`. Nothing around it is drawn again as it ticks. */
export function ElapsedTime({ since, as }: ElapsedTimeProps): ReactNode {
    const now = useNow()
    return useFormats()[as](now - since)
}
