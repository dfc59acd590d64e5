import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { AppText } from '../../components/AppText'
import { Countdown } from '../../components/Countdown'
import { Icon } from '../../components/Icon'
import { IconDisc } from '../../components/IconDisc'
import { Panel } from '../../components/Panel'
import { useSafetyTimer } from '../../context/patroller/useSafetyTimer'
import { useServices } from '../../context/ServicesContext'
import { usePalette } from '../../theme/paperThemes'
import { ExtendButton } from './ExtendButton'

/** With less room than this for the text, the countdown goes under it. */
const MIN_TEXT_WIDTH = 96

/** The patroller's safety timer, if they have one. It says "Armed" only once the server has it. */
export function TimerCard(): ReactNode {
    const { t } = useTranslation()
    const { devices, welfare } = useServices()
    const palette = usePalette()
    const { fontScale } = useWindowDimensions()
    const timer = useSafetyTimer()
    if (!timer) return null
    const tone = timer.unsent ? 'warn' : 'good'

    return (
        <Panel selected>
            <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
                <IconDisc icon="timer-outline" tone="primary" size={44} />
                <View
                    className="shrink grow"
                    style={{ flexBasis: MIN_TEXT_WIDTH * fontScale }}
                >
                    <AppText variant="titleSmall">
                        {t('welfare.timer.title')}
                    </AppText>
                    {timer.note ? (
                        <AppText
                            variant="bodySmall"
                            tone="neutral"
                            numberOfLines={3}
                        >
                            {timer.note}
                        </AppText>
                    ) : null}
                </View>
                <AppText role="timer" variant="headlineSmall" tabular>
                    <Countdown to={timer.askAt} />
                </AppText>
            </View>
            <View role="status" className="flex-row items-center gap-2">
                <Icon
                    name={timer.unsent ? 'cloud-off-outline' : 'check-circle'}
                    size={16}
                    color={palette[tone].foreground}
                />
                <AppText variant="bodySmall" tone={tone} style={{ flex: 1 }}>
                    {t(`welfare.timer.states.${timer.unsent ?? 'armed'}`)}
                </AppText>
            </View>
            {timer.unsent !== 'answerCheck' && (
                <View className="flex-row flex-wrap items-center gap-2">
                    <ActionButton
                        grow
                        label={t('welfare.ok')}
                        onPress={() => {
                            welfare.answer(timer)
                            devices.system.haptic('success')
                        }}
                    />
                    <ExtendButton grow timer={timer} />
                </View>
            )}
        </Panel>
    )
}
