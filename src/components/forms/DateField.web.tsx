import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { TextInput, useTheme } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { FieldHelperText } from './FieldHelperText'
import type { DateFieldProps } from './dateTimeFieldProps'

/** The browser's own date input with its calendar. A date that is left half typed goes back to the last whole one. */
export function DateField({
    label,
    value,
    onChange,
    error,
}: DateFieldProps): ReactNode {
    const { card, text } = usePalette()
    const { dark, fonts } = useTheme()
    const [typing, setTyping] = useState<string | null>(null)
    const input = (
        <input
            type="date"
            aria-label={label}
            required
            min="2000-01-01"
            max="2099-12-31"
            value={typing ?? value}
            style={{
                minHeight: 48,
                minWidth: 0,
                padding: '0 12px 0 16px',
                border: 0,
                borderRadius: 12,
                background: 'none',
                color: text,
                colorScheme: dark ? 'dark' : 'light',
                fontFamily: fonts.bodyLarge.fontFamily,
                fontSize: fonts.bodyLarge.fontSize,
            }}
            onChange={({ target }) => {
                setTyping(target.value)
                if (target.validity.valid) onChange(target.value)
            }}
            onBlur={() => {
                setTyping(null)
            }}
        />
    )
    return (
        <View>
            <TextInput
                mode="outlined"
                label={label}
                value={value}
                error={error !== undefined}
                outlineStyle={{ borderRadius: 12 }}
                style={{ backgroundColor: card }}
                render={({ onLayout }) => (
                    <View onLayout={onLayout}>{input}</View>
                )}
            />
            <FieldHelperText error={error} />
        </View>
    )
}
