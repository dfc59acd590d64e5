import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Notice } from '../../components/Notice'
import { StatusMessage } from '../../components/StatusMessage'
import {
    getMistakeStatus,
    getShownCause,
    type PhoneConditions,
    type SosStage,
    type SosWarning,
} from '../../services/patroller/sos/sosProgress'
import { isSosActive } from '../../services/patroller/sos/sosRecord'
import type { SosState } from '../../stores/sosStore'
import { EmergencyWarning } from './EmergencyWarning'
import { SosProgress } from './SosProgress'

interface EmergencyStatusProps {
    readonly state: SosState
    readonly phone: PhoneConditions
    readonly stage: SosStage | null
    readonly warnings: readonly SosWarning[]
    /** Leaves room for the conversation. */
    readonly compact: boolean
}

/** What is wrong, if anything, and then how far the call for help has got. */
export function EmergencyStatus({
    state,
    phone,
    stage,
    warnings,
    compact,
}: EmergencyStatusProps): ReactNode {
    const { t } = useTranslation()
    const mistake = isSosActive(state) && getMistakeStatus(state)
    const words = getShownCause(state) ? 'causes.ok' : 'emergency'
    return (
        <>
            {warnings.length > 0 && (
                <View className="gap-2">
                    {warnings.map((warning) => (
                        <EmergencyWarning key={warning} warning={warning} />
                    ))}
                </View>
            )}
            {stage ? (
                <SosProgress
                    state={state}
                    stage={stage}
                    phone={phone}
                    warnings={warnings.length}
                    compact={compact}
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
        </>
    )
}
