import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Portal } from 'react-native-paper'
import Animated, { FadeIn } from 'react-native-reanimated'
import { Panel } from '../../components/Panel'
import { AppText } from '../../components/AppText'
import { useServices } from '../../context/ServicesContext'
import { isSosActive } from '../../services/patroller/sos/sosRecord'
import { sizes } from '../../theme/tokens'
import { HoldProgress } from './HoldProgress'
import { RedButton } from './RedButton'
import { useHold } from './useHold'

interface SosButtonProps {
    readonly floating?: boolean
}

// Delayed, so that a tap does not flash the overlay.
const DELAYED_FADE_IN = FadeIn.delay(250).duration(150)
const ELEVATED = {
    maxWidth: '96%',
    borderRadius: sizes.radius,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.35)',
} as const

/** A tap opens the SOS screen, or the active emergency. Holding it for three seconds sends at once. */
export function SosButton({ floating }: SosButtonProps): ReactNode {
    const { t } = useTranslation()
    const { sos } = useServices()
    const { secondsLeft, pressable } = useHold({
        onHeld: () => {
            sos.press()
            router.navigate('/patrol/emergency')
        },
        onTap: () => {
            router.navigate(
                isSosActive(sos.store.getState())
                    ? '/patrol/emergency'
                    : '/patrol/sos',
            )
        },
    })

    return (
        <>
            <RedButton
                icon="alarm-light"
                label={t('emergency.sos')}
                accessibilityHint={t('emergency.sosHint')}
                floating={floating}
                {...pressable}
            />
            {secondsLeft !== null && (
                <Portal>
                    <View
                        className="flex-1 items-center justify-center"
                        style={{ pointerEvents: 'none' }}
                    >
                        <Animated.View
                            entering={DELAYED_FADE_IN}
                            style={ELEVATED}
                        >
                            <Panel className="items-center gap-1 p-6">
                                <HoldProgress secondsLeft={secondsLeft} />
                                <AppText
                                    variant="titleLarge"
                                    centred
                                    style={{ marginTop: 12 }}
                                >
                                    {t('emergency.confirm.keepHolding')}
                                </AppText>
                                <AppText tone="neutral" centred>
                                    {t('emergency.confirm.letGo')}
                                </AppText>
                            </Panel>
                        </Animated.View>
                    </View>
                </Portal>
            )}
        </>
    )
}
