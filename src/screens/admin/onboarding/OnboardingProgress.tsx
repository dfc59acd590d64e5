import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HaloIcon } from '../../../components/HaloIcon'
import { Logo } from '../../../components/Logo'
import { AppText } from '../../../components/AppText'
import { usePalette } from '../../../theme/paperThemes'
import type { OnboardingStepState } from './OnboardingStep'

interface OnboardingProgressProps {
    readonly steps: readonly OnboardingStepState[]
}

export function OnboardingProgress({
    steps,
}: OnboardingProgressProps): ReactNode {
    const { t } = useTranslation()
    const { good, hairline } = usePalette()
    const [done, total] = [
        steps.filter(({ outcome }) => outcome).length,
        steps.length,
    ]
    const isReady = done === total
    const label = t('admin.onboarding.progress', { done, total })
    return (
        <>
            <View className="items-center gap-2 py-3">
                {isReady ? (
                    <HaloIcon icon="check" tone="good" size={96} />
                ) : (
                    <Logo size={72} />
                )}
                <AppText
                    role="heading"
                    aria-level={2}
                    variant="titleLarge"
                    centred
                >
                    {isReady
                        ? t('admin.onboarding.readyHeading')
                        : t('admin.onboarding.heading')}
                </AppText>
                <AppText tone="neutral" centred>
                    {isReady
                        ? t('admin.onboarding.readyHint')
                        : t('admin.onboarding.hint')}
                </AppText>
            </View>
            <View
                accessible
                role="progressbar"
                aria-label={label}
                aria-valuemin={0}
                aria-valuemax={total}
                aria-valuenow={done}
                className="flex-row items-center gap-1"
            >
                {steps.map(({ name, outcome }) => (
                    <View
                        key={name}
                        className="h-1.5 flex-1 rounded-full"
                        style={{
                            backgroundColor: outcome
                                ? good.foreground
                                : hairline,
                        }}
                    />
                ))}
                <AppText
                    variant="labelMedium"
                    tone="neutral"
                    tabular
                    style={{ marginLeft: 8 }}
                >{`${done}/${total}`}</AppText>
            </View>
        </>
    )
}
