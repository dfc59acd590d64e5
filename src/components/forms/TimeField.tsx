import { type ReactNode, useState } from 'react'
import type { TimeFieldProps } from './momentFields'
import { PickedField } from './PickedField'
import { SystemPicker } from './SystemPicker'

export function TimeField({
    label,
    value,
    onChange,
    fault,
}: TimeFieldProps): ReactNode {
    const [isOpen, setIsOpen] = useState(false)
    return (
        <>
            <PickedField
                label={label}
                text={value}
                icon="clock-outline"
                fault={fault}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && (
                <SystemPicker
                    title={label}
                    mode="time"
                    start={`2001-01-01T${value || '22:00'}:00Z`}
                    onPick={(reading) => {
                        onChange(reading.slice(11, 16))
                    }}
                    onClose={() => {
                        setIsOpen(false)
                    }}
                />
            )}
        </>
    )
}
