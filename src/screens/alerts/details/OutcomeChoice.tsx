import { outcome, type Outcome } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { z } from 'zod'
import { AppText } from '../../../components/AppText'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { type SavedDraft, useSavedDraft } from '../../../context/useSavedDraft'

type OutcomeDraft = SavedDraft<{ outcome: Outcome | null }>

const shape = z.object({ outcome: outcome.nullable() })

export function useOutcomeDraft(alertId: string): OutcomeDraft {
    return useSavedDraft({
        subject: `outcome.${alertId}`,
        shape,
        blank: { outcome: null },
    })
}

/** Nothing is chosen for the operator, and a second press takes a choice back. */
export function OutcomeChoice({
    draft,
}: {
    readonly draft: OutcomeDraft
}): ReactNode {
    const { t } = useTranslation()
    const chosen = draft.value.outcome
    return (
        <View className="gap-2">
            <AppText variant="labelLarge" tone="neutral">
                {t('workspace.outcome')}
            </AppText>
            <ChoiceChips
                label={t('workspace.outcome')}
                choices={outcome.options.map((value) => ({
                    value,
                    label: t(`workspace.outcomes.${value}`),
                }))}
                chosen={[chosen ?? undefined]}
                onPick={(picked) => {
                    draft.change({ outcome: picked === chosen ? null : picked })
                }}
            />
        </View>
    )
}
