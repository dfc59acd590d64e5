import { generateTimes } from '@wardline/domain/plans/times'
import { MINUTE } from '@wardline/domain/time/units'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChoiceChips } from '../../../components/forms/ChoiceChips'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { FormDialog } from '../../../components/forms/FormDialog'
import { TimeField } from '../../../components/forms/TimeField'
import { Notice } from '../../../components/Notice'
import { useFormats } from '../../../i18n/formats'

const STEP_MINUTES = [30, 60, 90, 120, 180, 240, 360, 480]
const ENDS = ['fillFrom', 'fillTo'] as const

interface IntervalDialogProps {
    readonly replaces: boolean
    readonly onFill: (times: string[]) => void
    readonly onDismiss: () => void
}

/** Every so many hours, from one time to another. */
export function IntervalDialog({
    replaces,
    onFill,
    onDismiss,
}: IntervalDialogProps): ReactNode {
    const { t } = useTranslation()
    const { span } = useFormats()
    const [stepMin, setStepMin] = useState(120)
    const [ends, setEnds] = useState({ fillFrom: '22:00', fillTo: '06:00' })
    const [invalid, setInvalid] = useState({ fillFrom: false, fillTo: false })
    const isValid = !invalid.fillFrom && !invalid.fillTo
    const times = generateTimes(stepMin, ends.fillFrom, ends.fillTo)

    return (
        <FormDialog
            title={t('admin.plans.fill')}
            text={t('admin.plans.fillEvery')}
            action={{
                label: t('admin.plans.fillUse'),
                onPress: () => {
                    if (isValid) onFill(times)
                },
            }}
            onDismiss={onDismiss}
        >
            <ChoiceChips
                label={t('admin.plans.fillEvery')}
                choices={STEP_MINUTES.map((value) => ({
                    value,
                    label: span(value * MINUTE),
                }))}
                chosen={[stepMin]}
                onPick={setStepMin}
            />
            <View className="flex-row gap-3">
                {ENDS.map((end) => (
                    <View key={end} className="flex-1">
                        <TimeField
                            label={t(`admin.plans.${end}`)}
                            value={ends[end]}
                            onChange={(time) => {
                                setEnds({ ...ends, [end]: time })
                            }}
                            onInvalidChange={(isInvalid) => {
                                setInvalid({ ...invalid, [end]: isInvalid })
                            }}
                        />
                    </View>
                ))}
            </View>
            {isValid && (
                <View>
                    <Notice
                        icon="clock-outline"
                        tone="primary"
                        text={times.join(', ')}
                    />
                    {replaces && (
                        <FieldHelperText hint={t('admin.plans.fillReplaces')} />
                    )}
                </View>
            )}
        </FormDialog>
    )
}
