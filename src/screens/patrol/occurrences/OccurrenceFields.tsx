import { normaliseText } from '@wardline/domain/api/fields'
import {
    category,
    DESCRIPTION_LENGTH,
    MAX_OCCURRENCE_PHOTOS,
    type OccurrenceDraft,
    severity,
} from '@wardline/domain/occurrences/schemas'
import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
    CATEGORY_ICONS,
    SEVERITY_STYLES,
} from '../../../components/statusStyles'
import { type Choice, ChoiceChips } from '../../../components/forms/ChoiceChips'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { TextField } from '../../../components/forms/TextField'
import { Panel } from '../../../components/Panel'
import { PhotoPicker } from '../../../components/photos/PhotoPicker'
import { SectionTitle } from '../../../components/SectionTitle'

interface OccurrenceFieldsProps {
    readonly control: Control<OccurrenceDraft, unknown, OccurrenceDraft>
}

interface ChoiceFieldProps extends OccurrenceFieldsProps {
    readonly name: 'category' | 'severity'
    readonly choices: readonly Choice<string>[]
    readonly hint?: string
}

function ChoiceField({
    control,
    name,
    choices,
    hint,
}: ChoiceFieldProps): ReactNode {
    const label = useTranslation().t(`occurrences.${name}`)
    const { field, fieldState } = useController({ control, name })
    return (
        <View>
            <View className="gap-2">
                <SectionTitle>{label}</SectionTitle>
                <ChoiceChips
                    label={label}
                    choices={choices}
                    chosen={[field.value]}
                    onPick={field.onChange}
                />
            </View>
            <FieldHelperText error={fieldState.error?.message} hint={hint} />
        </View>
    )
}

function DescriptionField({ control }: OccurrenceFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { field, fieldState } = useController({
        control,
        name: 'description',
    })
    const { length } = normaliseText(field.value)
    const count = t(
        `occurrences.${length < DESCRIPTION_LENGTH.min && !fieldState.error ? 'countSoFar' : 'count'}`,
        { length, ...DESCRIPTION_LENGTH },
    )
    return (
        <View>
            <TextField
                multiline
                control={control}
                name="description"
                label={t('occurrences.description')}
            />
            <FieldHelperText hint={count} />
        </View>
    )
}

export function OccurrenceFields({
    control,
}: OccurrenceFieldsProps): ReactNode {
    const { t } = useTranslation()
    const { field: photos } = useController({ control, name: 'photoIds' })
    return (
        <>
            <ChoiceField
                control={control}
                name="category"
                choices={category.options.map((value) => ({
                    value,
                    label: t(`common.categories.${value}`),
                    icon: CATEGORY_ICONS[value],
                }))}
            />
            <ChoiceField
                control={control}
                name="severity"
                hint={t('occurrences.highAlerts')}
                choices={severity.options.map((value) => ({
                    value,
                    label: t(`common.severities.${value}`),
                    ...SEVERITY_STYLES[value],
                    // Grey would not show that it is chosen.
                    ...(value === 'low' && { tone: 'primary' }),
                }))}
            />
            <Panel>
                <DescriptionField control={control} />
                <PhotoPicker
                    photoIds={photos.value}
                    max={MAX_OCCURRENCE_PHOTOS}
                    subject={t('occurrences.photoSubject')}
                    onChange={photos.onChange}
                />
            </Panel>
        </>
    )
}
