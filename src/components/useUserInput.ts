import { useEffect } from 'react'
import { BackHandler } from 'react-native'

/** Reports the input that is no touch: Android's Back. The latest listener is asked first, so mount this after the navigator. */
export function useUserInput(onInput: () => void): void {
    useEffect(() => {
        const subscription = BackHandler.addEventListener(
            'hardwareBackPress',
            () => {
                onInput()
                return false
            },
        )
        return () => {
            subscription.remove()
        }
    }, [onInput])
}
