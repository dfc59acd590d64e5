import { useMutation } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Switch } from 'react-native-paper'
import { ActionButton } from '../../components/ActionButton'
import type { StatusStyle } from '../../components/statusStyles'
import { ErrorNotice } from '../../components/ErrorNotice'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { AppText } from '../../components/AppText'
import { useServices } from '../../context/ServicesContext'
import { useMembership } from '../../context/useMembership'
import {
    testNotifications,
    type TestOutcome,
} from '../../services/notificationTest'
import { SettingsGroup } from './SettingsGroup'

const OUTCOME_STYLES: Record<TestOutcome, StatusStyle> = {
    arrived: { icon: 'check', tone: 'good' },
    lost: { icon: 'cloud-off-outline', tone: 'bad' },
    heldBack: { icon: 'volume-off', tone: 'warn' },
}

export function NotificationSettings(): ReactNode {
    const { t } = useTranslation()
    const services = useServices()
    const { user } = useMembership()
    const toggle = useMutation({
        mutationFn: (pushEnabled: boolean) =>
            services.session.changeProfile({ pushEnabled }),
    })
    const notificationTest = useMutation({
        mutationFn: () => testNotifications(services),
    })
    const isOn = toggle.isPending ? toggle.variables : user.pushEnabled

    return (
        <SettingsGroup title={t('account.notifications.title')}>
            <ListRow
                title={t('account.notifications.routine')}
                detail={t(
                    user.role === 'patroller'
                        ? 'account.notifications.routineOnPatrol'
                        : 'account.notifications.routineAtDesk',
                )}
                leading={
                    <IconDisc
                        icon={isOn ? 'bell-outline' : 'bell-off-outline'}
                        tone="neutral"
                    />
                }
                trailing={
                    <Switch
                        aria-label={t('account.notifications.routine')}
                        value={isOn}
                        hitSlop={12}
                        onValueChange={(next: boolean) => {
                            toggle.mutate(next)
                        }}
                    />
                }
            />
            <ErrorNotice text={toggle.error?.message} />
            <ActionButton
                kind="tonal"
                icon="volume-high"
                label={t('account.notifications.test')}
                busy={notificationTest.isPending}
                onPress={() => {
                    notificationTest.mutate()
                }}
            />
            {notificationTest.data && (
                <Notice
                    {...OUTCOME_STYLES[notificationTest.data]}
                    text={t(`account.notifications.${notificationTest.data}`)}
                />
            )}
            <AppText variant="bodySmall" tone="neutral">
                {t('account.notifications.testHint')}
            </AppText>
        </SettingsGroup>
    )
}
