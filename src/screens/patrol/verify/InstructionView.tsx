import type { Checkpoint } from '@wardline/domain/sites/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { HaloIcon } from '../../../components/HaloIcon'
import { StoredPhoto } from '../../../components/photos/StoredPhoto'
import { PhotoPair } from '../../../components/rounds/PhotoPair'
import { AppText } from '../../../components/AppText'
import type { Instruction } from './useInstruction'

/** The height that the header, methods and actions need. The picture gets the rest. */
const RESERVED_HEIGHT = 620

interface InstructionViewProps {
    readonly instruction: Instruction
    readonly checkpoint: Checkpoint
    readonly photoId: string | null
}

function InstructionPicture({
    instruction,
    checkpoint,
    photoId,
}: InstructionViewProps): ReactNode {
    const { t } = useTranslation()
    const size = Math.min(
        200,
        Math.max(96, useWindowDimensions().height - RESERVED_HEIGHT),
    )
    const { name, refPhotoId } = checkpoint

    if (photoId !== null)
        return (
            <View className="w-full pb-2">
                <PhotoPair checkpoint={checkpoint} photoId={photoId} />
            </View>
        )
    if (instruction.method === 'photo' && refPhotoId !== null)
        return (
            <StoredPhoto
                photoId={refPhotoId}
                copy="original"
                label={t('patrol.visit.referenceOf', { name })}
                style={{ height: size, width: (size * 4) / 3, marginBottom: 8 }}
            />
        )
    return (
        <HaloIcon icon={instruction.icon} tone={instruction.tone} size={size} />
    )
}

/** The middle of the screen, to be read at arm's length. */
export function InstructionView(props: InstructionViewProps): ReactNode {
    const { title, hint } = props.instruction
    return (
        <View className="grow items-center justify-center gap-3">
            <InstructionPicture {...props} />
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
