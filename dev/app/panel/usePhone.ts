import { createContext, use } from 'react'
import { useStore } from 'zustand'
import type { PhoneState, SimulatedPhone } from '../phone/simulatedPhone'

export const PhoneContext = createContext<SimulatedPhone | null>(null)

export function usePhone(): [
    PhoneState,
    SimulatedPhone['setState'],
    SimulatedPhone,
] {
    const phone = use(PhoneContext)
    if (!phone) throw new Error('This belongs inside the phone panel.')
    return [useStore(phone), phone.setState, phone]
}
