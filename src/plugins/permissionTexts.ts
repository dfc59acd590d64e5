const en = {
    NFCReaderUsageDescription:
        'Wardline reads the tag at each checkpoint to confirm that you were there.',
    NSCameraUsageDescription:
        'Wardline uses the camera for photos of checkpoints and occurrences, and for photos in messages.',
    NSLocationWhenInUseUsageDescription:
        'Wardline uses your location to confirm checkpoints, and shows it to your desk during a round or an emergency.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
        'Wardline goes on showing your location to your desk while the phone is locked, only during a round or an emergency.',
}

const es: typeof en = {
    NFCReaderUsageDescription:
        'Wardline lee la etiqueta de cada punto de control para confirmar que has estado allí.',
    NSCameraUsageDescription:
        'Wardline usa la cámara para las fotos de puntos de control, incidencias y mensajes.',
    NSLocationWhenInUseUsageDescription:
        'Wardline usa tu ubicación para confirmar los puntos de control y la muestra a tu central durante una ronda o una emergencia.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
        'Wardline sigue mostrando tu ubicación a tu central con el teléfono bloqueado, solo durante una ronda o una emergencia.',
}

/** What iOS shows when it asks for a permission. Android words its own questions. */
export const permissionTexts = { en, es }
