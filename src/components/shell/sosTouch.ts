import { create } from 'zustand'
import { useFrozen } from '../useFrozen'

/** The id of the SOS button that is being touched. It is cleared when that button unmounts, or just after its release. */
export const useTouchedSos = create<string | null>(() => null)

/** For a value that decides which SOS button is shown, since a change would take the button from under the finger. */
export function useFrozenDuringHold<Value>(value: Value): Value {
    return useFrozen(value, useTouchedSos() !== null)
}
