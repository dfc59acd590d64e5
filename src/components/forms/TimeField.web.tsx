import type { ProblemCode } from '@wardline/domain/api/problems'
import { parseClockTime } from '@wardline/domain/parsing/clockTime'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { TextInput } from 'react-native-paper'
import { formatProblem } from '../../i18n/translator'
import { usePalette } from '../../theme/paperThemes'
import { FieldHelperText } from './FieldHelperText'
import type { TimeFieldProps } from './dateTimeFieldProps'

/** In a browser a time is typed. It is parsed on Enter or on leaving the field, since "22" may be half of "2230". */
export function TimeField({
    label,
    value,
    onChange,
    onInvalidChange,
    error,
}: TimeFieldProps): ReactNode {
    const { card } = usePalette()
    const [typing, setTyping] = useState<{
        text: string
        problem?: ProblemCode
    } | null>(null)
    const shownError = typing?.problem
        ? formatProblem({ code: typing.problem })
        : error

    function finish(): void {
        if (!typing) return
        const parsed = typing.text.trim() ? parseClockTime(typing.text) : null
        const isInvalid = parsed !== null && 'problem' in parsed
        setTyping(
            isInvalid ? { text: typing.text, problem: parsed.problem } : null,
        )
        onInvalidChange?.(isInvalid)
        if (parsed && !isInvalid) onChange(parsed.value)
    }

    return (
        <View>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                placeholder="22:00"
                autoComplete="off"
                value={typing?.text ?? value}
                error={shownError !== undefined}
                outlineStyle={{ borderRadius: 12 }}
                style={{ backgroundColor: card }}
                onChangeText={(text) => {
                    setTyping({ text })
                }}
                onKeyPress={({ nativeEvent }) => {
                    if (nativeEvent.key === 'Enter') finish()
                }}
                onBlur={finish}
            />
            <FieldHelperText error={shownError} />
        </View>
    )
}
