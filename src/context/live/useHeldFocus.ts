import { useEffect } from 'react'
import { useServices } from '../ServicesContext'

/** While this is mounted the operator is typing, so a new emergency rings without taking the panel away. */
export function useHeldFocus(): void {
    const { focus } = useServices()
    useEffect(() => focus.hold(), [focus])
}
