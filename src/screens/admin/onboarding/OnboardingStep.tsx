import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon, type IconName } from '../../../components/Icon'
import { IconDisc } from '../../../components/IconDisc'
import { Panel } from '../../../components/Panel'
import { AppText } from '../../../components/AppText'
import { StackingRow } from '../../../components/StackingRow'
import { useLargeText } from '../../../theme/useLargeText'

export interface OnboardingStepState {
    readonly name: 'site' | 'checkpoint' | 'people' | 'plan'
    readonly icon: IconName
    /** What it has produced. Empty until it is done. */
    readonly outcome: string
    /** Absent while it waits for an earlier step. */
    readonly start: (() => void) | undefined
}

interface OnboardingStepProps {
    readonly step: OnboardingStepState
    readonly isCurrent: boolean
}

export function OnboardingStep({
    step: { name, icon, outcome, start },
    isCurrent,
}: OnboardingStepProps): ReactNode {
    const { t } = useTranslation()
    const isLargeText = useLargeText()
    const disc = outcome ? (
        <IconDisc icon="check" tone="good" size={44} />
    ) : (
        <IconDisc
            icon={icon}
            tone={isCurrent ? 'primary' : 'neutral'}
            solid={isCurrent}
            size={44}
        />
    )
    return (
        <Panel className="px-gutter py-3" selected={isCurrent} onPress={start}>
            <StackingRow
                stackClassName="gap-3"
                leading={disc}
                trailing={
                    start &&
                    !isLargeText && (
                        <Icon name={outcome ? 'plus' : 'chevron-right'} />
                    )
                }
            >
                <AppText variant="titleMedium">
                    {t(`admin.onboarding.${name}.title`)}
                </AppText>
                <AppText
                    tone={outcome ? 'good' : 'neutral'}
                    numberOfLines={outcome ? 1 : undefined}
                >
                    {outcome
                        ? `${t('common.done')} · ${outcome}`
                        : t(`admin.onboarding.${name}.hint`)}
                </AppText>
            </StackingRow>
        </Panel>
    )
}
