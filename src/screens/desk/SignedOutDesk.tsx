import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { HaloIcon } from '../../components/HaloIcon'
import { AppText } from '../../components/AppText'
import { useServices } from '../../context/ServicesContext'
import { usePalette } from '../../theme/paperThemes'
import { useShort } from '../../theme/useShort'

/** Replaces every office screen once the session has expired. */
export function SignedOutDesk(): ReactNode {
    const { t } = useTranslation()
    const isShort = useShort()
    const { emergencyAlarm } = useServices()
    return (
        <ScrollView
            role="main"
            style={{ backgroundColor: usePalette().page }}
            contentContainerClassName="grow items-center justify-center gap-6 px-gutter py-12"
        >
            {!isShort && <HaloIcon icon="lock-alert-outline" tone="bad" />}
            <View role="alert" aria-live="assertive" className="max-w-sm gap-2">
                <AppText
                    role="heading"
                    aria-level={1}
                    variant="headlineSmall"
                    centred
                >
                    {t('desk.expired.title')}
                </AppText>
                <AppText variant="bodyLarge" tone="neutral" centred>
                    {t('desk.expired.hint')}
                </AppText>
            </View>
            <View className="w-full max-w-sm gap-2">
                <ActionButton
                    icon="login"
                    label={t('desk.expired.signIn')}
                    onPress={() => {
                        emergencyAlarm.silenceExpiry()
                        router.push('/sign-in')
                    }}
                />
                <ActionButton
                    kind="outline"
                    icon="volume-off"
                    label={t('desk.expired.silence')}
                    onPress={emergencyAlarm.silenceExpiry}
                />
            </View>
        </ScrollView>
    )
}
