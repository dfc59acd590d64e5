import { useSyncExternalStore } from 'react'
import { Keyboard } from 'react-native'

function watchKeyboard(onChange: () => void): () => void {
    const shown = Keyboard.addListener('keyboardDidShow', onChange)
    const hidden = Keyboard.addListener('keyboardDidHide', onChange)
    return () => {
        shown.remove()
        hidden.remove()
    }
}

/** Always false in a browser. */
export function useIsKeyboardOpen(): boolean {
    return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible())
}
