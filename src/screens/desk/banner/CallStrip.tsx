import type { Alert } from '@wardline/domain/alerts/schemas'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from 'react-native-paper'
import { Glyph } from '../../../components/Glyph'
import { PressGuard } from '../../../components/PressGuard'
import { Touchable } from '../../../components/Touchable'
import { Words } from '../../../components/Words'
import { useAcknowledge } from '../../../context/live/useAcknowledge'
import { useServices } from '../../../context/ServicesContext'
import {
    emergencyHeadline,
    lateArrival,
    patrollerName,
    whereabouts,
} from '../../../i18n/alertSentence'
import { usePalette } from '../../../theme/paperThemes'
import { lightPalette, measures } from '../../../theme/tokens'
import { useWide } from '../../../theme/useWide'
import { Elapsed } from '../Elapsed'

interface CallStripProps {
    readonly alert: Alert
    readonly onOpen: () => void
}

/** An emergency that nobody has acknowledged. Acknowledging it opens it. */
export function CallStrip({ alert, onOpen }: CallStripProps): ReactNode {
    const { t } = useTranslation()
    const { desk } = useServices()
    const { ink, fill } = usePalette().emergency
    const isWide = useWide()
    const { id, presses } = alert
    const { acknowledge, busy } = useAcknowledge(alert)
    const remarks = [
        alert.sentByMistake && t('desk.banner.mistake'),
        alert.cutOff && t(`cutOff.${alert.cutOff}.brief`),
        presses > 1 && t('desk.banner.presses', { count: presses }),
        lateArrival(t, alert),
    ].filter(Boolean)

    useEffect(() => desk.confirmShown(id, presses), [desk, id, presses])

    return (
        <View
            className={isWide ? 'flex-row items-center px-2' : undefined}
            style={{ backgroundColor: fill }}
        >
            <View
                role="alert"
                aria-live="assertive"
                className={isWide ? 'flex-1' : undefined}
            >
                <Touchable onPress={onOpen}>
                    <View
                        className={`flex-row items-center px-gutter ${isWide ? 'gap-4 py-3' : 'gap-3 pb-2 pt-3'}`}
                    >
                        <Glyph
                            name="alarm-light"
                            size={isWide ? 34 : 28}
                            color={ink}
                        />
                        <View className="flex-1">
                            <Words
                                variant={isWide ? 'titleLarge' : 'titleMedium'}
                                tone="emergency"
                                numberOfLines={2}
                            >
                                {emergencyHeadline(t, alert)}
                            </Words>
                            <View className="flex-row flex-wrap gap-x-4">
                                <Words
                                    tone="emergency"
                                    style={{ flexShrink: 1 }}
                                >
                                    {whereabouts(t, alert)}
                                </Words>
                                {remarks.length > 0 && (
                                    <Words
                                        variant="labelLarge"
                                        tone="emergency"
                                        style={{ flexShrink: 1 }}
                                    >
                                        {remarks.join(' · ')}
                                    </Words>
                                )}
                            </View>
                        </View>
                    </View>
                </Touchable>
            </View>
            <View
                className={`flex-row flex-wrap items-center gap-x-4 gap-y-2 px-gutter ${isWide ? '' : 'pb-3'}`}
            >
                <View role="timer" className={isWide ? 'items-end' : undefined}>
                    <Words variant="titleLarge" tone="emergency" figures>
                        <Elapsed since={alert.waitingSince} as="stopwatch" />
                    </Words>
                    <Words variant="bodySmall" tone="emergency">
                        {t('desk.banner.unacknowledged')}
                    </Words>
                </View>
                <PressGuard style={{ flexGrow: 1 }}>
                    <Button
                        mode="contained"
                        icon="check"
                        loading={busy}
                        buttonColor={ink}
                        textColor={lightPalette.bad.ink}
                        accessibilityLabel={t('desk.banner.acknowledgeName', {
                            name: patrollerName(t, alert),
                        })}
                        style={{ borderRadius: 28 }}
                        contentStyle={{
                            minHeight: measures.target,
                            paddingHorizontal: isWide ? 12 : 0,
                        }}
                        onPress={() => {
                            if (busy) return
                            acknowledge()
                            onOpen()
                        }}
                    >
                        {t('alerts.actions.acknowledge')}
                    </Button>
                </PressGuard>
            </View>
        </View>
    )
}
