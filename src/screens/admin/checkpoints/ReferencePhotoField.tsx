import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { FieldHelperText } from '../../../components/forms/FieldHelperText'
import { PhotoCapture } from '../../../components/photos/PhotoCapture'
import { StoredPhoto } from '../../../components/photos/StoredPhoto'

interface ReferencePhotoFieldProps {
    readonly subject: string
    readonly photoId: string | null
    readonly error?: string
    readonly onChange: (photoId: string | null) => void
}

export function ReferencePhotoField({
    subject,
    photoId,
    error,
    onChange,
}: ReferencePhotoFieldProps): ReactNode {
    const { t } = useTranslation()
    const [isTaking, setIsTaking] = useState(false)
    const label = t('admin.checkpoints.photo')
    return (
        <>
            {photoId ? (
                <StoredPhoto
                    photoId={photoId}
                    copy="original"
                    label={label}
                    style={{ height: 180 }}
                />
            ) : null}
            <View>
                <View className="flex-row flex-wrap gap-2">
                    <ActionButton
                        kind="tonal"
                        icon="camera-outline"
                        grow
                        label={
                            photoId
                                ? t('admin.checkpoints.retakePhoto')
                                : t('admin.checkpoints.takePhoto')
                        }
                        onPress={() => {
                            setIsTaking(true)
                        }}
                    />
                    {photoId ? (
                        <ActionButton
                            kind="outline"
                            grow
                            label={t('admin.checkpoints.removePhoto')}
                            onPress={() => {
                                onChange(null)
                            }}
                        />
                    ) : null}
                </View>
                <FieldHelperText
                    error={error}
                    hint={t('admin.checkpoints.photoHint')}
                />
            </View>
            {isTaking && (
                <PhotoCapture
                    subject={subject.trim() || label}
                    onTaken={(taken) => {
                        setIsTaking(false)
                        onChange(taken)
                    }}
                    onCancel={() => {
                        setIsTaking(false)
                    }}
                />
            )}
        </>
    )
}
