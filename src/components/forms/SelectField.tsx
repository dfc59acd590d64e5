import { type ComponentProps, type ReactNode, useState } from 'react'
import {
    type Control,
    type FieldValues,
    type Path,
    useController,
} from 'react-hook-form'
import { PickerDialog } from './PickerDialog'
import { PickerField } from './PickerField'

interface SelectFieldProps<Typed extends FieldValues, Parsed> {
    readonly control: Control<Typed, unknown, Parsed>
    readonly name: Path<Typed>
    readonly label: string
    readonly options: ComponentProps<typeof PickerDialog>['options']
    readonly hint?: string
    readonly onPicked?: (id: string) => void
}

/** A field of a `useDraft` form that holds the id of one record from a list that may be long. */
export function SelectField<Typed extends FieldValues, Parsed>({
    control,
    name,
    label,
    options,
    hint,
    onPicked,
}: SelectFieldProps<Typed, Parsed>): ReactNode {
    const [isOpen, setIsOpen] = useState(false)
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name })
    const close = (): void => {
        setIsOpen(false)
    }
    return (
        <>
            <PickerField
                label={label}
                text={options.find(({ id }) => id === value)?.name ?? ''}
                icon="chevron-down"
                error={error?.message}
                hint={hint}
                onPress={() => {
                    setIsOpen(true)
                }}
            />
            {isOpen && (
                <PickerDialog
                    title={label}
                    kind="radio"
                    options={options}
                    chosen={[value]}
                    onPick={(id) => {
                        onChange(id)
                        onPicked?.(id)
                        close()
                    }}
                    onClose={close}
                />
            )}
        </>
    )
}
