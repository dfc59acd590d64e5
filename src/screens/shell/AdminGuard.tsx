import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useMembership } from '../../context/useMembership'

interface AdminGuardProps {
    readonly route: { readonly name: string }
    readonly children: ReactNode
}

/**
 * The screen layout of the office's stack: only an admin may open a route in `app/(office)/(admin)/`. That folder has
 * no `_layout.tsx`, because the rail would replace a nested stack as a whole, and Back would skip its pages.
 */
export function AdminGuard({ route, children }: AdminGuardProps): ReactNode {
    const { role } = useMembership().user
    return route.name.startsWith('(admin)') && role !== 'admin' ? (
        <Redirect href="/desk" />
    ) : (
        children
    )
}
