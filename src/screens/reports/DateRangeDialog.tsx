import { toProblem } from '@wardline/domain/api/problems'
import {
    createInclusiveRange,
    getLastMinute,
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

/** The fields name the last minute. After a preset they hold whole days, so that choosing dates is enough. */
function toFields(range: Range, preset: Preset | undefined): Range {
    const [from, to] = [range.from, getLastMinute(range)]
    return preset
        ? { from: `${from.slice(0, 10)}T00:00`, to: `${to.slice(0, 10)}T23:59` }
        : { from, to }
}

export function DateRangeDialog({
    range,
    preset,
    onChoose,
    onDismiss,
}: DateRangeDialogProps): ReactNode {
    const { t } = useTranslation()
    const [draft, setDraft] = useState(toFields(range, preset))
    const [hasInvalidTime, setHasInvalidTime] = useState(false)
    const chosen = createInclusiveRange(draft.from, draft.to)
    const issue = rangeSchema.safeParse(chosen).error?.issues[0]
    const apply = (): void => {
        if (!issue && !hasInvalidTime) onChoose(chosen)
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
