import type { ViewStyle } from 'react-native'
import type { Palette } from '../../theme/tokens'

export function getBubbleShape(
    { card, hairline, primary }: Palette,
    isOurSide: boolean,
    photoId: string | null,
): ViewStyle {
    return {
        backgroundColor: isOurSide ? primary.background : card,
        borderColor: isOurSide ? primary.background : hairline,
        [isOurSide ? 'borderBottomRightRadius' : 'borderBottomLeftRadius']: 4,
        width: photoId === null ? undefined : 280,
    }
}
