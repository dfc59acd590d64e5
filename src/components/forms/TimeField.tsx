import { type ReactNode, useState } from 'react'
import type { TimeFieldProps } from './dateTimeFieldProps'
import { PickerField } from './PickerField'
import { SystemPicker } from './SystemPicker'

export function TimeField({
    label,
    value,
    onChange,
    error,
}: TimeFieldProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false)
    return (
        <>
            <PickerField
                label={label}
                text={value}
                icon="clock-outline"
                error={error}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && (
                <SystemPicker
                    title={label}
                    mode="time"
                    start={`2001-01-01T${value || '22:00'}:00Z`}
                    onPick={(timestamp) => {
                        onChange(timestamp.slice(11, 16))
                    }}
                    onClose={() => {
                        setIsOpen(false)
                    }}
                />
            )}
        </>
    )
}
