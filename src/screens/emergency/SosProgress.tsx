import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { HaloIcon } from '../../components/HaloIcon'
import type { StatusStyle } from '../../components/statusStyles'
import { AppText } from '../../components/AppText'
import { useFormats } from '../../i18n/formats'
import {
    isUpToDate,
    type PhoneConditions,
    getPositionSharing,
    getShownCause,
    type SosStage,
} from '../../services/patroller/sos/sosProgress'
import type { SosState } from '../../stores/sosStore'
import { ComingHelpers } from './ComingHelpers'
import { SosStepLine, SosStepList } from './SosStepList'
import { getSosSteps } from './sosSteps'

interface SosProgressProps {
    readonly state: SosState
    readonly stage: SosStage
    readonly phone: PhoneConditions
    /** How many warnings are shown above it. */
    readonly warnings: number
    /** Leaves room for the conversation. */
    readonly compact: boolean
}

// On a short phone the icon shrinks or hides, to leave room for the steps and warnings.
const TEXT_HEIGHT = 656
const WARNING_HEIGHT = 80
const ICON_SIZE = { min: 72, max: 200 }

const STAGE_STYLES: Record<SosStage, StatusStyle> = {
    unsent: { icon: 'alarm-light', tone: 'emergency' },
    open: { icon: 'alarm-light', tone: 'emergency' },
    acknowledged: { icon: 'account-check', tone: 'primary' },
    resolved: { icon: 'shield-check', tone: 'good' },
}

export function SosProgress({
    state,
    stage,
    phone,
    warnings,
    compact,
}: SosProgressProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const { alert } = state
    const cause = getShownCause(state)
    const { height, fontScale } = useWindowDimensions()
    const spareHeight =
        height - (TEXT_HEIGHT + warnings * WARNING_HEIGHT) * fontScale
    const isAttended =
        stage === 'acknowledged' && isUpToDate(phone) && !alert?.noDesk
    const operator = isAttended && alert?.acknowledged?.by
    const ago = formats.ago(phone.now - (alert?.position?.at ?? phone.now))
    const steps = getSosSteps(state, phone, { t, formats })
    const subtitle = {
        variant: compact ? 'titleSmall' : 'titleMedium',
        centred: !compact,
    } as const
    return (
        <>
            <View
                aria-live="assertive"
                className={compact ? undefined : 'items-center gap-1 pt-2'}
            >
                {!compact && spareHeight >= ICON_SIZE.min && (
                    <HaloIcon
                        {...STAGE_STYLES[stage]}
                        size={Math.min(ICON_SIZE.max, spareHeight)}
                    />
                )}
                <AppText
                    role="heading"
                    aria-level={2}
                    variant={compact ? 'headlineSmall' : 'headlineMedium'}
                    centred={!compact}
                    style={{ marginTop: compact ? 0 : 8 }}
                >
                    {t(`emergency.stages.${stage}`)}
                </AppText>
                {cause && (
                    <AppText {...subtitle}>
                        {t(`causes.toPatroller.${cause.kind}`, {
                            operator: cause.by?.name ?? '',
                        })}
                    </AppText>
                )}
                {operator ? (
                    <AppText {...subtitle} tone="primary">
                        {t('emergency.handledBy', { name: operator.name })}
                    </AppText>
                ) : null}
                <AppText tone="neutral" centred={!compact}>
                    {t(
                        `emergency.position.${getPositionSharing(state, phone)}`,
                        {
                            ago,
                        },
                    )}
                </AppText>
            </View>
            {alert && !alert.resolved && <ComingHelpers alertId={alert.id} />}
            {!compact && <SosStepList steps={steps} />}
            {compact && !isAttended && <SosStepLine steps={steps} />}
        </>
    )
}
