import { Component, type ReactNode } from 'react'

interface CrashBoundaryProps {
    readonly children: ReactNode
}

/**
 * React Native ends the app on a render error outside every boundary, without calling the global error handler. This
 * rethrows it outside React, so that the error log gets it first.
 */
export class CrashBoundary extends Component<CrashBoundaryProps> {
    override state = { hasCrashed: false }

    static getDerivedStateFromError(): { hasCrashed: boolean } {
        return { hasCrashed: true }
    }

    override componentDidCatch(error: Error): void {
        setTimeout(() => {
            throw error
        })
    }

    override render(): ReactNode {
        return this.state.hasCrashed ? null : this.props.children
    }
}
