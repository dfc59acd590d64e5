import { type ReactNode, useState } from 'react'
import { Chip } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import type { Choice } from './ChoiceChips'
import { PickerDialog } from './PickerDialog'
import { Icon, type IconName } from '../Icon'

interface FilterMenuProps<Value extends string> {
    readonly icon: IconName
    /** What is filtered, such as "Site". */
    readonly title: string
    /** The choice that filters nothing, such as "All sites". */
    readonly allLabel: string
    readonly choices: readonly (Choice<Value> & {
        readonly trailing?: ReactNode
    })[]
    readonly value: Value | undefined
    readonly onChange: (value: Value | undefined) => void
}

/** A chip that shows a list's filter and opens its choices, with a search where there are many. */
export function FilterMenu<Value extends string>({
    icon,
    title,
    allLabel,
    choices,
    value,
    onChange,
}: FilterMenuProps<Value>): ReactNode {
    const palette = usePalette()
    const [isOpen, setIsOpen] = useState(false)
    const { foreground, background } =
        palette[value === undefined ? 'neutral' : 'primary']
    const label =
        choices.find((choice) => choice.value === value)?.label ?? allLabel

    return (
        <>
            <Chip
                icon={() => <Icon name={icon} size={16} color={foreground} />}
                accessibilityLabel={`${title}: ${label}`}
                hitSlop={4}
                style={{
                    backgroundColor: background,
                    maxWidth: '100%',
                    borderRadius: 12,
                }}
                textStyle={{
                    color: foreground,
                    marginVertical: 10,
                    flexShrink: 1,
                }}
                onPress={() => {
                    setIsOpen(true)
                }}
            >
                {label}
            </Chip>
            {isOpen && (
                <PickerDialog
                    kind="radio"
                    title={title}
                    options={[
                        { id: '', name: allLabel },
                        ...choices.map((choice) => ({
                            id: choice.value,
                            name: choice.label,
                            trailing: choice.trailing,
                        })),
                    ]}
                    chosen={[value ?? '']}
                    onPick={(id) => {
                        setIsOpen(false)
                        onChange(
                            choices.find((choice) => choice.value === id)
                                ?.value,
                        )
                    }}
                    onClose={() => {
                        setIsOpen(false)
                    }}
                />
            )}
        </>
    )
}
