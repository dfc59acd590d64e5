import { router } from 'expo-router'
import { type ReactNode, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type ScrollViewInstance, View } from 'react-native'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { Notice } from '../../components/Notice'
import { StatusMessage } from '../../components/StatusMessage'
import { PageSlotsContext } from '../../components/shell/pageSlots'
import { Page } from '../../components/shell/Page'
import { PageScroll } from '../../components/shell/PageScroll'
import { useIsKeyboardOpen } from '../../components/shell/useIsKeyboardOpen'
import { useServices } from '../../context/ServicesContext'
import {
    getMistakeStatus,
    getDialReason,
    getShownCause,
    getSosStage,
    getSosWarnings,
} from '../../services/patroller/sos/sosProgress'
import {
    getShownAlert,
    isSosActive,
} from '../../services/patroller/sos/sosRecord'
import { EmergencyActions } from './EmergencyActions'
import { EmergencyComposer } from './EmergencyComposer'
import { EmergencyConversation } from './EmergencyConversation'
import { EmergencyWarning } from './EmergencyWarning'
import { RedButton } from './RedButton'
import { SosButton } from './SosButton'
import { SosProgress } from './SosProgress'
import { useEmergencyMessages } from './useEmergencyMessages'
import { usePhoneConditions } from './usePhoneConditions'

export function EmergencyScreen(): ReactNode {
    const { t } = useTranslation()
    const { sos, devices } = useServices()
    const state = useStore(sos.store)
    const phone = usePhoneConditions()
    const messages = useEmergencyMessages()
    const isKeyboardOpen = useIsKeyboardOpen()
    const stage = getSosStage(state)
    const isTalking = stage !== null && messages.length > 0
    const isActive = isSosActive(state)
    const warnings = getSosWarnings(state, phone)
    const mistake = isActive && getMistakeStatus(state)
    const words = getShownCause(state) ? 'causes.ok' : 'emergency'

    // A new warning appears at the top, so scroll back to it.
    const scrollView = useRef<ScrollViewInstance>(null)
    const warningsKey = warnings.join()
    useEffect(() => {
        scrollView.current?.scrollTo({ y: 0, animated: false })
    }, [warningsKey])

    const headerEnd = isActive ? (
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
    const actions = isActive ? (
        !isKeyboardOpen && (
            <EmergencyActions
                state={state}
                dialFirst={getDialReason(state, phone) !== null}
            />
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

    return (
        <PageSlotsContext value={{ headerEnd }}>
            <Page
                bare
                title={t('emergency.title')}
                footer={
                    <>
                        <EmergencyComposer state={state} />
                        {actions}
                    </>
                }
            >
                <View
                    className={isTalking ? 'mb-1 max-h-[58%] shrink' : 'flex-1'}
                >
                    <PageScroll ref={scrollView} className="pb-2">
                        {warnings.length > 0 && (
                            <View className="gap-2">
                                {warnings.map((warning) => (
                                    <EmergencyWarning
                                        key={warning}
                                        warning={warning}
                                    />
                                ))}
                            </View>
                        )}
                        {stage ? (
                            <SosProgress
                                state={state}
                                stage={stage}
                                phone={phone}
                                warnings={warnings.length}
                                compact={isTalking}
                            />
                        ) : (
                            <StatusMessage
                                icon="shield-check-outline"
                                tone="good"
                                title={t('emergency.noneTitle')}
                                hint={t('emergency.noneHint')}
                            />
                        )}
                        {mistake && (
                            <Notice
                                icon="information-outline"
                                tone="primary"
                                text={t(
                                    mistake === 'told'
                                        ? `${words}.mistakeTold`
                                        : `${words}.mistakeWaiting`,
                                )}
                            />
                        )}
                    </PageScroll>
                </View>
                {isTalking && (
                    <EmergencyConversation
                        alert={getShownAlert(state)}
                        messages={messages}
                    />
                )}
            </Page>
        </PageSlotsContext>
    )
}
