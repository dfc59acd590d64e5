import type { ReactNode } from 'react'
import { useNow } from '../context/useNow'
import { useFormats } from '../i18n/formats'

interface CountdownProps {
    readonly to: number
}

/** The time left, which stops at 0:00. It goes inside `AppText`, and updates without re-rendering that. */
export function Countdown({ to }: CountdownProps): ReactNode {
    const now = useNow()
    return useFormats().stopwatch(to - now)
}
