import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { Placard } from '../../components/Placard'
import { ChromeContext } from '../../components/shell/chrome'
import { Page } from '../../components/shell/Page'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { reasonToDial, stageOf } from '../../services/field/sos/sosProgress'
import { isLive } from '../../services/field/sos/sosRecord'
import { isOnline } from '../../stores/reachStore'
import { EmergencyActions } from './EmergencyActions'
import { EmergencyNotices } from './EmergencyNotices'
import { RedButton } from './RedButton'
import { SosButton } from './SosButton'
import { SosProgress } from './SosProgress'

export function EmergencyScreen(): ReactNode {
    const { t } = useTranslation()
    const { sos, reach, session, tracker, devices } = useServices()
    const state = useStore(sos.store)
    const online = useStore(reach, isOnline)
    const lapsed = useStore(session.store, (signIn) => signIn.lapsed)
    const hasFix = useStore(tracker.store, ({ fix }) => fix !== null)
    const now = useNow()
    const stage = stageOf(state)
    const isOn = isLive(state)
    const dialReason = reasonToDial(state, { online, lapsed, now })

    const headerEnd = isOn ? (
        <RedButton
            label={t('emergency.sendAgain')}
            onPress={() => {
                sos.press()
                devices.handset.haptic('success')
            }}
        />
    ) : (
        <SosButton />
    )
    const footer = isOn ? (
        <EmergencyActions state={state} dialFirst={dialReason !== null} />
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
        <ChromeContext value={{ headerEnd }}>
            <Page title={t('emergency.title')} footer={footer}>
                {stage ? (
                    <SosProgress
                        state={state}
                        stage={stage}
                        inTouch={online && !lapsed}
                        hasFix={hasFix}
                        now={now}
                    />
                ) : (
                    <Placard
                        icon="shield-check-outline"
                        tone="good"
                        title={t('emergency.noneTitle')}
                        hint={t('emergency.noneHint')}
                    />
                )}
                {isOn && (
                    <EmergencyNotices state={state} dialReason={dialReason} />
                )}
            </Page>
        </ChromeContext>
    )
}
