import { router } from 'expo-router'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type ScrollViewInstance, View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { PageSlotsContext } from '../../components/shell/pageSlots'
import { Page } from '../../components/shell/Page'
import { PageScroll } from '../../components/shell/PageScroll'
import { useFrozenDuringHold } from '../../components/shell/sosTouch'
import { useIsKeyboardOpen } from '../../components/shell/useIsKeyboardOpen'
import { useServices } from '../../context/ServicesContext'
import {
    getDialReason,
    getSosStage,
    getSosWarnings,
} from '../../services/patroller/sos/sosProgress'
import {
    getShownAlert,
    isSosActive,
} from '../../services/patroller/sos/sosRecord'
import { useLargeText } from '../../theme/useLargeText'
import { DialButton } from './DialButton'
import { EmergencyComposer } from './EmergencyComposer'
import { EmergencyConversation } from './EmergencyConversation'
import { EmergencyStatus } from './EmergencyStatus'
import { MistakeButton } from './MistakeButton'
import { RedButton } from './RedButton'
import { SosButton } from './SosButton'
import { useEmergencyMessages } from './useEmergencyMessages'
import { usePhoneConditions } from './usePhoneConditions'

export function EmergencyScreen(): ReactNode {
    const { t } = useTranslation()
    const { sos, devices } = useServices()
    const state = useStore(sos.store)
    const phone = usePhoneConditions()
    const messages = useEmergencyMessages()
    const isKeyboardOpen = useIsKeyboardOpen()
    const isLargeText = useLargeText()
    const stage = getSosStage(state)
    const isTalking = stage !== null && messages.length > 0
    const isActive = isSosActive(state)

    // A new warning appears at the top, so scroll back to it.
    const scrollView = useRef<ScrollViewInstance>(null)
    const warnings = getSosWarnings(state, phone)
    const shownWarnings = useRef(warnings)
    useEffect(() => {
        if (warnings.some((one) => !shownWarnings.current.includes(one)))
            scrollView.current?.scrollTo({ y: 0, animated: false })
        shownWarnings.current = warnings
    }, [warnings])

    // With large text, the field is the last thing on the page.
    useEffect(() => {
        if (isLargeText && isKeyboardOpen) scrollView.current?.scrollToEnd()
    }, [isLargeText, isKeyboardOpen])

    const headerEnd = useFrozenDuringHold(isActive) ? (
        <RedButton
            label={t('emergency.sendAgain')}
            onPress={() => {
                sos.press()
                devices.system.haptic('success')
            }}
        />
    ) : (
        <SosButton />
    )
    // These buttons never move, since a patroller may press them without looking.
    const actions = isActive ? (
        !isKeyboardOpen && (
            <View className="min-h-14 flex-row flex-wrap items-center gap-2">
                <DialButton inRow main={getDialReason(state, phone) !== null} />
                {!isLargeText && <MistakeButton state={state} />}
            </View>
        )
    ) : (
        <ActionButton
            label={t('emergency.done')}
            onPress={() => {
                router.dismissTo('/patrol')
                sos.dismiss()
            }}
        />
    )

    const status = (
        <EmergencyStatus
            state={state}
            phone={phone}
            stage={stage}
            warnings={warnings}
            compact={isTalking}
        />
    )

    return (
        <PageSlotsContext value={{ headerEnd }}>
            <Page
                bare={!isLargeText}
                title={t('emergency.title')}
                scrollRef={scrollView}
                secondary={<EmergencyComposer state={state} />}
                footer={actions}
            >
                {isLargeText ? (
                    <>
                        {status}
                        {isActive && (
                            <View className="flex-row">
                                <MistakeButton state={state} />
                            </View>
                        )}
                    </>
                ) : (
                    <View
                        className={
                            isTalking ? 'mb-1 max-h-[58%] shrink' : 'flex-1'
                        }
                    >
                        <PageScroll ref={scrollView} className="pb-2">
                            {status}
                        </PageScroll>
                    </View>
                )}
                {isTalking && (
                    <EmergencyConversation
                        alert={getShownAlert(state)}
                        messages={messages}
                        pageScrollRef={isLargeText ? scrollView : undefined}
                    />
                )}
            </Page>
        </PageSlotsContext>
    )
}
