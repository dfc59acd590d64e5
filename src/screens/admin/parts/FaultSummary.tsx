import type { ReactNode } from 'react'
import { type FieldValues, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FailureNotice } from '../../../components/FailureNotice'
import { FieldNote } from '../../../components/forms/FieldNote'
import type { Draft } from '../../../context/useDraft'

interface FaultSummaryProps<Typed extends FieldValues, Parsed> {
    readonly draft: Draft<Typed, Parsed>
    /** What each field is called, in the order of the form. */
    readonly labels: Partial<Record<keyof Typed, string>>
}

/** Says beside Save why nothing was saved, since the field at fault may be scrolled out of sight. */
export function FaultSummary<Typed extends FieldValues, Parsed>({
    draft: { control, failure },
    labels,
}: Readonly<FaultSummaryProps<Typed, Parsed>>): ReactNode {
    // react-hook-form changes `errors` in place, which the compiler would take for no change.
    'use no memo'
    const { t } = useTranslation()
    const { errors } = useFormState({ control })
    const parts = Object.keys(labels)
        .filter((name) => name in errors)
        .map((name) => labels[name])
        .join(', ')
    return parts ? (
        <FieldNote fault={t('admin.check', { parts })} />
    ) : (
        <FailureNotice text={failure} />
    )
}
