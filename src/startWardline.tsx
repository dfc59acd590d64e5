import { registerRootComponent } from 'expo'
import { ExpoRoot } from 'expo-router'
import type { ComponentType, ReactNode } from 'react'
import type { Devices } from './device/devices'
import { createServices } from './services/services'
import { AppProviders } from './AppProviders'
import { CrashBoundary } from './CrashBoundary'

/** Starts the app on these devices. An entry point may lay a component of its own over the screens. */
export function startWardline(devices: Devices, Overlay?: ComponentType): void {
    const services = createServices(devices)
    const routes = require.context('./app')

    function Root(): ReactNode {
        return (
            <CrashBoundary>
                <AppProviders services={services}>
                    <ExpoRoot context={routes} />
                    {Overlay && <Overlay />}
                </AppProviders>
            </CrashBoundary>
        )
    }

    registerRootComponent(Root)
}
