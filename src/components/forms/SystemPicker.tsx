import DateTimePicker from '@react-native-community/datetimepicker'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { useFormats } from '../../i18n/formats'
import { FormDialog } from './FormDialog'

interface SystemPickerProps {
    readonly title: string
    readonly mode: 'date' | 'time'
    /** An ISO timestamp whose UTC fields hold the date or time, so that the phone's own zone plays no part. */
    readonly start: string
    readonly onPick: (timestamp: string) => void
    readonly onClose: () => void
}

/** The phone's own date or time picker, open for as long as it is mounted. */
export function SystemPicker({
    title,
    mode,
    start,
    onPick,
    onClose,
}: SystemPickerProps): ReactNode {
    const { t } = useTranslation()
    const { locale } = useFormats()
    const [shown, setShown] = useState(() => new Date(start))

    function pick(date: Date): void {
        onClose()
        onPick(date.toISOString())
    }

    // Android's picker is a dialog already. On iOS it is a bare wheel.
    if (Platform.OS === 'android')
        return (
            <DateTimePicker
                mode={mode}
                value={shown}
                timeZoneName="UTC"
                is24Hour
                onValueChange={(_event, date) => {
                    pick(date)
                }}
                onDismiss={onClose}
            />
        )
    return (
        <FormDialog
            title={title}
            action={{
                label: t('common.done'),
                onPress: () => {
                    pick(shown)
                },
            }}
            onDismiss={onClose}
        >
            <DateTimePicker
                mode={mode}
                value={shown}
                timeZoneName="UTC"
                display="spinner"
                locale={locale}
                style={{ alignSelf: 'center' }}
                onValueChange={(_event, date) => {
                    setShown(date)
                }}
            />
        </FormDialog>
    )
}
