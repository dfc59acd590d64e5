import { useState } from 'react'

/** Follows the value, except while it is frozen. */
export function useFrozen<Value>(value: Value, isFrozen: boolean): Value {
    const [kept, setKept] = useState(() => value)
    if (!isFrozen && kept !== value) setKept(() => value)
    return kept
}
