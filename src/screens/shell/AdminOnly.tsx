import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { useMembership } from '../../context/useMembership'

interface AdminOnlyProps {
    readonly children: ReactNode
}

export function AdminOnly({ children }: AdminOnlyProps): ReactNode {
    return useMembership().user.role === 'admin' ? (
        children
    ) : (
        <Redirect href="/desk" />
    )
}
