import type { Translated } from '@wardline/domain/locales/languages'
import type { device as english } from '../en/device'

export const device: Translated<typeof english> = {
    NFCReaderUsageDescription:
        'Wardline lee la etiqueta de cada punto de control para confirmar que has estado allí.',
    NSCameraUsageDescription:
        'Wardline usa la cámara para las fotos de puntos de control, incidencias y mensajes.',
    NSLocationWhenInUseUsageDescription:
        'Wardline usa tu ubicación para confirmar los puntos de control y la muestra a tu central durante una ronda o una emergencia.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
        'Wardline sigue mostrando tu ubicación a tu central con el teléfono bloqueado, solo durante una ronda o una emergencia.',
}
