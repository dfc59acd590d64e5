import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FormDialog } from '../../../components/forms/FormDialog'
import { Notice } from '../../../components/Notice'

interface BackgroundLocationDialogProps {
    /** Either answer starts the round. */
    readonly onAnswer: (wantsAlways: boolean) => void
    readonly onDismiss: () => void
}

/** Says what location in the background is used for, before the system asks for it. */
export function BackgroundLocationDialog({
    onAnswer,
    onDismiss,
}: BackgroundLocationDialogProps): ReactNode {
    const { t } = useTranslation()

    return (
        <FormDialog
            title={t('patrol.location.always.title')}
            text={t('patrol.location.always.text')}
            action={{
                label: t('patrol.location.always.agree'),
                onPress: () => {
                    onAnswer(true)
                },
            }}
            onDismiss={onDismiss}
        >
            <Notice
                icon="map-marker-outline"
                tone="primary"
                text={t(
                    `patrol.location.always.${Platform.OS === 'ios' ? 'onIos' : 'onAndroid'}`,
                )}
            />
            <ActionButton
                kind="outline"
                label={t('patrol.location.always.decline')}
                onPress={() => {
                    onAnswer(false)
                }}
            />
        </FormDialog>
    )
}
