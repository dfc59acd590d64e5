import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Glyph } from '../../../components/Glyph'
import { Touchable } from '../../../components/Touchable'
import { Words } from '../../../components/Words'
import { emergencyHeadline, whereabouts } from '../../../i18n/alertSentence'
import { usePalette } from '../../../theme/paperThemes'
import { Elapsed } from '../Elapsed'

interface HandledStripProps {
    readonly alert: Alert
    readonly onOpen: () => void
}

/** An emergency that is acknowledged, and stays in sight until it is resolved. */
export function HandledStrip({ alert, onOpen }: HandledStripProps): ReactNode {
    const { t } = useTranslation()
    const tone = alert.reminding ? 'warn' : 'bad'
    const { ink, fill } = usePalette()[tone]
    return (
        <View aria-live="polite" style={{ backgroundColor: fill }}>
            <Touchable onPress={onOpen}>
                <View className="min-h-target flex-row items-center gap-3 px-gutter py-1.5 wide:gap-5 wide:px-8">
                    <Glyph
                        name={
                            alert.reminding
                                ? 'bell-ring-outline'
                                : 'alarm-light-outline'
                        }
                        size={22}
                        color={ink}
                    />
                    <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
                        <Words
                            variant="titleSmall"
                            tone={tone}
                            numberOfLines={2}
                        >
                            {emergencyHeadline(t, alert)}
                        </Words>
                        <Words
                            variant="bodySmall"
                            tone={tone}
                            numberOfLines={1}
                        >
                            {alert.sentByMistake
                                ? t('desk.banner.mistake')
                                : whereabouts(t, alert)}
                        </Words>
                        {alert.cutOff && (
                            <Words variant="labelMedium" tone={tone}>
                                {t(`cutOff.${alert.cutOff}.brief`)}
                            </Words>
                        )}
                    </View>
                    <Words aria-hidden variant="labelLarge" tone={tone} figures>
                        <Elapsed since={alert.receivedAt} as="stopwatch" />
                    </Words>
                    <Glyph name="chevron-right" color={ink} />
                </View>
            </Touchable>
        </View>
    )
}
