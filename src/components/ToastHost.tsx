import { SECOND } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useStore } from 'zustand'
import { useServices } from '../context/ServicesContext'

export function ToastHost(): ReactNode {
    const { text, shown, dismiss } = useStore(useServices().toasts)
    if (text === null) return null
    // It floats above the main action and SOS, and it never takes a touch meant for them.
    return (
        <View
            pointerEvents="none"
            className="absolute inset-x-0 top-0"
            style={{ bottom: 160 }}
        >
            <Snackbar
                key={shown}
                visible
                duration={4 * SECOND}
                wrapperStyle={{ maxWidth: 480, alignSelf: 'center' }}
                style={{ borderRadius: 12, pointerEvents: 'none' }}
                onDismiss={dismiss}
            >
                {text}
            </Snackbar>
        </View>
    )
}
