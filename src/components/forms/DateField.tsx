import { type ReactNode, useState } from 'react'
import { useFormats } from '../../i18n/formats'
import type { DateFieldProps } from './dateTimeFieldProps'
import { PickerField } from './PickerField'
import { SystemPicker } from './SystemPicker'

export function DateField({
    label,
    value,
    onChange,
    error,
}: DateFieldProps): ReactNode {
    const { locale } = useFormats()
    const [isOpen, setIsOpen] = useState(false)
    const noon = `${value}T12:00:00Z`
    const text = new Date(noon).toLocaleDateString(locale, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        timeZone: 'UTC',
    })
    return (
        <>
            <PickerField
                label={label}
                text={text}
                icon="calendar-outline"
                error={error}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && (
                <SystemPicker
                    title={label}
                    mode="date"
                    start={noon}
                    onPick={(timestamp) => {
                        onChange(timestamp.slice(0, 10))
                    }}
                    onClose={() => {
                        setIsOpen(false)
                    }}
                />
            )}
        </>
    )
}
