import type { ReactNode } from 'react'
import { type FieldValues, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ErrorNotice } from '../../../components/ErrorNotice'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import type { Draft } from '../../../context/useDraft'

interface ErrorSummaryProps<Typed extends FieldValues, Parsed> {
    readonly draft: Draft<Typed, Parsed>
    /** What each field is called, in the order of the form. */
    readonly labels: Partial<Record<keyof Typed, string>>
}

/** Says beside Save why nothing was saved, since the invalid field may be scrolled out of sight. */
export function ErrorSummary<Typed extends FieldValues, Parsed>({
    draft: { control, failure },
    labels,
}: Readonly<ErrorSummaryProps<Typed, Parsed>>): ReactNode {
    // react-hook-form changes `errors` in place, which the compiler would take for no change.
    'use no memo'
    const { t } = useTranslation()
    const { errors } = useFormState({ control })
    const parts = Object.keys(labels)
        .filter((name) => name in errors)
        .map((name) => labels[name])
        .join(', ')
    return parts ? (
        <FieldHelperText error={t('admin.invalidFields', { parts })} />
    ) : (
        <ErrorNotice text={failure} />
    )
}
