import { type ReactNode, useState } from 'react'
import {
    type Control,
    type FieldValues,
    type Path,
    useController,
} from 'react-hook-form'
import { View } from 'react-native'
import { TextInput, type TextInputProps } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { useLargeText } from '../../theme/useLargeText'
import { AppText } from '../AppText'
import { FieldHelperText } from './FieldHelperText'

interface TextFieldProps<Typed extends FieldValues, Parsed> extends Omit<
    TextInputProps,
    'value' | 'onChangeText' | 'ref'
> {
    readonly control: Control<Typed, unknown, Parsed>
    readonly name: Path<Typed>
    readonly label: string
    readonly hint?: string
}

/** An outlined field of a `useDraft` form, for a panel or a dialog. Its value is always a string. */
export function TextField<Typed extends FieldValues, Parsed>({
    control,
    name,
    label,
    hint,
    onFocus,
    ...input
}: Readonly<TextFieldProps<Typed, Parsed>>): ReactNode {
    const { card } = usePalette()
    const isLargeText = useLargeText()
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name })
    // A browser would put the caret in front of the text that a field opens with.
    const [caret, setCaret] = useState(() =>
        input.autoFocus ? { start: String(value).length } : undefined,
    )
    return (
        <View>
            {/* Paper's own label keeps to one line. */}
            {isLargeText && (
                <AppText
                    aria-hidden
                    tone={error ? 'bad' : 'neutral'}
                    style={{ marginBottom: 4 }}
                >
                    {label}
                </AppText>
            )}
            <TextInput
                ref={ref}
                mode="outlined"
                label={isLargeText ? undefined : label}
                maxFontSizeMultiplier={isLargeText ? 2 : undefined}
                aria-label={label}
                value={value}
                error={error !== undefined}
                outlineStyle={{ borderRadius: 12 }}
                style={{ backgroundColor: card }}
                contentStyle={input.multiline && { minHeight: 104 }}
                onChangeText={onChange}
                selection={caret}
                onFocus={(event) => {
                    setCaret(undefined)
                    onFocus?.(event)
                }}
                onBlur={onBlur}
                {...input}
            />
            <FieldHelperText error={error?.message} hint={hint} />
        </View>
    )
}
