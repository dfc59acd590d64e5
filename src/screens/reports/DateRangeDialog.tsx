import { toProblem } from '@wardline/domain/api/problems'
import {
    type Preset,
    PRESETS,
    range as rangeSchema,
    type Range,
} from '@wardline/domain/reports/range'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CaptionDivider } from '../../components/CaptionDivider'
import { ChoiceChips } from '../../components/forms/ChoiceChips'
import { DateField } from '../../components/forms/DateField'
import { FormDialog } from '../../components/forms/FormDialog'
import { TimeField } from '../../components/forms/TimeField'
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
    const [invalid, setInvalid] = useState({ from: false, to: false })
    const issue = rangeSchema.safeParse(draft).error?.issues[0]
    const apply = (): void => {
        if (!issue && !invalid.from && !invalid.to) onChoose(draft)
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
            {(['from', 'to'] as const).map((end) => {
                const [date = '', time = ''] = draft[end].split('T')
                return (
                    <View key={end} className="flex-row flex-wrap gap-2">
                        <View className="grow basis-44">
                            <DateField
                                label={t(`reports.range.${end}Date`)}
                                value={date}
                                onChange={(picked) => {
                                    setDraft({
                                        ...draft,
                                        [end]: `${picked}T${time}`,
                                    })
                                }}
                            />
                        </View>
                        <View className="grow basis-24">
                            <TimeField
                                label={t(`reports.range.${end}Time`)}
                                value={time}
                                onChange={(picked) => {
                                    setDraft({
                                        ...draft,
                                        [end]: `${date}T${picked}`,
                                    })
                                }}
                                onInvalidChange={(isInvalid) => {
                                    setInvalid({ ...invalid, [end]: isInvalid })
                                }}
                            />
                        </View>
                    </View>
                )
            })}
        </FormDialog>
    )
}
