import { type ReactNode, useState } from 'react'
import { useFormats } from '../../i18n/formats'
import type { DateFieldProps } from './momentFields'
import { PickedField } from './PickedField'
import { SystemPicker } from './SystemPicker'

export function DateField({
    label,
    value,
    onChange,
    fault,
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
            <PickedField
                label={label}
                text={text}
                icon="calendar-outline"
                fault={fault}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && (
                <SystemPicker
                    title={label}
                    mode="date"
                    start={noon}
                    onPick={(reading) => {
                        onChange(reading.slice(0, 10))
                    }}
                    onClose={() => {
                        setIsOpen(false)
                    }}
                />
            )}
        </>
    )
}
