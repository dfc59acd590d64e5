import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'

export function UnsentAnswerNotice(): ReactNode {
    const { t } = useTranslation()
    const isStuck = useStore(
        useServices().urgent.store,
        ({ items, failing }) =>
            failing && items.some(({ kind }) => kind === 'helpAnswer'),
    )
    if (!isStuck) return null
    return (
        <Notice
            icon="cloud-alert-outline"
            tone="bad"
            text={t('help.phone.unsent')}
        />
    )
}
