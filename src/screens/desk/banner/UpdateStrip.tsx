import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useServices } from '../../../context/ServicesContext'
import { WarningStrip } from './WarningStrip'

/** Offers a browser the newer build. A phone can only be told that it needs one. */
export function UpdateStrip(): ReactNode {
    const { t } = useTranslation()
    const { devices, updates } = useServices()
    const { newBuild, outdated } = useStore(updates)

    function dismiss(): void {
        updates.setState({ dismissed: true })
    }

    return (
        <WarningStrip
            icon="update"
            tone={outdated ? 'warn' : 'primary'}
            text={newBuild ? t('update.ready') : t('update.needed')}
            detail={outdated && t('update.outdated')}
            actionLabel={newBuild ? t('update.reload') : t('common.close')}
            onAction={newBuild ? () => devices.webBuild?.reload() : dismiss}
        />
    )
}
