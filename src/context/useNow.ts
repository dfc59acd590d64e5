import { SECOND } from '@wardline/domain/time/units'
import { useEffect, useState } from 'react'
import { useServices } from './ServicesContext'

/** Server time, renewed at this interval. Use it in the smallest component that shows a time. */
export function useNow(interval: number = SECOND): number {
    const { clock } = useServices()
    const [now, setNow] = useState(clock.now)

    useEffect(() => {
        const tick = (): void => {
            setNow(clock.now())
        }
        // A tab that comes back to the front still holds the time at which it was left.
        const first = setTimeout(tick)
        const timer = setInterval(tick, interval)
        return () => {
            clearTimeout(first)
            clearInterval(timer)
        }
    }, [clock, interval])

    return now
}
