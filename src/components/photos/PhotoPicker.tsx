import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { sizes } from '../../theme/tokens'
import { Icon } from '../Icon'
import { IconDisc } from '../IconDisc'
import { AppText } from '../AppText'
import { PhotoCapture } from './PhotoCapture'
import { StoredPhoto } from './StoredPhoto'

interface PhotoPickerProps {
    readonly photoIds: readonly string[]
    readonly max: number
    /** What is being photographed. */
    readonly subject: string
    readonly onChange: (photoIds: string[]) => void
}

const TILE = 100
const CORNER = {
    position: 'absolute',
    top: -4,
    right: -4,
    width: sizes.target,
    height: sizes.target,
    borderRadius: sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
} as const

/** Photos for a form, taken in the app. One that is taken out stays on the device, since a queued record may name it. */
export function PhotoPicker({
    photoIds,
    max,
    subject,
    onChange,
}: PhotoPickerProps): ReactNode {
    const { t } = useTranslation()
    const { primary } = usePalette()
    const [isTaking, setIsTaking] = useState(false)

    return (
        <View className="flex-row flex-wrap gap-2">
            {photoIds.map((photoId, index) => (
                <View key={photoId}>
                    <StoredPhoto
                        photoId={photoId}
                        copy="thumbnail"
                        label={t('photos.numbered', { number: index + 1 })}
                        style={{ width: TILE, height: TILE }}
                    />
                    <TouchableRipple
                        role="button"
                        aria-label={t('photos.remove', { number: index + 1 })}
                        borderless
                        style={CORNER}
                        onPress={() => {
                            onChange(photoIds.filter((id) => id !== photoId))
                        }}
                    >
                        <IconDisc icon="close" tone="neutral" size={28} />
                    </TouchableRipple>
                </View>
            ))}
            {photoIds.length < max && (
                <TouchableRipple
                    role="button"
                    aria-label={t('photos.add')}
                    borderless
                    style={{
                        borderRadius: 12,
                        backgroundColor: primary.background,
                    }}
                    onPress={() => {
                        setIsTaking(true)
                    }}
                >
                    <View
                        className="items-center justify-center gap-1 p-2"
                        style={{ minWidth: TILE, minHeight: TILE }}
                    >
                        <Icon
                            name="camera-plus-outline"
                            size={26}
                            color={primary.foreground}
                        />
                        <AppText variant="labelMedium" tone="primary">
                            {t('photos.add')}
                        </AppText>
                    </View>
                </TouchableRipple>
            )}
            {isTaking && (
                <PhotoCapture
                    subject={subject}
                    onTaken={(photoId) => {
                        setIsTaking(false)
                        onChange([...photoIds, photoId])
                    }}
                    onCancel={() => {
                        setIsTaking(false)
                    }}
                />
            )}
        </View>
    )
}
