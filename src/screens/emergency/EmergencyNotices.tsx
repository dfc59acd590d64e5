import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import {
    type DialReason,
    mistakeOf,
} from '../../services/field/sos/sosProgress'
import type { SosState } from '../../stores/sosStore'
import { LapsedNotice } from '../auth/LapsedNotice'
import { LocationNotice } from './LocationNotice'

interface EmergencyNoticesProps {
    readonly state: SosState
    readonly dialReason: DialReason | null
}

/** What the patroller should know or do while the emergency is live. */
export function EmergencyNotices({
    state,
    dialReason,
}: EmergencyNoticesProps): ReactNode {
    const { t } = useTranslation()
    const { background, fix } = useStore(useServices().tracker.store)
    const mistake = mistakeOf(state)
    return (
        <>
            {background === false && (
                <Notice
                    icon="cellphone-screenshot"
                    tone="warn"
                    text={t('emergency.keepOpen')}
                />
            )}
            {dialReason && (
                <Notice
                    icon="phone-alert"
                    tone="bad"
                    text={t(`emergency.dialBecause.${dialReason}`)}
                />
            )}
            <LapsedNotice />
            {state.unsaved && state.unsent.length > 0 && (
                <Notice
                    icon="content-save-off-outline"
                    tone="warn"
                    text={t('emergency.unsaved')}
                />
            )}
            {!fix && <LocationNotice />}
            {mistake && (
                <Notice
                    icon="information-outline"
                    tone="primary"
                    text={t(
                        mistake === 'told'
                            ? 'emergency.mistakeTold'
                            : 'emergency.mistakeWaiting',
                    )}
                />
            )}
        </>
    )
}
