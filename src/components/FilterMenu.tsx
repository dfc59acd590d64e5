import { type ReactNode, useState } from 'react'
import { Chip } from 'react-native-paper'
import { usePalette } from '../theme/paperThemes'
import type { Choice } from './forms/ChoiceChips'
import { PickerPrompt } from './forms/PickerPrompt'
import { Glyph, type GlyphName } from './Glyph'

interface FilterMenuProps<Value extends string> {
    readonly icon: GlyphName
    /** What is filtered, such as "Site". */
    readonly title: string
    /** The choice that filters nothing, such as "All sites". */
    readonly allLabel: string
    readonly choices: readonly Choice<Value>[]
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
    const { ink, fill } = palette[value === undefined ? 'neutral' : 'primary']
    const label =
        choices.find((choice) => choice.value === value)?.label ?? allLabel

    return (
        <>
            <Chip
                icon={() => <Glyph name={icon} size={16} color={ink} />}
                accessibilityLabel={`${title}: ${label}`}
                hitSlop={4}
                style={{
                    backgroundColor: fill,
                    maxWidth: '100%',
                    borderRadius: 12,
                }}
                textStyle={{ color: ink, marginVertical: 10, flexShrink: 1 }}
                onPress={() => {
                    setIsOpen(true)
                }}
            >
                {label}
            </Chip>
            {isOpen && (
                <PickerPrompt
                    kind="radio"
                    title={title}
                    options={[
                        { id: '', name: allLabel },
                        ...choices.map((choice) => ({
                            id: choice.value,
                            name: choice.label,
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
