import { toProblem } from '@wardline/domain/api/problems'
import {
    type Preset,
    PRESETS,
    range as rangeSchema,
    type Range,
} from '@wardline/domain/reports/range'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CaptionDivider } from '../../components/CaptionDivider'
import { ChoiceChips } from '../../components/forms/ChoiceChips'
import { FormDialog } from '../../components/forms/FormDialog'
import { RangeFields } from '../../components/forms/RangeFields'
import { formatProblem } from '../../i18n/translator'

interface DateRangeDialogProps {
    readonly range: Range
    readonly preset: Preset | undefined
    readonly onChoose: (choice: Preset | Range) => void
    readonly onDismiss: () => void
}

export function DateRangeDialog({
    range,
    preset,
    onChoose,
    onDismiss,
}: DateRangeDialogProps): ReactNode {
    const { t } = useTranslation()
    const [draft, setDraft] = useState(range)
    const [hasInvalidTime, setHasInvalidTime] = useState(false)
    const issue = rangeSchema.safeParse(draft).error?.issues[0]
    const apply = (): void => {
        if (!issue && !hasInvalidTime) onChoose(draft)
    }

    return (
        <FormDialog
            title={t('reports.range.title')}
            text={t('reports.range.hint')}
            error={issue && formatProblem(toProblem(issue))}
            action={{ label: t('reports.range.apply'), onPress: apply }}
            onDismiss={onDismiss}
        >
            <ChoiceChips
                label={t('reports.range.title')}
                choices={PRESETS.map((value) => ({
                    value,
                    label: t(`reports.presets.${value}`),
                }))}
                chosen={[preset]}
                onPick={onChoose}
            />
            <CaptionDivider>{t('reports.presets.custom')}</CaptionDivider>
            <RangeFields
                range={draft}
                onChange={setDraft}
                onInvalidChange={setHasInvalidTime}
            />
        </FormDialog>
    )
}
