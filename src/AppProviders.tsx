import { type ReactNode, useEffect, useState } from 'react'
import { QueryClientProvider } from '@tanstack/react-query'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SideMargins } from './components/shell/SideMargins'
import { ServicesContext } from './context/ServicesContext'
import type { Services } from './services/services'
import { AppTheme } from './components/AppTheme'

interface AppProvidersProps {
    readonly services: Services
    readonly children: ReactNode
}

/** Hands the services and the theme to the screens, once what the device had stored is read. */
export function AppProviders({
    services,
    children,
}: AppProvidersProps): ReactNode {
    const [isReady, setIsReady] = useState(false)

    useEffect(() => {
        void services.ready.finally(() => {
            setIsReady(true)
        })
    }, [services])

    return (
        <GestureHandlerRootView
            onStartShouldSetResponderCapture={() => {
                services.toasts.getState().onPress()
                return false
            }}
        >
            <ServicesContext value={services}>
                <QueryClientProvider client={services.queries.client}>
                    <AppTheme>
                        <SideMargins>{isReady && children}</SideMargins>
                    </AppTheme>
                </QueryClientProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    )
}
