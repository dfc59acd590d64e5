import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ActionButton } from '../../components/ActionButton'
import { IconAction } from '../../components/IconAction'
import { Logo } from '../../components/Logo'
import { PageScroll } from '../../components/shell/PageScroll'
import { AppText } from '../../components/AppText'
import { ToastHost, ToastRow } from '../../components/ToastHost'
import { useServices } from '../../context/ServicesContext'
import { LANGUAGE_NAMES } from '../../i18n/languageNames'
import { usePalette } from '../../theme/paperThemes'
import { useWide } from '../../theme/useWide'
import { PatrolIllustration } from './PatrolIllustration'

interface AuthLayoutProps {
    readonly children: ReactNode
    /** Whether a phone has room for the drawing. A monitor always has. */
    readonly illustrated?: boolean
    readonly onBack?: () => void
}

function IllustrationPanel(): ReactNode {
    const { t } = useTranslation()
    const { mapBackground, hairline } = usePalette()
    return (
        <View
            className="flex-[1.3] gap-8 border-r p-12"
            style={{ backgroundColor: mapBackground, borderColor: hairline }}
        >
            <View className="flex-1">
                <PatrolIllustration />
            </View>
            <View className="max-w-lg gap-2 self-center pb-6">
                <AppText variant="headlineSmall" centred>
                    {t('auth.tagline')}
                </AppText>
                <AppText variant="bodyLarge" tone="neutral" centred>
                    {t('auth.taglineHint')}
                </AppText>
            </View>
        </View>
    )
}

function OtherLanguages(): ReactNode {
    const { i18n } = useTranslation()
    const { language } = useServices()
    return (
        <View className="flex-row justify-center">
            {LANGUAGE_NAMES.filter(({ value }) => value !== i18n.language).map(
                ({ value, label }) => (
                    <ActionButton
                        key={value}
                        kind="quiet"
                        icon="translate"
                        label={label}
                        onPress={() => void language.choose(value)}
                    />
                ),
            )}
        </View>
    )
}

/** The layout of the sign-in and customers-only screens. */
export function AuthLayout({
    children,
    illustrated,
    onBack,
}: AuthLayoutProps): ReactNode {
    const { t } = useTranslation()
    const { page } = usePalette()
    const { top, bottom } = useSafeAreaInsets()
    const isWide = useWide()
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, backgroundColor: page }}
        >
            <View role="main" className="flex-1 flex-row">
                {isWide && <IllustrationPanel />}
                <View
                    className="flex-1"
                    style={{ paddingTop: top, paddingBottom: bottom }}
                >
                    <PageScroll className="w-full max-w-md justify-center self-center py-gutter">
                        <View className="flex-row flex-wrap items-center gap-2 pb-2">
                            {onBack && (
                                <IconAction
                                    icon="arrow-left"
                                    label={t('common.back')}
                                    onPress={onBack}
                                />
                            )}
                            <Logo size={44} />
                            <AppText variant="headlineSmall">
                                {t('common.appName')}
                            </AppText>
                        </View>
                        {/* It takes only the room that is spare, so it shrinks when the keyboard opens. */}
                        {illustrated && !isWide && (
                            <View className="max-h-72 grow">
                                <PatrolIllustration />
                            </View>
                        )}
                        {children}
                        <OtherLanguages />
                    </PageScroll>
                    <ToastRow />
                </View>
            </View>
            <ToastHost />
        </KeyboardAvoidingView>
    )
}
