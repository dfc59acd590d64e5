import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Panel } from '../../components/Panel'
import { useServices } from '../../context/ServicesContext'
import { appSettings } from '../../device/appSettings'
import { SessionExpiredNotice } from './SessionExpiredNotice'
import { AuthLayout } from './AuthLayout'
import { AuthHeading } from './AuthHeading'

export function CustomersOnlyScreen(): ReactNode {
    const { t } = useTranslation()
    const { session, devices, connectivity, errorLog, toast } = useServices()
    const email = useStore(session.store, ({ account }) => account?.email ?? '')
    const accessCheck = useMutation({
        mutationFn: session.refresh,
        onSuccess: () => {
            if (session.store.getState().account?.membership) return
            toast(
                t(
                    connectivity.getState().reachable
                        ? 'auth.stillNoAccess'
                        : 'problems.unreachable',
                ),
            )
        },
    })

    function contactSales(): void {
        const url = appSettings.salesUrl
        devices.system.openLink(url).catch((error: unknown) => {
            errorLog.record('openLink', error)
            toast(t('auth.openYourself', { url }))
        })
    }

    return (
        <AuthLayout>
            <SessionExpiredNotice />
            <AuthHeading
                title={t('auth.customersOnly')}
                hint={t('auth.customersOnlyHint', { email })}
            />
            <Panel>
                <ListRow
                    title={t('auth.salesTitle')}
                    detail={t('auth.salesHint')}
                    leading={
                        <IconDisc icon="domain" tone="primary" size={44} />
                    }
                />
                <ActionButton
                    icon="open-in-new"
                    label={t('auth.contactSales')}
                    onPress={contactSales}
                />
            </Panel>
            <Panel>
                <ListRow
                    title={t('auth.awaitingTitle')}
                    detail={t('auth.awaitingHint')}
                    leading={
                        <IconDisc
                            icon="email-outline"
                            tone="neutral"
                            size={44}
                        />
                    }
                />
                <ActionButton
                    kind="tonal"
                    icon="refresh"
                    label={t('auth.checkAgain')}
                    busy={accessCheck.isPending}
                    onPress={() => {
                        accessCheck.mutate()
                    }}
                />
            </Panel>
            <ActionButton
                kind="outline"
                icon="logout"
                label={t('auth.signOut')}
                onPress={() => void session.signOut()}
            />
        </AuthLayout>
    )
}
