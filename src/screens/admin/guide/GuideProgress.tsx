import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Beacon } from '../../../components/Beacon'
import { Mark } from '../../../components/Mark'
import { Words } from '../../../components/Words'
import { usePalette } from '../../../theme/paperThemes'
import type { Step } from './GuideStep'

interface GuideProgressProps {
    readonly steps: readonly Step[]
}

export function GuideProgress({ steps }: GuideProgressProps): ReactNode {
    const { t } = useTranslation()
    const { good, hairline } = usePalette()
    const [done, total] = [
        steps.filter(({ outcome }) => outcome).length,
        steps.length,
    ]
    const isReady = done === total
    const label = t('admin.guide.progress', { done, total })
    return (
        <>
            <View className="items-center gap-2 py-3">
                {isReady ? (
                    <Beacon icon="check" tone="good" size={96} />
                ) : (
                    <Mark size={72} />
                )}
                <Words
                    role="heading"
                    aria-level={2}
                    variant="titleLarge"
                    centred
                >
                    {isReady
                        ? t('admin.guide.readyHeading')
                        : t('admin.guide.heading')}
                </Words>
                <Words tone="neutral" centred>
                    {isReady
                        ? t('admin.guide.readyHint')
                        : t('admin.guide.hint')}
                </Words>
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
                            backgroundColor: outcome ? good.ink : hairline,
                        }}
                    />
                ))}
                <Words
                    variant="labelMedium"
                    tone="neutral"
                    figures
                    style={{ marginLeft: 8 }}
                >{`${done}/${total}`}</Words>
            </View>
        </>
    )
}
