import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { useServices } from '../../context/ServicesContext'
import { SettingsGroup } from './SettingsGroup'
import { ShareErrorLogButton } from './ShareErrorLogButton'

export function ErrorLogSettings(): ReactNode {
    const { t } = useTranslation()
    const count = useStore(
        useServices().errorLog.store,
        ({ entries }) => entries.length,
    )
    const isEmpty = count === 0
    return (
        <SettingsGroup title={t('account.errorLog.title')}>
            <ListRow
                title={
                    isEmpty
                        ? t('account.errorLog.empty')
                        : t('account.errorLog.entries', { count })
                }
                detail={t(
                    isEmpty
                        ? 'account.errorLog.emptyHint'
                        : 'account.errorLog.hint',
                )}
                leading={<IconDisc icon="text-box-outline" tone="neutral" />}
            />
            {!isEmpty && <ShareErrorLogButton />}
        </SettingsGroup>
    )
}
