import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { ErrorNotice } from '../../components/ErrorNotice'
import { IconAction } from '../../components/IconAction'
import { PhotoCapture } from '../../components/photos/PhotoCapture'
import { StoredPhoto } from '../../components/photos/StoredPhoto'
import { PressScope } from '../../components/PressGuard'
import { AppText } from '../../components/AppText'
import { useLargeText } from '../../theme/useLargeText'
import { MessageField } from './MessageField'
import { QuickReplies } from './QuickReplies'
import { RecipientLine } from './RecipientLine'
import { formatNames } from './recipients'
import { type MessageDraftOptions, useMessageDraft } from './useMessageDraft'
import { useThreadSide } from './useThreadSide'

export function Composer(props: MessageDraftOptions): ReactNode {
    const { t } = useTranslation()
    const side = useThreadSide()
    const [isCapturing, setCapturing] = useState(false)
    const draft = useMessageDraft(props)
    const { body, photoId, to, isEmpty } = draft
    // Until the thread has loaded, only the addressee is known.
    const recipients = props.recipients ?? (to && { usual: to, former: [] })
    const hasNoRecipients = to?.length === 0
    const isLargeText = useLargeText()

    const quickReplies = isEmpty && !hasNoRecipients && (
        <PressScope resetKey={formatNames(to ?? [])}>
            <QuickReplies
                set={side}
                oneLine={isLargeText}
                onPick={draft.send}
            />
        </PressScope>
    )
    const addPhoto = (
        <IconAction
            icon="camera-outline"
            tone="primary"
            label={t('messages.addPhoto')}
            onPress={() => {
                setCapturing(true)
            }}
        />
    )

    return (
        <View className="gap-2 px-gutter py-3">
            {isLargeText ? (
                <View className="flex-row gap-2">
                    {addPhoto}
                    <ScrollView horizontal keyboardShouldPersistTaps="handled">
                        {quickReplies}
                    </ScrollView>
                </View>
            ) : (
                quickReplies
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
            <MessageField
                label={t('messages.field')}
                value={body}
                // Every message has a body, so a photo on its own is given one.
                whenEmpty={photoId === null ? undefined : t('messages.photo')}
                busy={draft.isSending}
                disabled={hasNoRecipients}
                leading={!isLargeText && addPhoto}
                onChange={(text) => {
                    draft.change({ body: text })
                }}
                onSend={draft.send}
            />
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
