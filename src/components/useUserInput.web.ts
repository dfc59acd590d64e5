import { useEffect } from 'react'

/** Reports the input that is no touch: a key, a screen reader's click, and the browser's Back and Forward. */
export function useUserInput(onInput: () => void): void {
    useEffect(() => {
        const controller = new AbortController()
        const options = { capture: true, signal: controller.signal }
        const { navigation } = window as Partial<Window>
        document.addEventListener('keydown', onInput, options)
        document.addEventListener('click', onInput, options)
        // `popstate` would also fire when the app itself goes back.
        navigation?.addEventListener(
            'navigate',
            ({ userInitiated }) => {
                if (userInitiated) onInput()
            },
            options,
        )
        return () => {
            controller.abort()
        }
    }, [onInput])
}
