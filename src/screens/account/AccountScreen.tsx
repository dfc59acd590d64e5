import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '../../components/Icon'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Page } from '../../components/shell/Page'
import { useServices } from '../../context/ServicesContext'
import { readMembership, useMembership } from '../../context/useMembership'
import { ContactRows } from './ContactRows'
import { DeskSignOutButton } from './DeskSignOutButton'
import { ErrorLogSettings } from './ErrorLogSettings'
import { LanguageChoices } from './LanguageChoices'
import { ProfileHeader } from './ProfileHeader'
import { NotificationSettings } from './NotificationSettings'
import { PasskeySettings } from './PasskeySettings'
import { ProfileEditor } from './ProfileEditor'
import { SignOutButton } from './SignOutButton'
import { SettingsGroup } from './SettingsGroup'

/** The settings of every role. */
export function AccountScreen(): ReactNode {
    const { t } = useTranslation()
    const { session } = useServices()
    const { user } = useMembership()
    return (
        <Page title={t('common.destinations.settings')} width="content">
            <View className="gap-3 wide:flex-row wide:gap-6">
                <View className="gap-3 wide:flex-1">
                    <SettingsGroup title={t('account.profile.title')}>
                        <ProfileHeader user={user} />
                        <ContactRows user={user} />
                        <ProfileEditor
                            label={t('account.profile.edit')}
                            user={user}
                            onRead={async () =>
                                (await readMembership(session))?.user
                            }
                            onSave={session.changeProfile}
                        />
                    </SettingsGroup>
                    {user.role === 'admin' && (
                        <SettingsGroup title={t('account.organisation.title')}>
                            <ListRow
                                title={t('account.organisation.open')}
                                detail={t('account.organisation.openHint')}
                                leading={
                                    <IconDisc icon="domain" tone="neutral" />
                                }
                                trailing={<Icon name="chevron-right" />}
                                onPress={() => {
                                    router.push('/organisation')
                                }}
                            />
                        </SettingsGroup>
                    )}
                    <LanguageChoices />
                </View>
                <View className="gap-3 wide:flex-1">
                    <NotificationSettings />
                    <PasskeySettings />
                    <ErrorLogSettings />
                    {user.role === 'patroller' ? (
                        <SignOutButton />
                    ) : (
                        <DeskSignOutButton />
                    )}
                </View>
            </View>
        </Page>
    )
}
