import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { Beacon } from '../../components/Beacon'
import { Words } from '../../components/Words'
import { useServices } from '../../context/ServicesContext'
import { usePalette } from '../../theme/paperThemes'

/** Takes the place of every office screen once the server no longer accepts the sign-in. */
export function SignedOutDesk(): ReactNode {
    const { t } = useTranslation()
    const { desk } = useServices()
    return (
        <ScrollView
            role="main"
            style={{ backgroundColor: usePalette().page }}
            contentContainerClassName="grow items-center justify-center gap-6 px-gutter py-12"
        >
            <Beacon icon="lock-alert-outline" tone="bad" />
            <View role="alert" aria-live="assertive" className="max-w-sm gap-2">
                <Words
                    role="heading"
                    aria-level={1}
                    variant="headlineSmall"
                    centred
                >
                    {t('desk.lapsed.title')}
                </Words>
                <Words variant="bodyLarge" tone="neutral" centred>
                    {t('desk.lapsed.hint')}
                </Words>
            </View>
            <View className="w-full max-w-sm gap-2">
                <ActionButton
                    icon="login"
                    label={t('desk.lapsed.signIn')}
                    onPress={() => {
                        desk.hushLapse()
                        router.push('/sign-in')
                    }}
                />
                <ActionButton
                    kind="outline"
                    icon="volume-off"
                    label={t('desk.lapsed.hush')}
                    onPress={desk.hushLapse}
                />
            </View>
        </ScrollView>
    )
}
