import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { HaloIcon } from '../../../components/HaloIcon'
import { StoredPhoto } from '../../../components/photos/StoredPhoto'
import { PhotoPair } from '../../../components/rounds/PhotoPair'
import { AppText } from '../../../components/AppText'
import type { Cue } from './useInstruction'

/** What the header, the methods and the actions need of a small screen, before the picture gets any. */
const OTHER_PARTS = 620

interface InstructionViewProps {
    readonly cue: Cue
    readonly checkpoint: Checkpoint
    readonly photoId: string | null
}

function CuePicture({
    cue,
    checkpoint,
    photoId,
}: InstructionViewProps): ReactNode {
    const { t } = useTranslation()
    const size = Math.min(
        200,
        Math.max(96, useWindowDimensions().height - OTHER_PARTS),
    )
    const { name, refPhotoId } = checkpoint

    if (photoId !== null)
        return (
            <View className="w-full pb-2">
                <PhotoPair checkpoint={checkpoint} photoId={photoId} />
            </View>
        )
    if (cue.method === 'photo' && refPhotoId !== null)
        return (
            <StoredPhoto
                photoId={refPhotoId}
                copy="original"
                label={t('patrol.visit.referenceOf', { name })}
                style={{ height: size, width: (size * 4) / 3, marginBottom: 8 }}
            />
        )
    return <HaloIcon icon={cue.icon} tone={cue.tone} size={size} />
}

/** The middle of the screen, to be read at arm's length. */
export function InstructionView(props: InstructionViewProps): ReactNode {
    const { title, hint } = props.cue
    return (
        <View className="grow items-center justify-center gap-3">
            <CuePicture {...props} />
            <View role="status" aria-live="polite" className="w-full">
                <AppText variant="titleLarge" tabular centred>
                    {title}
                </AppText>
                <AppText tone="neutral" centred>
                    {hint}
                </AppText>
            </View>
        </View>
    )
}
