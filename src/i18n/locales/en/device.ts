/** What iOS shows when it asks for a permission, by Info.plist key. Android supplies its own text. */
export const device = {
    NFCReaderUsageDescription:
        'Wardline reads the tag at each checkpoint to confirm that you were there.',
    NSCameraUsageDescription:
        'Wardline uses the camera for photos of checkpoints and occurrences, and for photos in messages.',
    NSLocationWhenInUseUsageDescription:
        'Wardline uses your location to confirm checkpoints, and shows it to your desk during a round or an emergency.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
        'Wardline goes on showing your location to your desk while the phone is locked, only during a round or an emergency.',
} as const
