import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StoredPhoto } from '../photos/StoredPhoto'
import { AppText } from '../AppText'

interface PhotoPairProps {
    readonly checkpoint: Pick<Checkpoint, 'name' | 'refPhotoId'>
    readonly photoId: string | null
}

/** A visit's photo beside the checkpoint's reference. Whether they match is for the reader to judge. */
export function PhotoPair({
    checkpoint: { name, refPhotoId },
    photoId,
}: PhotoPairProps): ReactNode {
    const { t } = useTranslation()
    const sides = [
        { side: 'reference', id: refPhotoId },
        { side: 'taken', id: photoId },
    ] as const
    return (
        <View className="flex-row justify-center gap-2">
            {sides.map(
                ({ side, id }) =>
                    id !== null && (
                        <View key={side} className="max-w-64 flex-1 gap-1">
                            <StoredPhoto
                                photoId={id}
                                copy="thumbnail"
                                label={t(`patrol.visit.${side}Of`, { name })}
                                style={{ width: '100%', aspectRatio: 4 / 3 }}
                            />
                            <AppText variant="bodySmall" tone="neutral" centred>
                                {t(`patrol.visit.${side}`)}
                            </AppText>
                        </View>
                    ),
            )}
        </View>
    )
}
