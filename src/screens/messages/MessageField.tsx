import { normaliseText } from '@wardline/domain/api/fields'
import { toProblem } from '@wardline/domain/api/problems'
import { messageBody } from '@wardline/domain/messages/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, type TextInputKeyPressEvent, View } from 'react-native'
import { IconButton, TextInput } from 'react-native-paper'
import type { z } from 'zod'
import { FieldHelperText } from '../../components/forms/FieldHelperText'
import { formatProblem } from '../../i18n/translator'
import { usePalette } from '../../theme/paperThemes'
import { sizes } from '../../theme/tokens'
import { useLargeText } from '../../theme/useLargeText'

const MAX_SINGLE_LINE_LENGTH = 24

function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
    if (Platform.OS !== 'web') return false
    const { key, shiftKey, isComposing } =
        nativeEvent as unknown as KeyboardEvent
    return key === 'Enter' && !shiftKey && !isComposing
}

interface MessageFieldProps {
    readonly label: string
    readonly value: string
    readonly schema?: z.ZodType<string>
    /** What an empty field sends. With none, it cannot be sent. */
    readonly whenEmpty?: string
    /** A desk note has its own colour, outline and button, so that it cannot be taken for a message. */
    readonly isNote?: boolean
    readonly busy?: boolean
    readonly disabled?: boolean
    readonly leading?: ReactNode
    readonly onChange: (text: string) => void
    readonly onSend: (text: string) => void
}

/** A text field with its Send button. In a browser, Enter sends too. */
export function MessageField({
    label,
    value,
    schema = messageBody,
    whenEmpty,
    isNote,
    busy,
    disabled,
    leading,
    onChange,
    onSend,
}: MessageFieldProps): ReactNode {
    const { t } = useTranslation()
    const { card, hairline, primary, warn, onPrimary } = usePalette()
    const isLargeText = useLargeText()
    const text = normaliseText(value) || whenEmpty
    const parsed = text ? schema.safeParse(text) : undefined
    const issue = parsed?.error?.issues[0]
    const isLong = value.length > MAX_SINGLE_LINE_LENGTH || value.includes('\n')
    const look = isNote
        ? ({
              icon: 'note-plus-outline',
              action: t('messages.saveNote'),
              accent: warn.foreground,
              onAccent: warn.background,
              fill: warn.background,
              outline: warn.foreground,
              borderStyle: 'dashed',
              borderRadius: 12,
          } as const)
        : ({
              icon: 'send',
              action: t('messages.send'),
              accent: primary.foreground,
              onAccent: onPrimary,
              fill: card,
              outline: hairline,
              borderStyle: 'solid',
              borderRadius: sizes.target / 2,
          } as const)
    const { borderStyle, borderRadius } = look

    function send(): void {
        if (parsed?.success && !disabled) onSend(parsed.data)
    }

    return (
        <View>
            <View className="flex-row items-center gap-2">
                {leading}
                <TextInput
                    multiline
                    dense
                    mode="outlined"
                    aria-label={label}
                    placeholder={
                        isLargeText && !isNote ? t('messages.field') : label
                    }
                    value={value}
                    error={issue !== undefined}
                    outlineColor={look.outline}
                    activeOutlineColor={look.accent}
                    contentStyle={{ paddingTop: 14, paddingBottom: 14 }}
                    outlineStyle={{ borderRadius, borderStyle }}
                    style={{
                        flex: 1,
                        maxHeight: 128,
                        backgroundColor: look.fill,
                    }}
                    // A browser's field does not grow with its text.
                    numberOfLines={Platform.select({ web: isLong ? 3 : 1 })}
                    onChangeText={onChange}
                    onKeyPress={(event) => {
                        if (!isSendKey(event)) return
                        event.preventDefault()
                        send()
                    }}
                />
                <IconButton
                    icon={look.icon}
                    mode="contained"
                    accessibilityLabel={look.action}
                    containerColor={look.accent}
                    iconColor={look.onAccent}
                    loading={busy}
                    disabled={!parsed?.success || disabled}
                    style={{
                        margin: 0,
                        width: sizes.target,
                        height: sizes.target,
                        borderRadius,
                    }}
                    onPress={send}
                />
            </View>
            <FieldHelperText error={issue && formatProblem(toProblem(issue))} />
        </View>
    )
}
