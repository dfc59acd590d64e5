import { SECOND } from '@wardline/domain/time/units'
import { useEffect, useState } from 'react'
import { useServices } from './ServicesContext'

/** Server time, renewed at this interval. Use it in the smallest component that shows a time. */
export function useNow(every: number = SECOND): number {
    const { clock } = useServices()
    const [now, setNow] = useState(clock.now)

    useEffect(() => {
        const ticker = setInterval(() => {
            setNow(clock.now())
        }, every)
        return () => {
            clearInterval(ticker)
        }
    }, [clock, every])

    return now
}
