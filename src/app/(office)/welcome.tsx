import type { ReactNode } from 'react'
import { OnboardingScreen } from '../../screens/admin/onboarding/OnboardingScreen'
import { AdminOnly } from '../../screens/shell/AdminOnly'

export default function WelcomeRoute(): ReactNode {
    return (
        <AdminOnly>
            <OnboardingScreen />
        </AdminOnly>
    )
}
