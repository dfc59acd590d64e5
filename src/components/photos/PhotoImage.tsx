import { useQuery } from '@tanstack/react-query'
import type { PhotoCopy } from '@wardline/domain/photos/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import { useServices } from '../../context/ServicesContext'
import { ApiError } from '../../services/apiError'
import { getPhotoQueryKey } from '../../services/patroller/photos/photos'
import { Icon } from '../Icon'
import { StatusMessage } from '../StatusMessage'

interface PhotoImageProps {
    readonly photoId: string
    readonly copy: PhotoCopy
    readonly label: string
    /** Shows all of the photo, where otherwise it is cropped to fill. */
    readonly uncropped?: boolean
}

const FILL = { width: '100%', height: '100%' } as const

/** Fills its parent with a photo from the phone or the server, and keeps trying while the connection is down. */
export function PhotoImage({
    photoId,
    copy,
    label,
    uncropped,
}: PhotoImageProps): ReactNode {
    const { t } = useTranslation()
    const { photos } = useServices()
    const { data: uri, errorUpdateCount } = useQuery({
        queryKey: [...getPhotoQueryKey(photoId), copy],
        queryFn: () => photos.getUri(photoId, copy),
        staleTime: Infinity,
        gcTime: MINUTE,
        refetchInterval: ({ state: { error } }) =>
            error instanceof ApiError && error.retryable && 10 * SECOND,
    })

    if (uri !== undefined)
        return (
            <Image
                accessible
                aria-label={label}
                source={{ uri }}
                resizeMode={uncropped ? 'contain' : 'cover'}
                style={FILL}
            />
        )
    const hasFailed = errorUpdateCount > 0
    if (hasFailed && uncropped)
        return (
            <StatusMessage
                icon="image-off-outline"
                tone="warn"
                title={t('photos.notLoaded')}
                hint={t('photos.notLoadedHint')}
            />
        )
    return (
        <View className="items-center justify-center" style={FILL}>
            <Icon
                name={hasFailed ? 'image-off-outline' : 'image-outline'}
                size={24}
                label={t(hasFailed ? 'photos.notLoaded' : 'common.loading')}
            />
        </View>
    )
}
