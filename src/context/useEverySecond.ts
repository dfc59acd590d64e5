import { SECOND } from '@wardline/domain/time/units'
import { useSyncExternalStore } from 'react'

function subscribe(onTick: () => void): () => void {
    const timer = setInterval(onTick, SECOND)
    return () => {
        clearInterval(timer)
    }
}

/** For a value that time alone changes. It renders again only when `read` returns something else. */
export function useEverySecond<Value>(read: () => Value): Value {
    return useSyncExternalStore(subscribe, read)
}
