import type { PhotoCopy } from '@wardline/domain/photos/api'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, View, type ViewStyle } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { FullScreenDialog } from './FullScreenDialog'
import { PhotoImage } from './PhotoImage'

interface StoredPhotoProps {
    readonly photoId: string
    readonly copy: PhotoCopy
    readonly label: string
    /** Must give it a size. */
    readonly style?: StyleProp<ViewStyle>
    /** For use inside another control: pressing it does not open it. */
    readonly pressDisabled?: boolean
}

/** A photo from the phone or the server, which opens large. */
export function StoredPhoto({
    style,
    pressDisabled,
    ...photo
}: StoredPhotoProps): ReactNode {
    const { t } = useTranslation()
    const { raised } = usePalette()
    const [isOpen, setIsOpen] = useState(false)
    const frame: StyleProp<ViewStyle> = [
        { backgroundColor: raised, borderRadius: 12, overflow: 'hidden' },
        style,
    ]
    const image = (
        <View className="absolute inset-0">
            <PhotoImage {...photo} />
        </View>
    )
    if (pressDisabled) return <View style={frame}>{image}</View>

    return (
        <>
            <TouchableRipple
                role="button"
                aria-label={t('photos.enlarge', { label: photo.label })}
                borderless
                style={frame}
                onPress={() => {
                    setIsOpen(true)
                }}
            >
                {image}
            </TouchableRipple>
            {isOpen && (
                <FullScreenDialog
                    title={photo.label}
                    closeLabel={t('photos.closePhoto')}
                    onClose={() => {
                        setIsOpen(false)
                    }}
                >
                    <View className="mb-gutter flex-1">
                        <PhotoImage
                            {...photo}
                            uncropped
                            copy={
                                photo.copy === 'original'
                                    ? 'original'
                                    : 'stamped'
                            }
                        />
                    </View>
                </FullScreenDialog>
            )}
        </>
    )
}
