import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { leavePage } from '../../../components/shell/PageHeader'
import { SiteForm } from './SiteForm'

interface NewSiteScreenProps {
    /** Onboarding opened it, and shows the next step itself. */
    readonly guided: boolean
}

export function NewSiteScreen({ guided }: NewSiteScreenProps): ReactNode {
    return (
        <SiteForm
            onSaved={
                guided
                    ? leavePage
                    : ({ id }) => {
                          router.replace(`/sites/${id}`)
                      }
            }
        />
    )
}
