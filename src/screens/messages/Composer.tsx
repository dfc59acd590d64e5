import { normaliseText } from '@wardline/domain/api/fields'
import { toProblem } from '@wardline/domain/api/problems'
import { messageBody } from '@wardline/domain/messages/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, type TextInputKeyPressEvent, View } from 'react-native'
import { IconButton, TextInput } from 'react-native-paper'
import { ErrorNotice } from '../../components/ErrorNotice'
import { FieldHelperText } from '../../components/forms/FieldHelperText'
import { IconAction } from '../../components/IconAction'
import { PhotoCapture } from '../../components/photos/PhotoCapture'
import { StoredPhoto } from '../../components/photos/StoredPhoto'
import { PressScope } from '../../components/PressGuard'
import { AppText } from '../../components/AppText'
import { formatProblem } from '../../i18n/translator'
import { usePalette } from '../../theme/paperThemes'
import { QuickReplies } from './QuickReplies'
import { RecipientLine } from './RecipientLine'
import { formatNames } from './recipients'
import { type MessageDraftOptions, useMessageDraft } from './useMessageDraft'

const MAX_SINGLE_LINE_LENGTH = 24

function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
    if (Platform.OS !== 'web') return false
    const { key, shiftKey, isComposing } =
        nativeEvent as unknown as KeyboardEvent
    return key === 'Enter' && !shiftKey && !isComposing
}

export function Composer(props: MessageDraftOptions): ReactNode {
    const { t } = useTranslation()
    const { card, hairline, primary, onPrimary } = usePalette()
    const [isCapturing, setCapturing] = useState(false)
    const draft = useMessageDraft(props)
    const { body, photoId, to, isEmpty } = draft
    // Until the thread has loaded, only the addressee is known.
    const recipients = props.recipients ?? (to && { usual: to, former: [] })
    const hasNoRecipients = to?.length === 0
    // Every message has a body, so a photo on its own is given one.
    const parsed = messageBody.safeParse(
        normaliseText(body) || t('messages.photo'),
    )
    const issue = parsed.error?.issues[0]

    function send(text: string | undefined): void {
        if (text !== undefined && !hasNoRecipients) draft.send(text)
    }

    return (
        <View className="gap-2 px-gutter py-3">
            {isEmpty && !hasNoRecipients && (
                <PressScope resetKey={formatNames(to ?? [])}>
                    <QuickReplies onPick={send} />
                </PressScope>
            )}
            <ErrorNotice text={draft.error} />
            {photoId !== null && (
                <View className="flex-row items-center gap-3">
                    <StoredPhoto
                        photoId={photoId}
                        copy="thumbnail"
                        label={t('messages.photo')}
                        style={{ width: 64, height: 64 }}
                    />
                    <AppText tone="neutral" style={{ flex: 1 }}>
                        {t('messages.photoAttached')}
                    </AppText>
                    <IconAction
                        icon="close"
                        label={t('messages.removePhoto')}
                        onPress={() => {
                            draft.change({ photoId: null })
                        }}
                    />
                </View>
            )}
            {recipients && (
                <RecipientLine
                    recipients={recipients}
                    to={to ?? []}
                    onChange={(chosen) => {
                        draft.change({ to: chosen })
                    }}
                />
            )}
            <View className="flex-row items-center gap-2">
                <IconAction
                    icon="camera-outline"
                    tone="primary"
                    label={t('messages.addPhoto')}
                    onPress={() => {
                        setCapturing(true)
                    }}
                />
                <TextInput
                    multiline
                    mode="outlined"
                    aria-label={t('messages.field')}
                    placeholder={t('messages.field')}
                    value={body}
                    error={issue !== undefined}
                    outlineColor={hairline}
                    contentStyle={{ paddingTop: 18, paddingBottom: 18 }}
                    outlineStyle={{ borderRadius: 24 }}
                    style={{
                        flex: 1,
                        maxHeight: 128,
                        backgroundColor: card,
                    }}
                    // A browser's field does not grow with its text.
                    numberOfLines={Platform.select({
                        web:
                            body.length > MAX_SINGLE_LINE_LENGTH ||
                            body.includes('\n')
                                ? 3
                                : 1,
                    })}
                    onChangeText={(text) => {
                        draft.change({ body: text })
                    }}
                    onKeyPress={(event) => {
                        if (!isSendKey(event)) return
                        event.preventDefault()
                        if (!isEmpty) send(parsed.data)
                    }}
                />
                <IconButton
                    icon="send"
                    mode="contained"
                    accessibilityLabel={t('messages.send')}
                    containerColor={primary.foreground}
                    iconColor={onPrimary}
                    loading={draft.isSending}
                    disabled={isEmpty || !parsed.success || hasNoRecipients}
                    style={{
                        margin: 0,
                        width: 52,
                        height: 52,
                        borderRadius: 26,
                    }}
                    onPress={() => {
                        send(parsed.data)
                    }}
                />
            </View>
            <FieldHelperText error={issue && formatProblem(toProblem(issue))} />
            {isCapturing && (
                <PhotoCapture
                    subject={t('messages.photo')}
                    onTaken={(taken) => {
                        setCapturing(false)
                        draft.change({ photoId: taken })
                    }}
                    onCancel={() => {
                        setCapturing(false)
                    }}
                />
            )}
        </View>
    )
}
